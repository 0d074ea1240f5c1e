import type { KeychainService } from '../../src/services/AppServices';

export interface MemoryKeychain extends KeychainService {
  /** API keys by `keyRef`. */
  readonly values: Map<string, string>;
  /** Calls of `readKey` and `listKeyRefs`. */
  readCount: number;
  failsReads: boolean;
  failsWrites: boolean;
}

export function createMemoryKeychain(): MemoryKeychain {
  function beginRead(): void {
    keychain.readCount++;
    if (keychain.failsReads) {
      throw new Error('Keychain read failed because failsReads is set');
    }
  }

  function beginWrite(): void {
    if (keychain.failsWrites) {
      throw new Error('Keychain write failed because failsWrites is set');
    }
  }

  const keychain: MemoryKeychain = {
    values: new Map(),
    readCount: 0,
    failsReads: false,
    failsWrites: false,
    async readKey(keyRef) {
      beginRead();
      return keychain.values.get(keyRef);
    },
    async listKeyRefs() {
      beginRead();
      return Array.from(keychain.values.keys());
    },
    async saveKey(keyRef, apiKey) {
      beginWrite();
      keychain.values.set(keyRef, apiKey);
    },
    async removeKey(keyRef) {
      beginWrite();
      keychain.values.delete(keyRef);
    },
  };
  return keychain;
}
