import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorage } from '../../../src/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createStorage('production');
const otherStorage = createStorage('sample');

beforeEach(() => AsyncStorage.clear());

test('reads back a saved value', async () => {
  await storage.setItem('accounts', '[]');

  expect(await storage.getItem('accounts')).toBe('[]');
});

test('does not read a value of another namespace', async () => {
  await otherStorage.setItem('accounts', '[]');

  expect(await storage.getItem('accounts')).toBeNull();
});

test('lists only its own keys, without the namespace', async () => {
  await storage.setItem('note/1', 'own');
  await otherStorage.setItem('note/2', 'other');

  expect(await storage.getAllKeys()).toEqual(['note/1']);
});

test('removes a key from its own namespace only', async () => {
  await storage.setItem('accounts', 'own');
  await otherStorage.setItem('accounts', 'other');

  await storage.multiRemove(['accounts']);

  expect(await AsyncStorage.getAllKeys()).toEqual(['sample/accounts']);
});
