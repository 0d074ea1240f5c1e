import decodeQr from 'jsqr';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { ScannerViewProps } from '../../../src/services/AppServices';

const FRAME_INTERVAL_MS = 100;

function readCode(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context || video.readyState < video.HAVE_CURRENT_DATA) {
    return undefined;
  }
  context.drawImage(video, 0, 0);
  const pixels = context.getImageData(0, 0, width, height).data;
  return decodeQr(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

export function WebcamViewfinder(props: ScannerViewProps): ReactElement {
  const { isActive, onCodesRead, onError } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  const readFrame = useEffectEvent((video: HTMLVideoElement) => {
    const code = readCode(video);
    if (code) {
      onCodesRead([code]);
    }
  });

  const reportError = useEffectEvent((error: DOMException) =>
    onError(error.name === 'NotFoundError' ? 'noDevice' : 'cameraFailed'),
  );

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        stream => (video.srcObject = stream),
        error => reportError(error),
      );
    const timer = window.setInterval(() => readFrame(video), FRAME_INTERVAL_MS);
    return () => {
      window.clearInterval(timer);
      void streamRequest.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, [isActive]);

  return <video ref={videoRef} className="viewfinder" autoPlay muted playsInline aria-hidden />;
}
