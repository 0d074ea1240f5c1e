import { Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { createCamera } from '../../../src/services/native/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: { getCameraPermissionStatus: jest.fn(), requestCameraPermission: jest.fn() },
}));

const getStatus = jest.mocked(Camera.getCameraPermissionStatus);
const requestPermission = jest.mocked(Camera.requestCameraPermission);

beforeEach(() => {
  getStatus.mockReset();
  requestPermission.mockReset().mockResolvedValue('denied');
});

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test.each([
    ['granted', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('reports the status %s as %s', (status, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    getStatus.mockReturnValue(status);

    expect(createCamera().getPermission()).toBe(expectedPermission);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('reports a permission that was never requested as undetermined', () => {
    getStatus.mockReturnValue('denied');

    expect(createCamera().getPermission()).toBe('undetermined');
  });

  test('reports a refused request as denied, although Android would ask again', async () => {
    const camera = createCamera();
    await camera.requestPermission();
    getStatus.mockReturnValue('not-determined');

    expect(camera.getPermission()).toBe('denied');
  });

  test('reports a permission that was granted in Settings after a refusal', async () => {
    const camera = createCamera();
    await camera.requestPermission();
    getStatus.mockReturnValue('granted');

    expect(camera.getPermission()).toBe('granted');
  });
});

test('resolves a request with the answer of the user', async () => {
  requestPermission.mockResolvedValue('granted');

  expect(await createCamera().requestPermission()).toBe('granted');
});

test('resolves a request that the system cannot show as denied', async () => {
  requestPermission.mockRejectedValue(new Error('NO_ACTIVITY'));

  expect(await createCamera().requestPermission()).toBe('denied');
});

test('makes one system request for concurrent calls', async () => {
  const camera = createCamera();

  await Promise.all([camera.requestPermission(), camera.requestPermission()]);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('makes a new system request once the previous one has settled', async () => {
  const camera = createCamera();

  await camera.requestPermission();
  await camera.requestPermission();

  expect(requestPermission).toHaveBeenCalledTimes(2);
});
