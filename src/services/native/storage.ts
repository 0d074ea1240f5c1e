import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../AppServices';

/** Returns a view of AsyncStorage that holds only the keys written through the same `namespace`. */
export function createStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    multiRemove: keys => AsyncStorage.multiRemove(keys.map(key => prefix + key)),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
  };
}
