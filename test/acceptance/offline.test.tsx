import { screen } from '@testing-library/react-native';
import { formatTime } from '../../src/i18n/formatters';
import { getSentCount, openNote, openStartForm } from '../support/noteScenarios';
import { advanceTime } from '../support/renderApp';
import { getButton, getHeading, getOfferedActions, getToast } from '../support/screenQueries';
import { setAppState } from '../support/systemEvents';
import { tap } from '../support/userActions';

const OFFLINE = { kind: 'offline' };
const RETRY_INTERVAL_MS = 5000;

/** Reads a note, and opens its stored copy 30 minutes later in a new run of the app. */
async function openStoredNote(fault) {
  const phone = await openNote();
  const readTime = formatTime(Date.now());
  phone.simulator.addFault(fault);
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await phone.restartApp();
  await tap(/Marina Market.*Issued/);
  return { ...phone, readTime };
}

function scanOffline() {
  return openNote({ prepare: ({ simulator }) => simulator.addFault(OFFLINE) });
}

test('check 9: offline, a stored note shows its "as of" time and disabled actions', async () => {
  const { readTime } = await openStoredNote(OFFLINE);

  expect(getHeading('Issued')).toBeOnTheScreen();
  expect(screen.getByText('Olive oil, 5 L tin')).toBeOnTheScreen();
  expect(screen.getByText(`Saved copy, as of ${readTime}`)).toBeOnTheScreen();
  expect(getOfferedActions()).toEqual(['Start transport (disabled)', 'Transfer (disabled)']);
});

test('a stored note offers no action while its read stalls, and then reports the timeout', async () => {
  await openStoredNote({ kind: 'stall' });
  expect(screen.getByText(/^Saved copy, as of/)).toBeOnTheScreen();
  expect(getOfferedActions()).toEqual([]);

  await advanceTime(20_000);

  expect(screen.getByText('Platform not responding — try again')).toBeOnTheScreen();
});

test('the card recovers without a tap when the connection returns', async () => {
  const { simulator } = await openStoredNote(OFFLINE);

  simulator.clearFaults();
  await advanceTime(RETRY_INTERVAL_MS);

  expect(screen.queryByText(/^Saved copy/)).toBeNull();
  expect(getButton('Start transport')).toBeEnabled();
});

test.each([
  ['the card has closed', () => tap('Back')],
  ['the app is in the background', () => setAppState('background')],
])('no read is retried once %s', async (_situation, leaveCard) => {
  const { simulator } = await openStoredNote(OFFLINE);
  await leaveCard();
  simulator.clearRequests();

  await advanceTime(30_000);

  expect(simulator.getRequests()).toEqual([]);
});

test('an offline form says "Connect to send", keeps its input and queues nothing', async () => {
  const phone = await openStartForm();
  phone.simulator.addFault(OFFLINE);

  await tap('Start transport');
  expect(getToast()).toHaveTextContent(/Connect to send/);
  expect(screen.getByLabelText('Vehicle plate')).toHaveDisplayValue('HKP4821');

  phone.simulator.clearFaults();
  await advanceTime(120_000);
  await phone.restartApp();
  expect(getSentCount(phone)).toBe(0);
});

test('a form that failed offline is sent by the next tap', async () => {
  const { simulator, note } = await openStartForm();
  simulator.addFault(OFFLINE, { count: 1 });
  await tap('Start transport');

  await tap('Start transport');

  expect(note.events).toHaveLength(1);
});

test('nothing is sent when the status read before a declaration stalls', async () => {
  const phone = await openStartForm();
  phone.simulator.addFault({ kind: 'stall' });

  await tap('Start transport');
  await advanceTime(20_000);

  expect(getToast()).toHaveTextContent(/Platform not responding — try again/);
  expect(screen.getByText('Nothing was sent.')).toBeOnTheScreen();
  expect(getSentCount(phone)).toBe(0);
});

test('a code scanned offline is kept as "Not read yet", and opens later', async () => {
  const phone = await scanOffline();
  expect(getHeading('Not read yet')).toBeOnTheScreen();

  phone.simulator.clearFaults();
  await phone.restartApp();
  await tap(/Not read yet/);

  expect(getHeading('Issued')).toBeOnTheScreen();
  expect(getSentCount(phone)).toBe(0);
});

test('a code scanned offline is read without a tap while its card is open', async () => {
  const { simulator } = await scanOffline();

  simulator.clearFaults();
  await advanceTime(RETRY_INTERVAL_MS);

  expect(getHeading('Issued')).toBeOnTheScreen();
});

test('a list does not show the old status when the read after a declaration fails', async () => {
  const phone = await openStartForm();
  phone.simulator.settings.latencyMs = 1000;
  await tap('Start transport');
  await advanceTime(1200);
  phone.simulator.addFault(OFFLINE, { call: 'status' });
  await advanceTime(1000);

  await tap('Back');

  expect(getButton(/Marina Market.*Declared/)).toBeOnTheScreen();
});
