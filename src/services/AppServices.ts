import type { ComponentType } from 'react';
import type { PlatformClient } from './platform/PlatformClient';
import type { ProviderClient } from './platform/ProviderClient';

/** The part of AsyncStorage that the app uses. Operations run in the order of their calls. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface KeychainService {
  saveKey(keyRef: string, apiKey: string): Promise<void>;
  /** Resolves to undefined when there is no entry, and rejects when the entry is unreadable. */
  readKey(keyRef: string): Promise<string | undefined>;
  removeKey(keyRef: string): Promise<void>;
  listKeyRefs(): Promise<string[]>;
}

export type CameraPermissionState = 'granted' | 'denied' | 'undetermined';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds QR codes, so many times for one code. */
  onCodesRead(texts: string[]): void;
  onReady(capabilities: { hasTorch: boolean }): void;
  onError(cause: 'noDevice' | 'cameraFailed'): void;
}

export interface CameraService {
  getPermission(): CameraPermissionState;
  requestPermission(): Promise<CameraPermissionState>;
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface HapticsService {
  playPulse(kind: 'success' | 'warning' | 'error'): void;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface SystemService {
  /** BCP 47 tag of the phone's language, such as `el-GR`. */
  getLocale(): string;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Everything outside JavaScript that the app depends on. The entry point hands it to App. */
export interface AppServices {
  platform: PlatformClient;
  providers: ProviderClient;
  storage: KeyValueStorage;
  keychain: KeychainService;
  camera: CameraService;
  haptics: HapticsService;
  clipboard: ClipboardService;
  system: SystemService;
}
