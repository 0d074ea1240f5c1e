import type { SamplePlatform } from '../platform/createSamplePlatform';
import type { GeneratedNoteOptions } from '../platform/samples/generateNotes';
import type { SimulatedNote } from '../platform/simulator/model';
import type { StorageSize } from '../seedLargeStorage';
import type { MemoryServices } from '../services/createMemoryServices';

/** `window.eftase` on the phone page: what the control panel, tests and scripts operate. */
export interface PhoneHandle extends Pick<
  SamplePlatform,
  'simulator' | 'companies' | 'notes' | 'groups'
> {
  services: MemoryServices;
  /** Takes effect when the app restarts. */
  usesWebcam: boolean;
  /**
   * Holds a code in front of the camera until the app leaves the scanner, another code replaces it,
   * or a few seconds pass. Returns false if no camera is on screen.
   */
  scanCode(text: string): boolean;
  generateNotes(options: GeneratedNoteOptions & { seed: number; count: number }): SimulatedNote[];
  /** Fills storage for the benchmark. Restart the app afterwards. */
  seedLargeStorage(size: StorageSize): Promise<void>;
  /** Kills the app and starts it again. Storage and keychain stay. */
  restartApp(): void;
  /** Restarts the app with empty storage and keychain. AADE's records stay. */
  reinstallApp(): void;
}

declare global {
  interface Window {
    /** Set once App has been rendered for the first time. */
    eftase: PhoneHandle;
  }
}
