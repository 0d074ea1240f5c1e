import { useEffect, useState } from 'react';
import { NativeModules, Platform } from 'react-native';
import { useCameraDevice, type CameraDevice, type DeviceFilter } from 'react-native-vision-camera';

/** A Pro iPhone's main lens cannot focus close. A multi-lens device switches lens by itself. */
const MULTI_LENS_FILTER: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera', 'telephoto-camera'],
};

const REFRESH_INTERVAL_MS = 250;
const DISCOVERY_TIMEOUT_MS = 5000;

interface BackCamera {
  device: CameraDevice | undefined;
  /** False while the device list may still be loading. */
  isMissing: boolean;
}

export function useBackCamera(): BackCamera {
  const isAndroid = Platform.OS === 'android';
  const device = useCameraDevice('back', isAndroid ? undefined : MULTI_LENS_FILTER);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  // Android's list can be empty after a cold start. See CameraDeviceRefreshModule.kt.
  const isDiscovering = isAndroid && device === undefined && !hasTimedOut;
  useEffect(() => {
    if (!isDiscovering) {
      return;
    }
    const interval = setInterval(
      () => NativeModules.CameraDeviceRefresh.refreshDevices(),
      REFRESH_INTERVAL_MS,
    );
    const timeout = setTimeout(() => setHasTimedOut(true), DISCOVERY_TIMEOUT_MS);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [isDiscovering]);

  return { device, isMissing: device === undefined && !isDiscovering };
}
