import type { KeyValueStorage } from '../../src/services/AppServices';

export interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Calls of `getItem` and `getAllKeys`. */
  readCount: number;
  /** Calls of `setItem` and `multiRemove`. */
  writeCount: number;
  failsReads: boolean;
  failsWrites: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  function beginRead(): void {
    storage.readCount++;
    if (storage.failsReads) {
      throw new Error('Storage read failed because failsReads is set');
    }
  }

  function beginWrite(): void {
    storage.writeCount++;
    if (storage.failsWrites) {
      throw new Error('Storage write failed because failsWrites is set');
    }
  }

  const storage: MemoryStorage = {
    values: new Map(),
    readCount: 0,
    writeCount: 0,
    failsReads: false,
    failsWrites: false,
    async getItem(key) {
      beginRead();
      return storage.values.get(key) ?? null;
    },
    async getAllKeys() {
      beginRead();
      return Array.from(storage.values.keys());
    },
    async setItem(key, value) {
      beginWrite();
      storage.values.set(key, value);
    },
    async multiRemove(keys) {
      beginWrite();
      keys.forEach(key => storage.values.delete(key));
    },
  };
  return storage;
}
