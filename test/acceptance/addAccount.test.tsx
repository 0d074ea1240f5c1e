import { screen } from '@testing-library/react-native';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { advanceTime, createPhone } from '../support/renderApp';
import { getButton, getHeading, getToast } from '../support/screenQueries';
import { fillField, tap, tapInOverlay } from '../support/userActions';

const { issuer, haulier } = COMPANIES;

async function openForm(logins = []) {
  const phone = await createPhone(logins);
  await phone.launchApp();
  await tap('Accounts', 'tab');
  await tap('Add account');
  return phone;
}

async function fillForm(changes = {}) {
  const { name, vat, apiUser, apiKey } = { ...issuer, ...changes };
  await fillField('Label', name);
  await fillField('Company VAT', vat);
  await fillField('API username', apiUser);
  await fillField('API key', apiKey);
}

function expectNothingSaved({ services }) {
  expect(services.keychain.values.size).toBe(0);
  expect([...services.storage.values.values()].join()).not.toContain(issuer.apiUser);
}

test('check 1: a fresh install asks for an account and does not start the camera', async () => {
  const phone = await createPhone([]);
  phone.services.camera.permission = 'undetermined';

  await phone.launchApp();

  expect(getHeading('Add a company account to start')).toBeOnTheScreen();
  expect(getButton('Add account')).toBeEnabled();
  expect(phone.services.camera.isMounted).toBe(false);
  expect(phone.services.camera.permissionRequestCount).toBe(0);
});

test('the first account is verified with one read, and then the camera starts', async () => {
  const phone = await createPhone([]);
  await phone.launchApp();
  await tap('Add account');
  await fillForm();

  await tap('Test and save');

  expect(phone.simulator.getRequests().map(({ method }) => method)).toEqual(['GET']);
  expect([...phone.services.keychain.values.values()]).toEqual([issuer.apiKey]);
  expect(getToast()).toHaveTextContent(/Account saved/);
  expect(getButton('Active account: Kritiki Gi Foods')).toBeOnTheScreen();
  expect(phone.services.camera.isActive).toBe(true);
});

test('a further account becomes the active one', async () => {
  await openForm(['haulier']);
  await fillForm();

  await tap('Test and save');

  expect(screen.getByRole('radio', { name: /Kritiki Gi Foods/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Aigaio Transport/ })).not.toBeChecked();
});

test('check 2: a wrong key shows "Credentials refused" and no account is listed', async () => {
  const phone = await openForm();
  await fillForm({ apiKey: 'wrong-key' });

  await tap('Test and save');
  expect(screen.getByText('Credentials refused')).toBeOnTheScreen();

  await tap('Back');
  await tapInOverlay('Discard');
  expect(getHeading('No accounts yet')).toBeOnTheScreen();
  expectNothingSaved(phone);
});

test('the key of another API user shows "Credentials refused"', async () => {
  const phone = await openForm();
  await fillForm({ apiKey: haulier.apiKey });

  await tap('Test and save');

  expect(screen.getByText('Credentials refused')).toBeOnTheScreen();
  expectNothingSaved(phone);
});

test('a VAT number of another company is refused, and the message names the right one', async () => {
  const phone = await openForm();
  await fillForm({ vat: haulier.vat });

  await tap('Test and save');

  expect(screen.getByText('These credentials belong to another VAT number')).toBeOnTheScreen();
  expect(screen.getByText(`AADE knows them under VAT ${issuer.vat}.`)).toBeOnTheScreen();
  expectNothingSaved(phone);
});

