import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAppCore } from '../../context/useAppCore';
import { useIsForeground } from '../../hooks/useIsForeground';
import type { ScannerViewProps } from '../../services/AppServices';

export type CameraProblem = 'denied' | 'noDevice' | 'cameraFailed';

interface CameraState {
  isGranted: boolean;
  problem?: CameraProblem;
  hasTorch: boolean;
  /** Changes when the camera view must be mounted anew. */
  attemptCount: number;
  viewProps: Omit<ScannerViewProps, 'onCodesRead'>;
  toggleTorch(): void;
  restartCamera(): void;
}

/** The camera runs only while Scan has focus and the app is in the foreground. */
export function useCamera(): CameraState {
  const { camera } = useAppCore();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [error, setError] = useState<CameraProblem>();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  function restartCamera(): void {
    setError(undefined);
    setAttemptCount(attemptCount + 1);
  }

  const restartFailedCamera = useEffectEvent(() => {
    if (error === 'cameraFailed') {
      restartCamera();
    }
  });

  // This also runs on return from the phone's settings, or from an app that held the camera.
  useEffect(() => {
    if (isActive) {
      restartFailedCamera();
      const currentPermission = camera.getPermission();
      setPermission(currentPermission);
      if (currentPermission === 'undetermined') {
        void camera.requestPermission().then(setPermission);
      }
    }
  }, [camera, isActive]);

  const onReady = useCallback<ScannerViewProps['onReady']>(capabilities => {
    setError(undefined);
    setHasTorch(capabilities.hasTorch);
  }, []);

  const problem = permission === 'denied' ? 'denied' : error;
  return {
    isGranted: permission === 'granted',
    problem,
    hasTorch: hasTorch && !problem,
    attemptCount,
    viewProps: {
      isActive,
      isTorchOn: isTorchOn && isActive && !problem,
      onReady,
      onError: setError,
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera,
  };
}
