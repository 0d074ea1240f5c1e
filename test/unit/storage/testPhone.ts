import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { seedAccount } from '../../../dev/seedAccount';
import { createAppProcess } from '../../../dev/services/createAppProcess';
import { createMemoryKeychain } from '../../../dev/services/memoryKeychain';
import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { createAppCore } from '../../../src/services/AppCore';
import { openStorage } from '../../../src/services/storage/openStorage';
import fixture from '../../fixtures/storage/format1.json';

/** The format 1 fixture as storage holds it: JSON text by key. */
export const FIXTURE_ENTRIES = Object.fromEntries(
  Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
);

/** A phone without screens. Use fake timers, because the query cache leaves timers behind. */
export function createPhone(entries = {}) {
  const fakePlatform = createFakePlatform();
  const { platform, providers } = fakePlatform;
  const storage = createMemoryStorage();
  const keychain = createMemoryKeychain();
  Object.entries(entries).forEach(([key, text]) => storage.values.set(key, text));
  let process;

  const phone = {
    ...fakePlatform,
    storage,
    keychain,
    core: undefined,
    /** Kills the running app first. Resolves to the result of `openStorage`. */
    launchApp() {
      process?.kill();
      process = createAppProcess({ platform, providers, storage, keychain });
      phone.core = createAppCore(process.services);
      return openStorage(phone.core);
    },
  };
  return phone;
}

export async function createPhoneWithAccount(companyName) {
  const phone = createPhone();
  await phone.launchApp();
  return Object.assign(phone, {
    account: await seedAccount(phone.core, phone.companies[companyName]),
  });
}

/** Rejects the writes whose key contains `keyPart`. Returns the function that ends the fault. */
export function failWrites(storage, keyPart) {
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.includes(keyPart) ? Promise.reject(new Error('Disk full')) : setItem(key, value);
  return () => {
    storage.setItem = setItem;
  };
}
