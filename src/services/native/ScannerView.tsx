import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCodeScanner, type CameraRuntimeError } from 'react-native-vision-camera';
import type { ScannerViewProps } from '../AppServices';
import { useBackCamera } from './useBackCamera';

/** Android reopens the camera by itself after this error. The library's types omit the code. */
const RECOVERABLE_ERROR_CODE: string = 'session/recoverable-error';

export function ScannerView({
  isActive,
  isTorchOn,
  onCodesRead,
  onReady,
  onError,
}: ScannerViewProps): ReactElement | null {
  const { device, isMissing } = useBackCamera();

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const texts = codes.flatMap(code => (code.value ? [code.value] : []));
      if (texts.length > 0) {
        onCodesRead(texts);
      }
    },
  });

  useEffect(() => {
    if (isMissing) {
      onError('noDevice');
    }
  }, [isMissing, onError]);

  function handleError(error: CameraRuntimeError): void {
    if (error.code !== RECOVERABLE_ERROR_CODE) {
      onError('cameraFailed');
    }
  }

  if (device === undefined) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // The library reports an error for 'on' when the device has no torch.
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      // A multi-lens device otherwise starts on its ultra-wide lens.
      zoom={device.neutralZoom}
      // A SurfaceView ignores the opacity and clipping of screen transitions.
      androidPreviewViewType="texture-view"
      onStarted={() => onReady({ hasTorch: device.hasTorch })}
      onError={handleError}
    />
  );
}
