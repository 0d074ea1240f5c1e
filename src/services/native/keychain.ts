import * as Keychain from 'react-native-keychain';
import type { KeychainService } from '../AppServices';

/** The library requires a username for every entry. The app never reads it. */
const ENTRY_USERNAME = 'apiKey';

/** Returns a keychain that holds only the entries saved through the same `namespace`. */
export function createKeychain(namespace: string): KeychainService {
  const prefix = `${namespace}/`;
  return {
    async saveKey(keyRef, apiKey) {
      const result = await Keychain.setGenericPassword(ENTRY_USERNAME, apiKey, {
        service: prefix + keyRef,
        // iOS: neither synchronised nor restored to another device.
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        // Android: encrypted with a Keystore key, without a biometric prompt.
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keychain did not save the entry for keyRef ${keyRef}.`);
      }
    },
    async readKey(keyRef) {
      const entry = await Keychain.getGenericPassword({ service: prefix + keyRef });
      return entry === false ? undefined : entry.password;
    },
    async removeKey(keyRef) {
      await Keychain.resetGenericPassword({ service: prefix + keyRef });
    },
    async listKeyRefs() {
      const services = await Keychain.getAllGenericPasswordServices();
      return services
        .filter(service => service.startsWith(prefix))
        .map(service => service.slice(prefix.length));
    },
  };
}
