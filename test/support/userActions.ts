import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { DECLARE_LOCK_MS } from '../../src/components/DeclareButton';
import { GREEN_OVERLAY_MS } from '../../src/screens/Scan/useCodeReader';
import { advanceTime } from './renderApp';

async function pressControl(control) {
  expect(control).toBeEnabled();
  fireEvent.press(control);
  await advanceTime();
  await advanceTime(DECLARE_LOCK_MS);
}

/** Taps the control with the accessible `name`, then waits until the next screen takes taps. */
export function tap(name, role = 'button') {
  return pressControl(screen.getByRole(role, { name }));
}

/** Like `tap`, within the open dialog or sheet. */
export function tapInOverlay(name, role = 'button') {
  return pressControl(within(screen.UNSAFE_getByType(Modal)).getByRole(role, { name }));
}

/** Replaces the text of the field with `label`, and leaves the field. */
export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

/** Shows one camera frame with `texts`. */
export async function showCodes({ services }, ...texts) {
  await act(async () => expect(services.camera.showCodes(texts)).toBe(true));
  await advanceTime();
}

/** Shows a code and waits for the screen that it opens. */
export async function scanCode(phone, text) {
  await showCodes(phone, text);
  await advanceTime(GREEN_OVERLAY_MS);
}
