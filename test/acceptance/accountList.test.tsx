import { fireEvent, screen } from '@testing-library/react-native';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { openNote, openStartForm } from '../support/noteScenarios';
import { advanceTime, createPhone } from '../support/renderApp';
import { getButton, getHeading, getToast } from '../support/screenQueries';
import { scanCode, tap, tapInOverlay } from '../support/userActions';

const ISSUER_ROW = 'Kritiki Gi Foods, VAT 998123451';
const RECIPIENT_ROW = 'Marina Market, VAT 996543216';

async function openAccounts(logins = ['issuer', 'recipient']) {
  const phone = await createPhone(logins);
  await phone.launchApp();
  await tap('Accounts', 'tab');
  return phone;
}

function queryRow(name) {
  return screen.queryByRole('radio', { name });
}

/** Jest cannot swipe, so this presses the button that a swipe uncovers. */
async function pressSwipeDelete(label) {
  fireEvent.press(screen.getByLabelText(`Delete ${label}`, { includeHiddenElements: true }));
  await advanceTime(400);
}

test('a tap makes an account active, also after a restart', async () => {
  const phone = await openAccounts();

  await tap(RECIPIENT_ROW, 'radio');
  expect(queryRow(RECIPIENT_ROW)).toBeChecked();
  expect(queryRow(ISSUER_ROW)).not.toBeChecked();

  await phone.restartApp();
  expect(getButton('Active account: Marina Market')).toBeOnTheScreen();
});

test('check 10: deleting one of two accounts removes its row, notes and key', async () => {
  const phone = await openNote({ logins: ['issuer', 'recipient'] });
  const { storage, keychain } = phone.services;
  await tap('Back');
  await tap('Accounts', 'tab');
  await tap(RECIPIENT_ROW, 'radio');
  expect([...storage.values.values()].join()).toContain(phone.note.mark);

  await pressSwipeDelete('Kritiki Gi Foods');
  await tapInOverlay('Delete account');

  expect(queryRow(ISSUER_ROW)).toBeNull();
  expect(queryRow(RECIPIENT_ROW)).toBeChecked();
  expect([...keychain.values.values()]).toEqual([COMPANIES.recipient.apiKey]);
  expect([...storage.values].join()).not.toContain(phone.note.mark);
  expect([...storage.values].join()).not.toContain(phone.accounts[0].id);
});

test('deleting the active account activates the first remaining one', async () => {
  await openAccounts();

  await pressSwipeDelete('Kritiki Gi Foods');
  await tapInOverlay('Delete account');

  expect(queryRow(RECIPIENT_ROW)).toBeChecked();
});

test('a cancelled deletion keeps the account and its key', async () => {
  const phone = await openAccounts();

  await pressSwipeDelete('Kritiki Gi Foods');
  await tapInOverlay('Cancel');

  expect(queryRow(ISSUER_ROW)).toBeChecked();
  expect(phone.services.keychain.values.size).toBe(2);
});

test('a failed deletion says so and keeps the row', async () => {
  const phone = await openAccounts();
  phone.services.keychain.failsWrites = true;

  await pressSwipeDelete('Kritiki Gi Foods');
  await tapInOverlay('Delete account');

  expect(getToast()).toHaveTextContent(/could not be deleted/);
  expect(queryRow(ISSUER_ROW)).toBeOnTheScreen();
});

test('deleting the last account from Edit Account returns to the first-run state', async () => {
  const phone = await openAccounts(['issuer']);
  await tap('Edit Kritiki Gi Foods');

  await tap('Delete account');
  await tapInOverlay('Delete account');
  await tap('Scan', 'tab');

  expect(getHeading('Add a company account to start')).toBeOnTheScreen();
  expect(phone.services.camera.isMounted).toBe(false);
});

test('deleting an account closes the changed form that was open for it', async () => {
  const { services } = await openStartForm();
  services.keychain.values.clear();
  await tap('Start transport');
  await tap('Edit account');

  await tap('Delete account');
  await tapInOverlay('Delete account');

  expect(getHeading('Add a company account to start')).toBeOnTheScreen();
});

test('deleting an account closes the card that was open for it', async () => {
  await openNote({ prepare: ({ services }) => services.keychain.values.clear() });
  await tap('Edit account');

  await tap('Delete account');
  await tapInOverlay('Delete account');

  expect(getHeading('Add a company account to start')).toBeOnTheScreen();
});

test('a read that ends after the deletion stores nothing for the account', async () => {
  const phone = await createPhone(['issuer', 'recipient']);
  await phone.launchApp();
  phone.simulator.settings.latencyMs = 10_000;
  await scanCode(phone, phone.simulator.addNote().printedUrl);
  await tap('Back');
  await tap('Accounts', 'tab');

  await pressSwipeDelete('Kritiki Gi Foods');
  await tapInOverlay('Delete account');
  await advanceTime(10_000);

  expect([...phone.services.storage.values].join()).not.toContain(phone.accounts[0].id);
});
