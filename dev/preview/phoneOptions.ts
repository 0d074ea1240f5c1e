import type { CameraPermissionState } from '../../src/services/AppServices';

/** How the phone page starts. Each option is a query parameter of `phone.html`. */
export interface PhoneOptions {
  /** `fresh=1`: no accounts and no stored notes. */
  isFreshInstall: boolean;
  /** `locale=el-GR` */
  locale: string;
  /** `latency=400`: simulated round trip in milliseconds. */
  latencyMs: number;
  /** `webcam=1`: decode the browser's camera instead of showing a drawn note. */
  usesWebcam: boolean;
  /** `permission=denied` or `permission=undetermined` */
  initialPermission: CameraPermissionState;
}

export function parsePhoneOptions(search: string): PhoneOptions {
  const query = new URLSearchParams(search);
  const permission = query.get('permission');
  return {
    isFreshInstall: query.get('fresh') === '1',
    locale: query.get('locale') ?? 'en-GB',
    latencyMs: Number(query.get('latency')) || 0,
    usesWebcam: query.get('webcam') === '1',
    initialPermission:
      permission === 'denied' || permission === 'undetermined' ? permission : 'granted',
  };
}

export function getPhonePath(options: Partial<PhoneOptions>): string {
  const parameters = Object.entries({
    fresh: options.isFreshInstall && '1',
    locale: options.locale,
    latency: options.latencyMs,
    webcam: options.usesWebcam && '1',
    permission: options.initialPermission,
  }).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return `/phone.html?${new URLSearchParams(parameters)}`;
}
