import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Modal, RefreshControl, useColorScheme } from 'react-native';
import { advanceTime } from './renderApp';

const TRANSITION_MS = 350;

/** Makes `emitter` keep its listeners, which React Native's Jest mocks discard. */
function captureListeners(emitter) {
  const listeners = new Set();
  beforeEach(() => {
    listeners.clear();
    jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

afterEach(() => setColorScheme('light'));

/** Sets the phone's appearance. Call it before the launch. */
export function setColorScheme(scheme) {
  useColorScheme.mockReturnValue(scheme);
}

/** `state` is `active`, `inactive` or `background`. */
export async function setAppState(state) {
  await act(async () => appStateListeners.forEach(listener => listener(state)));
  await advanceTime();
}

/** Android gives Back to a visible Modal, and otherwise to the latest listener that accepts it. */
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_getByType(Modal);
  if (modal.props.visible) {
    fireEvent(modal, 'requestClose');
  } else {
    await act(async () => [...backListeners].reverse().some(listener => listener()));
  }
  await advanceTime(TRANSITION_MS);
}

export async function pullToRefresh() {
  await act(async () => {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  });
  await advanceTime();
}
