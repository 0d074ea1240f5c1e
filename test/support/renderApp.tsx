import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../App';
import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { seedAccount } from '../../dev/seedAccount';
import { createAppProcess } from '../../dev/services/createAppProcess';
import { createMemoryServices } from '../../dev/services/createMemoryServices';
import { createAppCore } from '../../src/services/AppCore';

// The library's own mock of RectButton accepts only one child, and drops its role.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  RectButton: require('react-native').Pressable,
}));

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };

// Importing this module puts the test file on a fake clock: 09:00 in Athens.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T07:00:00Z') });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

// The crash boundary catches a render error, so only the console shows that there was one.
afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs = 0) {
  // React commits when act ends, so a long period is split to let effects start their own timers.
  const stepMs = Math.max(50, durationMs / 40);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)));
  }
  for (let roundIndex = 0; roundIndex < 6; roundIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/**
 * A phone and an empty fake platform. `logins` names the test logins to save, and the first is
 * active. Add notes and faults, then call `launchApp`.
 */
export async function createPhone(logins = ['issuer'], fakePlatform = createFakePlatform()) {
  const services = createMemoryServices(fakePlatform);
  const core = createAppCore(services);
  const accounts = [];
  for (const login of logins) {
    accounts.push(await seedAccount(core, fakePlatform.companies[login]));
  }
  if (accounts.length > 0) {
    await core.accounts.activateAccount(accounts[0].id);
  }
  let appProcess;

  async function launchApp() {
    appProcess = createAppProcess(services);
    render(
      <SafeAreaFrameContext value={FRAME}>
        <SafeAreaInsetsContext value={INSETS}>
          <App services={appProcess.services} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>,
    );
    await advanceTime();
  }

  /** Kills the app, so that its requests never settle, and launches it again. */
  async function restartApp() {
    appProcess.kill();
    screen.unmount();
    await launchApp();
  }

  // `core` is for seeding storage before the launch. The App builds its own.
  return { ...fakePlatform, services, core, accounts, launchApp, restartApp };
}
