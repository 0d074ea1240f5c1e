import * as Keychain from 'react-native-keychain';
import { createKeychain } from '../../../src/services/native/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
}));

const library = jest.mocked(Keychain);
const keychain = createKeychain('production');
const entry = { service: 'production/ref-1', storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };

beforeEach(() => jest.resetAllMocks());

test('saves a key for this device only, without biometrics or cloud sync', async () => {
  library.setGenericPassword.mockResolvedValue(entry);

  await keychain.saveKey('ref-1', 'secret');

  expect(library.setGenericPassword).toHaveBeenCalledWith('apiKey', 'secret', {
    service: 'production/ref-1',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects a failed save with a message that omits the key', async () => {
  library.setGenericPassword.mockResolvedValue(false);

  await expect(keychain.saveKey('ref-1', 'secret')).rejects.toEqual(
    new Error('The keychain did not save the entry for keyRef ref-1.'),
  );
});

test('reads the key from the entry of its keyRef', async () => {
  library.getGenericPassword.mockResolvedValue({
    ...entry,
    username: 'apiKey',
    password: 'secret',
  });

  expect(await keychain.readKey('ref-1')).toBe('secret');
  expect(library.getGenericPassword).toHaveBeenCalledWith({ service: 'production/ref-1' });
});

test('reads a missing entry as undefined', async () => {
  library.getGenericPassword.mockResolvedValue(false);

  expect(await keychain.readKey('ref-1')).toBeUndefined();
});

test('rejects when the entry is unreadable', async () => {
  library.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  await expect(keychain.readKey('ref-1')).rejects.toThrow('Decryption failed');
});

test('removes the entry of its keyRef', async () => {
  await keychain.removeKey('ref-1');

  expect(library.resetGenericPassword).toHaveBeenCalledWith({ service: 'production/ref-1' });
});

test('lists only the keyRefs of its own namespace', async () => {
  library.getAllGenericPasswordServices.mockResolvedValue(['production/ref-1', 'sample/ref-2']);

  expect(await keychain.listKeyRefs()).toEqual(['ref-1']);
});
