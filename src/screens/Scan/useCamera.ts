import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppCore } from '../../context/useAppCore';
import { useIsForeground } from '../../hooks/useIsForeground';
import type { ScannerViewProps } from '../../services/AppServices';

export type CameraProblem = 'denied' | 'noDevice' | 'cameraFailed';

export interface CameraState {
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

  // This also runs on return from the phone's settings.
  useEffect(() => {
    if (isActive) {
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
    viewProps: { isActive, isTorchOn: isTorchOn && isActive, onReady, onError: setError },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => {
      setError(undefined);
      setAttemptCount(attemptCount + 1);
    },
  };
}