test.each([
  ['no connection', { kind: 'offline' }, 'No connection — cannot verify'],
  ['HTTP 429', { kind: 'httpError', status: 429 }, /^Too many requests to AADE\. Try again at \d/],
  ['HTTP 503', { kind: 'httpError', status: 503 }, /^AADE is unavailable/],
  ['a maintenance page', { kind: 'maintenancePage' }, /^AADE’s answer could not be read/],
])('%s has its own message and saves nothing', async (_cause, fault, message) => {
  const phone = await openForm();
  phone.simulator.addFault(fault);
  await fillForm();

  await tap('Test and save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expectNothingSaved(phone);
});

test('a stall ends after 20 s with its own message and saves nothing', async () => {
  const phone = await openForm();
  phone.simulator.addFault({ kind: 'stall' });
  await fillForm();

  await tap('Test and save');
  await advanceTime(19_000);
  expect(getButton('Test and save')).toBeBusy();

  await advanceTime(1000);
  expect(screen.getByText('Platform not responding — try again')).toBeOnTheScreen();
  expectNothingSaved(phone);
});

test('a failed attempt keeps the input, so the next tap succeeds', async () => {
  const phone = await openForm();
  phone.simulator.addFault({ kind: 'offline' }, { count: 1 });
  await fillForm();
  await tap('Test and save');

  await tap('Test and save');

  expect(screen.getByRole('radio', { name: /Kritiki Gi Foods/ })).toBeChecked();
});

test.each(['keychain', 'storage'])('a failed %s write saves nothing', async serviceName => {
  const phone = await openForm();
  await fillForm();
  phone.services[serviceName].failsWrites = true;

  await tap('Test and save');

  expect(screen.getByText(/^The phone’s storage failed/)).toBeOnTheScreen();
  expectNothingSaved(phone);
});

test('an empty form shows an error at each field and sends nothing', async () => {
  const phone = await openForm();

  await tap('Test and save');

  expect(screen.getByText('Enter a name for this account.')).toBeOnTheScreen();
  expect(screen.getByText('A VAT number has exactly 9 digits.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the API username.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the API key.')).toBeOnTheScreen();
  expect(phone.simulator.getRequests()).toEqual([]);
});

test('a label of 41 characters is refused', async () => {
  await openForm();
  await fillForm({ name: 'x'.repeat(41) });

  await tap('Test and save');

  expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test('an API user that is already on the phone is refused without a request', async () => {
  const phone = await openForm(['issuer']);
  await fillForm({ name: 'Second copy' });

  await tap('Test and save');

  expect(screen.getByText('This username is already on this phone.')).toBeOnTheScreen();
  expect(phone.simulator.getRequests()).toEqual([]);
});

test('the key is masked until "Show key" is tapped', async () => {
  await openForm();
  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);

  await tap('Show key');

  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
});

test('the form says that the app is independent of the tax authority', async () => {
  await openForm();

  expect(screen.getByText(/independent of the tax authority/)).toBeOnTheScreen();
});

test('the help says that the key is not the TAXISnet password', async () => {
  await openForm();

  await tap('Where do I find these?');

  expect(screen.getByText(/not your TAXISnet username and password/)).toBeOnTheScreen();
});

test('an untouched form closes without a question', async () => {
  await openForm();

  await tap('Back');

  expect(getHeading('No accounts yet')).toBeOnTheScreen();
});

test('"Keep editing" returns to the form with its input', async () => {
  await openForm();
  await fillField('Label', 'Van 2');

  await tap('Back');
  await tapInOverlay('Keep editing');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Van 2');
});

test('a form that is discarded during verification saves nothing', async () => {
  const phone = await openForm();
  phone.simulator.settings.latencyMs = 5000;
  await fillForm();
  await tap('Test and save');

  await tap('Back');
  await tapInOverlay('Discard');
  await advanceTime(5000);

  expect(getHeading('No accounts yet')).toBeOnTheScreen();
  expectNothingSaved(phone);
});

test('"Discard" closes no other screen when the form has saved itself meanwhile', async () => {
  const phone = await openForm();
  phone.simulator.settings.latencyMs = 5000;
  await fillForm();
  await tap('Test and save');
  await tap('Back');
  await advanceTime(5000);

  await tapInOverlay('Discard');

  expect(getHeading('Accounts')).toBeOnTheScreen();
});
