import type { AppServices } from '../../src/services/AppServices';
import { createMemoryCamera, type MemoryCamera } from './memoryCamera';
import { createMemoryClipboard, type MemoryClipboard } from './memoryClipboard';
import { createMemoryHaptics, type MemoryHaptics } from './memoryHaptics';
import { createMemoryKeychain, type MemoryKeychain } from './memoryKeychain';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createMemorySystem, type MemorySystem } from './memorySystem';

type RemoteServices = Pick<AppServices, 'platform' | 'providers'>;

export interface MemoryServices extends AppServices {
  storage: MemoryStorage;
  keychain: MemoryKeychain;
  camera: MemoryCamera;
  haptics: MemoryHaptics;
  clipboard: MemoryClipboard;
  system: MemorySystem;
}

/** One phone with empty storage. Call it twice with the same platform for a second phone. */
export function createMemoryServices({ platform, providers }: RemoteServices): MemoryServices {
  return {
    platform,
    providers,
    storage: createMemoryStorage(),
    keychain: createMemoryKeychain(),
    camera: createMemoryCamera(),
    haptics: createMemoryHaptics(),
    clipboard: createMemoryClipboard(),
    system: createMemorySystem(),
  };
}
