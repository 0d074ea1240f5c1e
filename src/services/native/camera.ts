import { Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { CameraPermissionState, CameraService } from '../AppServices';
import { ScannerView } from './ScannerView';

export function createCamera(): CameraService {
  let hasRequested = false;
  let pendingRequest: Promise<CameraPermissionState> | undefined;

  function getPermission(): CameraPermissionState {
    const status = Camera.getCameraPermissionStatus();
    if (status === 'granted') {
      return 'granted';
    }
    // On Android the status is 'denied' both before the first request and after a permanent
    // denial, and 'not-determined' after one denial. So request once per launch: after a permanent
    // denial the request resolves without a dialog.
    if (Platform.OS === 'android') {
      return hasRequested ? 'denied' : 'undetermined';
    }
    return status === 'not-determined' ? 'undetermined' : 'denied';
  }

  function requestPermission(): Promise<CameraPermissionState> {
    // Android's dialog changes AppState, which can trigger a second request. That request would
    // replace the first one's listener and leave its promise pending, so callers share one.
    pendingRequest ??= Camera.requestCameraPermission()
      // Rejects when Android has no foreground activity to show the dialog in.
      .catch((): CameraPermissionState => 'denied')
      .finally(() => {
        hasRequested = true;
        pendingRequest = undefined;
      });
    return pendingRequest;
  }

  return { getPermission, requestPermission, ScannerView };
}
