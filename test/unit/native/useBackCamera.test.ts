import { act, renderHook } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { useCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import { useBackCamera } from '../../../src/services/native/useBackCamera';

jest.mock('react-native-vision-camera', () => ({ useCameraDevice: jest.fn() }));

const refreshDevices = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  refreshDevices.mockClear();
  NativeModules.CameraDeviceRefresh = { refreshDevices };
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('prefers a multi-lens back camera', () => {
    renderHook(useBackCamera);

    expect(useCameraDevice).toHaveBeenLastCalledWith('back', {
      physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera', 'telephoto-camera'],
    });
  });

  test('reports a missing camera at once', () => {
    expect(renderHook(useBackCamera).result.current.isMissing).toBe(true);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('uses the default back camera', () => {
    renderHook(useBackCamera);

    expect(useCameraDevice).toHaveBeenLastCalledWith('back', undefined);
  });

  test('refreshes an empty device list every 250 ms', () => {
    renderHook(useBackCamera);

    act(() => jest.advanceTimersByTime(1000));

    expect(refreshDevices).toHaveBeenCalledTimes(4);
  });

  test('stops refreshing once a camera is listed', () => {
    const { rerender } = renderHook(useBackCamera);
    jest.mocked(useCameraDevice).mockReturnValue({ id: 'back' } as CameraDevice);
    rerender(undefined);

    act(() => jest.advanceTimersByTime(1000));

    expect(refreshDevices).not.toHaveBeenCalled();
  });

  test.each([
    [4999, false],
    [5000, true],
  ])('after %i ms without a camera, isMissing is %s', (elapsedMs, expectedIsMissing) => {
    const { result } = renderHook(useBackCamera);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current.isMissing).toBe(expectedIsMissing);
  });
});
