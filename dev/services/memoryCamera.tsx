import { useEffect, useLayoutEffect, useRef, type ComponentType, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  CameraPermissionState,
  CameraService,
  ScannerViewProps,
} from '../../src/services/AppServices';

export interface MemoryCamera extends CameraService {
  permission: CameraPermissionState;
  /** The user's answer to the system prompt, which appears only while `permission` is undetermined. */
  promptAnswer: CameraPermissionState;
  permissionRequestCount: number;
  /** Read when a ScannerView mounts. */
  hasDevice: boolean;
  /** Read when a ScannerView mounts. */
  hasTorch: boolean;
  readonly isMounted: boolean;
  readonly isActive: boolean;
  readonly isTorchOn: boolean;
  /** Delivers one frame with `texts` to the active ScannerView. Returns false if there is none. */
  showCodes(texts: string[]): boolean;
  /** Reports a camera failure to the active ScannerView. */
  emitError(): void;
}

/** `Viewfinder` draws the camera image. Without it the ScannerView is empty. */
export function createMemoryCamera(Viewfinder?: ComponentType<ScannerViewProps>): MemoryCamera {
  const mountedViews = new Set<RefObject<ScannerViewProps>>();

  function getActiveViews(): ScannerViewProps[] {
    const canCapture = camera.hasDevice && camera.permission === 'granted';
    return Array.from(mountedViews, view => view.current).filter(
      props => canCapture && props.isActive,
    );
  }

  function ScannerView(props: ScannerViewProps) {
    const latestProps = useRef(props);

    useLayoutEffect(() => {
      latestProps.current = props;
    });

    useEffect(() => {
      mountedViews.add(latestProps);
      if (camera.hasDevice) {
        latestProps.current.onReady({ hasTorch: camera.hasTorch });
      } else {
        latestProps.current.onError('noDevice');
      }
      return () => {
        mountedViews.delete(latestProps);
      };
    }, []);

    return (
      <View testID="scanner-view" style={StyleSheet.absoluteFill}>
        {Viewfinder && camera.hasDevice && <Viewfinder {...props} />}
      </View>
    );
  }

  const camera: MemoryCamera = {
    permission: 'granted',
    promptAnswer: 'granted',
    permissionRequestCount: 0,
    hasDevice: true,
    hasTorch: true,
    ScannerView,
    get isMounted() {
      return mountedViews.size > 0;
    },
    get isActive() {
      return getActiveViews().length > 0;
    },
    get isTorchOn() {
      return camera.hasTorch && getActiveViews().some(props => props.isTorchOn);
    },
    getPermission: () => camera.permission,
    async requestPermission() {
      camera.permissionRequestCount++;
      if (camera.permission === 'undetermined') {
        camera.permission = camera.promptAnswer;
      }
      return camera.permission;
    },
    showCodes(texts) {
      const activeViews = getActiveViews();
      activeViews.forEach(props => props.onCodesRead(texts));
      return activeViews.length > 0;
    },
    emitError() {
      getActiveViews().forEach(props => props.onError('cameraFailed'));
    },
  };
  return camera;
}
