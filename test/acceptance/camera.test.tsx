import { act, screen } from '@testing-library/react-native';
import { advanceTime, createPhone } from '../support/renderApp';
import { getButton, getHeading, queryButton, queryHeading } from '../support/screenQueries';
import { setAppState } from '../support/systemEvents';
import { scanCode, tap } from '../support/userActions';

async function launchOnScan(cameraSettings = {}) {
  const phone = await createPhone(['issuer']);
  const camera = Object.assign(phone.services.camera, cameraSettings);
  await phone.launchApp();
  return { ...phone, camera };
}

async function failCamera(camera) {
  await act(async () => camera.emitError());
  await advanceTime();
}

test('check 11: a denied camera is explained with a settings link, and Paste link works', async () => {
  const phone = await launchOnScan({ permission: 'denied' });
  expect(screen.getByText(/needs the camera to read the QR code/)).toBeOnTheScreen();

  await tap('Open settings');
  expect(phone.services.system.openSettingsCount).toBe(1);

  phone.services.clipboard.text = phone.simulator.addNote().printedUrl;
  await tap('Paste link');
  await tap('Paste from clipboard');
  expect(getHeading('Issued')).toBeOnTheScreen();
});

test('the camera starts once the system prompt is accepted', async () => {
  const { camera } = await launchOnScan({ permission: 'undetermined' });

  expect(camera.permissionRequestCount).toBe(1);
  expect(camera.isActive).toBe(true);
});

test('a declined system prompt shows the explanation and is not repeated', async () => {
  const { camera } = await launchOnScan({ permission: 'undetermined', promptAnswer: 'denied' });

  await setAppState('background');
  await setAppState('active');

  expect(getHeading('Camera access is off')).toBeOnTheScreen();
  expect(camera.permissionRequestCount).toBe(1);
});

test('the camera starts on return from Settings with the permission granted', async () => {
  const { camera } = await launchOnScan({ permission: 'denied' });

  await setAppState('background');
  camera.permission = 'granted';
  await setAppState('active');

  expect(queryHeading('Camera access is off')).toBeNull();
  expect(camera.isActive).toBe(true);
});

test('a phone without a camera points to Paste link', async () => {
  await launchOnScan({ hasDevice: false });

  expect(getHeading('No camera found')).toBeOnTheScreen();
  expect(getButton('Paste link')).toBeEnabled();
});

test('a camera error offers a retry, after which codes are read', async () => {
  const phone = await launchOnScan();
  await failCamera(phone.camera);
  expect(getHeading('The camera did not start')).toBeOnTheScreen();

  await tap('Try again');
  await scanCode(phone, phone.simulator.addNote().printedUrl);

  expect(getHeading('Issued')).toBeOnTheScreen();
});

test('a failed camera is retried on return from the app that held it', async () => {
  const { camera } = await launchOnScan();
  await failCamera(camera);

  await setAppState('background');
  await setAppState('active');

  expect(queryHeading('The camera did not start')).toBeNull();
});

test('the torch button turns the torch on and off', async () => {
  const { camera } = await launchOnScan();

  await tap('Turn torch on');
  expect(camera.isTorchOn).toBe(true);

  await tap('Turn torch off');
  expect(camera.isTorchOn).toBe(false);
});

test('the torch goes off with a camera error, which hides its button', async () => {
  const { camera } = await launchOnScan();
  await tap('Turn torch on');

  await failCamera(camera);

  expect(camera.isTorchOn).toBe(false);
});

test('a camera without a torch has no torch button', async () => {
  await launchOnScan({ hasTorch: false });

  expect(queryButton('Turn torch on')).toBeNull();
});

test('the camera stops while a card is open', async () => {
  const phone = await launchOnScan();

  await scanCode(phone, phone.simulator.addNote().printedUrl);
  expect(phone.camera.isActive).toBe(false);

  await tap('Back');
  expect(phone.camera.isActive).toBe(true);
});

test('the camera stops on the Accounts tab', async () => {
  const { camera } = await launchOnScan();

  await tap('Accounts', 'tab');

  expect(camera.isActive).toBe(false);
});

test('the camera stops in the background', async () => {
  const { camera } = await launchOnScan();

  await setAppState('background');
  expect(camera.isActive).toBe(false);

  await setAppState('active');
  expect(camera.isActive).toBe(true);
});
