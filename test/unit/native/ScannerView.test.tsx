import { render, screen } from '@testing-library/react-native';
import { Camera, useCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import type { ScannerViewProps } from '../../../src/services/AppServices';
import { ScannerView } from '../../../src/services/native/ScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: jest.fn(),
  useCodeScanner: (options: unknown) => options,
}));

function setDevice(overrides: Partial<CameraDevice> = {}): void {
  const device = { id: 'back', hasTorch: true, neutralZoom: 2, ...overrides };
  jest.mocked(useCameraDevice).mockReturnValue(device as CameraDevice);
}

function renderScanner(overrides: Partial<ScannerViewProps> = {}): ScannerViewProps {
  const props = {
    isActive: true,
    isTorchOn: false,
    onCodesRead: jest.fn(),
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<ScannerView {...props} />);
  return props;
}

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

beforeEach(() => setDevice());

describe('device', () => {
  test('starts at its neutral zoom', () => {
    renderScanner();

    expect(getCameraProps().zoom).toBe(2);
  });

  test('stops while the view is inactive', () => {
    renderScanner({ isActive: false });

    expect(getCameraProps().isActive).toBe(false);
  });
});

describe('codes', () => {
  test('are QR only', () => {
    renderScanner();

    expect(getCameraProps().codeScanner.codeTypes).toEqual(['qr']);
  });

  test('of one frame are reported together', () => {
    const { onCodesRead } = renderScanner();

    getCameraProps().codeScanner.onCodeScanned([{ value: 'first' }, { value: 'second' }]);

    expect(onCodesRead).toHaveBeenCalledWith(['first', 'second']);
  });

  test('without text are not reported', () => {
    const { onCodesRead } = renderScanner();

    getCameraProps().codeScanner.onCodeScanned([{ value: undefined }, { value: '' }]);

    expect(onCodesRead).not.toHaveBeenCalled();
  });
});

describe('torch', () => {
  test.each([true, false])('availability %s is reported when the camera starts', hasTorch => {
    setDevice({ hasTorch });
    const { onReady } = renderScanner();

    getCameraProps().onStarted();

    expect(onReady).toHaveBeenCalledWith({ hasTorch });
  });

  test('turns on when requested', () => {
    renderScanner({ isTorchOn: true });

    expect(getCameraProps().torch).toBe('on');
  });

  test('stays off on a device without one', () => {
    setDevice({ hasTorch: false });
    renderScanner({ isTorchOn: true });

    expect(getCameraProps().torch).toBe('off');
  });

  test('stays off while the view is inactive', () => {
    renderScanner({ isTorchOn: true, isActive: false });

    expect(getCameraProps().torch).toBe('off');
  });
});

describe('errors', () => {
  test('a missing back camera is reported as noDevice', () => {
    jest.mocked(useCameraDevice).mockReturnValue(undefined);

    expect(renderScanner().onError).toHaveBeenCalledWith('noDevice');
  });

  test('a camera error is reported as cameraFailed', () => {
    const { onError } = renderScanner();

    getCameraProps().onError({ code: 'device/camera-already-in-use' });

    expect(onError).toHaveBeenCalledWith('cameraFailed');
  });

  test('an error that Android recovers from is not reported', () => {
    const { onError } = renderScanner();

    getCameraProps().onError({ code: 'session/recoverable-error' });

    expect(onError).not.toHaveBeenCalled();
  });
});
