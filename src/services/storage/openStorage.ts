import type { AppCore } from '../AppCore';
import { STORAGE_FORMAT_VERSION } from './formatGuards';
import { records } from './records';

/**
 * Reads what the first screen needs. Data of a later format is left untouched, since this release
 * would take its records for corrupt ones.
 */
export async function openStorage({ store, accounts }: AppCore): Promise<'ready' | 'newerFormat'> {
  const [version] = await Promise.all([
    store.read(records.formatVersion),
    store.read(records.settings),
    store.read(records.accounts),
  ]);
  if (version === null) {
    store.put(records.formatVersion, STORAGE_FORMAT_VERSION);
  } else if (version > STORAGE_FORMAT_VERSION) {
    return 'newerFormat';
  }
  await accounts.loadAccounts();
  return 'ready';
}
