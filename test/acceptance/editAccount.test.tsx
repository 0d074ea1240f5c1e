import { screen } from '@testing-library/react-native';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { openNote } from '../support/noteScenarios';
import { createPhone } from '../support/renderApp';
import { getHeading, queryButton } from '../support/screenQueries';
import { fillField, tap, tapInOverlay } from '../support/userActions';

const { issuer, haulier } = COMPANIES;
const NEW_KEY = 'abcd0000abcd0000abcd0000abcd0000';

async function openForm() {
  const phone = await createPhone(['issuer']);
  await phone.launchApp();
  await tap('Accounts', 'tab');
  await tap('Edit Kritiki Gi Foods');
  return phone;
}

/** Scans a note as the issuer, then types the haulier's credentials over the issuer's. */
async function submitVatChange() {
  const phone = await openNote();
  await tap('Back');
  await tap('Accounts', 'tab');
  await tap('Edit Kritiki Gi Foods');
  await fillField('Company VAT', haulier.vat);
  await fillField('API username', haulier.apiUser);
  await fillField('API key', haulier.apiKey);
  await tap('Test and save');
  return phone;
}

function getSavedKeys({ services }) {
  return [...services.keychain.values.values()];
}

function getStoredText({ services }) {
  return [...services.storage.values.values()].join();
}

test('the saved key is never shown', async () => {
  await openForm();

  await tap('Show key');

  expect(screen.getByLabelText('API key')).toHaveDisplayValue('');
  expect(screen.getByText('Leave empty to keep the saved key.')).toBeOnTheScreen();
});

test('a rename makes no request and keeps the key', async () => {
  const phone = await openForm();
  await fillField('Label', 'Van 2');

  await tap('Save');

  expect(screen.getByRole('radio', { name: /^Van 2,/ })).toBeOnTheScreen();
  expect(phone.simulator.getRequests()).toEqual([]);
  expect(getSavedKeys(phone)).toEqual([issuer.apiKey]);
});

test('a verified new key replaces the saved one', async () => {
  const phone = await openForm();
  phone.simulator.addCompany({ ...issuer, apiKey: NEW_KEY });
  await fillField('API key', NEW_KEY);

  await tap('Test and save');

  expect(getSavedKeys(phone)).toEqual([NEW_KEY]);
});

test('a refused new key leaves the saved one in place', async () => {
  const phone = await openForm();
  await fillField('API key', NEW_KEY);

  await tap('Test and save');

  expect(screen.getByText('Credentials refused')).toBeOnTheScreen();
  expect(getSavedKeys(phone)).toEqual([issuer.apiKey]);
});

test('a confirmed VAT change clears the notes of the account', async () => {
  const phone = await submitVatChange();

  await tapInOverlay('Change and clear notes');

  expect(screen.getByRole('radio', { name: new RegExp(haulier.vat) })).toBeChecked();
  expect(getStoredText(phone)).not.toContain(phone.note.mark);
  await tap('Scan', 'tab');
  expect(queryButton(/Marina Market/)).toBeNull();
});

test('a cancelled VAT change changes nothing', async () => {
  const phone = await submitVatChange();

  await tapInOverlay('Cancel');

  expect(getSavedKeys(phone)).toEqual([issuer.apiKey]);
  expect(getStoredText(phone)).toContain(phone.note.mark);
});

test('an unreadable key is asked for again, and then the note opens', async () => {
  await openNote({ prepare: ({ services }) => services.keychain.values.clear() });
  expect(screen.getByText('The saved key cannot be read. Enter it again.')).toBeOnTheScreen();

  await tap('Edit account');
  await fillField('API key', issuer.apiKey);
  await tap('Test and save');

  expect(getHeading('Issued')).toBeOnTheScreen();
});

test('a revoked key is reported as refused, and the note opens with the new key', async () => {
  await openNote({
    prepare: ({ simulator }) => simulator.addCompany({ ...issuer, apiKey: NEW_KEY }),
  });
  expect(screen.getByText('AADE refused this account’s key')).toBeOnTheScreen();

  await tap('Edit account');
  await fillField('API key', NEW_KEY);
  await tap('Test and save');

  expect(getHeading('Issued')).toBeOnTheScreen();
});
