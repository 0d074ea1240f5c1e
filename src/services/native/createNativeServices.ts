import type { AppServices } from '../AppServices';
import { createCamera } from './camera';
import { clipboard } from './clipboard';
import { haptics } from './haptics';
import { createKeychain } from './keychain';
import { createStorage } from './storage';
import { system } from './system';

/**
 * @param namespace Prefixes every storage key and keychain entry, so that an entry point never
 *   reads or deletes another's data. Changing the default loses every saved account.
 */
export function createNativeServices(
  namespace = 'production',
): Omit<AppServices, 'platform' | 'providers'> {
  return {
    storage: createStorage(namespace),
    keychain: createKeychain(namespace),
    camera: createCamera(),
    haptics,
    clipboard,
    system,
  };
}
