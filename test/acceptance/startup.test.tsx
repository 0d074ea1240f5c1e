import { screen } from '@testing-library/react-native';
import { STORAGE_FORMAT_VERSION } from '../../src/services/storage/formatGuards';
import { advanceTime, createPhone } from '../support/renderApp';
import { getButton, getHeading, queryHeading } from '../support/screenQueries';
import { tap } from '../support/userActions';

const KEY_CLEANUP_TIMEOUT_MS = 3000;

test('a key that no account refers to is removed', async () => {
  const phone = await createPhone(['issuer']);
  const { values } = phone.services.keychain;
  values.set('entry-of-an-earlier-install', 'old-key');

  await phone.launchApp();
  await advanceTime(KEY_CLEANUP_TIMEOUT_MS);

  expect([...values.values()]).toEqual([phone.companies.issuer.apiKey]);
});

test('a failed storage read is not taken for a fresh install, and removes no key', async () => {
  const phone = await createPhone(['issuer']);
  phone.services.storage.failsReads = true;

  await phone.launchApp();
  await advanceTime(KEY_CLEANUP_TIMEOUT_MS);

  expect(getHeading('Eftase could not read its data')).toBeOnTheScreen();
  expect(queryHeading('Add a company account to start')).toBeNull();
  expect(phone.services.keychain.values.size).toBe(1);
});

test('Restart opens the app once storage can be read', async () => {
  const phone = await createPhone(['issuer']);
  phone.services.storage.failsReads = true;
  await phone.launchApp();
  phone.services.storage.failsReads = false;

  await tap('Restart');

  expect(getButton('Active account: Kritiki Gi Foods')).toBeOnTheScreen();
});

test('data of a newer format asks for an update and is left untouched', async () => {
  const phone = await createPhone(['issuer']);
  const { storage, keychain } = phone.services;
  storage.values.set('formatVersion', String(STORAGE_FORMAT_VERSION + 1));
  storage.values.set('accounts', '{"newShape":true}');
  const valuesBefore = new Map(storage.values);

  await phone.launchApp();
  await advanceTime(KEY_CLEANUP_TIMEOUT_MS);

  expect(getHeading('Update Eftase')).toBeOnTheScreen();
  expect(storage.values).toEqual(valuesBefore);
  expect(keychain.values.size).toBe(1);
});

test('a corrupt account list loses no account and no key', async () => {
  const phone = await createPhone(['issuer', 'haulier']);
  phone.services.storage.values.set('accounts', '[{"id":');

  await phone.launchApp();
  await advanceTime(KEY_CLEANUP_TIMEOUT_MS);
  await tap('Accounts', 'tab');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(phone.services.keychain.values.size).toBe(2);
});

test('a render error offers a restart, which brings the screens back', async () => {
  const phone = await createPhone(['issuer']);
  const { camera } = phone.services;
  const { ScannerView } = camera;
  camera.ScannerView = () => {
    throw new Error('ScannerView failed to render');
  };
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});
  await phone.launchApp();
  console.error.mockClear();
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  camera.ScannerView = ScannerView;
  await tap('Restart');

  expect(getButton('Active account: Kritiki Gi Foods')).toBeOnTheScreen();
});
