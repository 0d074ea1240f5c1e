import { act, fireEvent, screen } from '@testing-library/react-native';
import { COMPANIES } from '../../dev/platform/samples/companies';
import {
  deliverAsHaulier,
  getSentCount,
  openNote,
  openStartForm,
  startAs,
} from '../support/noteScenarios';
import { advanceTime } from '../support/renderApp';
import {
  getAnnouncements,
  getButton,
  getHeading,
  getToast,
  queryButton,
} from '../support/screenQueries';
import { fillField, scanCode, tap, tapInOverlay } from '../support/userActions';

const { issuer, haulier, recipient } = COMPANIES;
const CHECKING = 'Checking whether AADE recorded it';
const STARTED = 'Declared to AADE: Transport started';
/** The 60 s check period, and the read that follows it. */
const CHECK_TIMEOUT_MS = 71_000;

async function submitStart(fault, options) {
  const phone = await openStartForm(options);
  phone.simulator.addFault(fault, { call: 'declaration', count: 1 });
  await tap('Start transport');
  return phone;
}

function getSuccessMessages() {
  return getAnnouncements().filter(text => /^(Declared to AADE|AADE accepted)/.test(text));
}

test('two taps in one frame send one declaration', async () => {
  const phone = await openStartForm();
  const button = getButton('Start transport');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(1000);

  expect(getSentCount(phone)).toBe(1);
  expect(getAnnouncements()).not.toContainEqual(expect.stringMatching(/still being checked/));
});

test('the submit button is locked while the request runs', async () => {
  await submitStart({ kind: 'stall' });

  expect(getButton('Start transport')).toBeBusy();
  expect(getButton('Start transport')).toBeDisabled();
});

test.each(['lostResponse', 'recordedWith502'])(
  'after %s, the next read finds the event and reports one success',
  async kind => {
    const phone = await submitStart({ kind });

    expect(getHeading('In transit')).toBeOnTheScreen();
    expect(getSuccessMessages()).toEqual([STARTED]);
    expect(getSentCount(phone)).toBe(1);
  },
);

test('a start that AADE records late is unconfirmed until a read shows it', async () => {
  const phone = await submitStart({ kind: 'recordedLate', delayMs: 35_000 });

  await advanceTime(30_000);
  expect(getHeading(CHECKING)).toBeOnTheScreen();
  expect(screen.getByText(/Not in AADE’s history yet/)).toBeOnTheScreen();
  expect(getSuccessMessages()).toEqual([]);

  await advanceTime(12_000);
  expect(getToast()).toHaveTextContent(STARTED, { exact: false });
  expect(getHeading('In transit')).toBeOnTheScreen();
  expect(getSentCount(phone)).toBe(1);
});

test('a timed-out start shows the timeout message, keeps the input and cannot be resent', async () => {
  await submitStart({ kind: 'stall' });

  await advanceTime(20_000);

  expect(getToast()).toHaveTextContent(/Platform not responding — try again\. Checking whether/);
  expect(screen.getByLabelText('Vehicle plate')).toHaveDisplayValue('HKP4821');
  expect(getButton(/^Send again in \d+ s$/)).toBeDisabled();
});

test('the history is read every 10 s for 60 s, and nothing is resent', async () => {
  const phone = await submitStart({ kind: 'offline' });
  phone.simulator.clearRequests();

  await advanceTime(60_000);
  await advanceTime(60_000);

  expect([6, 7]).toContain(phone.simulator.getRequests('status').length);
  expect(getSentCount(phone)).toBe(0);
  expect(getHeading('Not in AADE’s history yet')).toBeOnTheScreen();
});

describe('after the 60 s', () => {
  async function submitStartAgain() {
    const phone = await submitStart({ kind: 'offline' });
    await advanceTime(CHECK_TIMEOUT_MS);
    await tap('Start transport');
    return phone;
  }

  test('a start is sent again only after a warning', async () => {
    const phone = await submitStartAgain();
    expect(screen.getByText(/becomes a second movement/)).toBeOnTheScreen();
    expect(getSentCount(phone)).toBe(1);

    await tapInOverlay('Send again');

    expect(phone.note.events).toHaveLength(1);
    expect(getSuccessMessages()).toEqual([STARTED]);
  });

  test('a cancelled warning sends nothing', async () => {
    const phone = await submitStartAgain();

    await tapInOverlay('Cancel');

    expect(getSentCount(phone)).toBe(1);
  });

  test('a first attempt that is recorded during the warning stops the second', async () => {
    const phone = await submitStartAgain();
    phone.simulator.registerTransfer(phone.note, issuer);

    await tapInOverlay('Send again');

    expect(getSentCount(phone)).toBe(1);
    expect(getSuccessMessages()).toEqual([STARTED]);
    expect(getAnnouncements()).not.toContain('This note has changed');
  });
});

test('a receipt without an answer can be retried at once', async () => {
  const phone = await openNote({ logins: ['recipient'], prepare: deliverAsHaulier() });
  phone.simulator.addFault({ kind: 'offline' }, { call: 'declaration', count: 1 });
  await tap('Confirm receipt');
  await tap('Confirm receipt');
  expect(getHeading(CHECKING)).toBeOnTheScreen();

  await tap('Confirm receipt');

  expect(getHeading('Received')).toBeOnTheScreen();
  expect(getSuccessMessages()).toHaveLength(1);
});

test("another company's start is not taken for the unconfirmed one", async () => {
  const { simulator, note } = await submitStart({ kind: 'offline' });

  simulator.registerTransfer(note, haulier);
  await advanceTime(CHECK_TIMEOUT_MS);

  expect(getSuccessMessages()).toEqual([]);
});

test('an unconfirmed "Take these goods" cannot be repeated from the card', async () => {
  const { simulator } = await openNote({ logins: ['haulier'] });
  simulator.addFault({ kind: 'offline' }, { call: 'declaration', count: 1 });
  await tap('Take these goods');
  await fillField('Vehicle plate', 'XNE7710');
  await tap('Start transport');

  await tap('Back');
  expect(getHeading(CHECKING)).toBeOnTheScreen();

  await tap('Take these goods');
  expect(getButton(/^Send again in/)).toBeDisabled();
});

describe('an app kill during the request', () => {
  test('leaves the note unconfirmed, with its input and the wait', async () => {
    const phone = await submitStart({ kind: 'stall' });

    await phone.restartApp();
    await tap(/Marina Market.*Unconfirmed/);
    expect(getHeading(CHECKING)).toBeOnTheScreen();

    await tap('Start transport');
    expect(screen.getByLabelText('Vehicle plate')).toHaveDisplayValue('HKP4821');
    expect(getButton(/^Send again in/)).toBeDisabled();
    expect(getSentCount(phone)).toBe(1);
  });

  test('is reconciled by the next read when AADE recorded it', async () => {
    const phone = await openStartForm();
    phone.simulator.settings.latencyMs = 2000;
    await tap('Start transport');
    await advanceTime(3000);
    expect(phone.note.events).toHaveLength(1);
    phone.simulator.settings.latencyMs = 0;

    await phone.restartApp();
    await tap(/Marina Market.*Unconfirmed/);

    expect(screen.getByText(/^Transport started\. Recorded at/)).toBeOnTheScreen();
    expect(getSentCount(phone)).toBe(1);
  });
});

test('nothing is sent when the declaration cannot be saved first', async () => {
  const phone = await openStartForm();
  phone.services.storage.failsWrites = true;

  await tap('Start transport');

  expect(getSentCount(phone)).toBe(0);
  expect(screen.getByText('Nothing was sent.')).toBeOnTheScreen();
});

describe('when another phone acted first', () => {
  test('a start stops with "This note has changed" and leads to the new status', async () => {
    const phone = await openStartForm();
    phone.simulator.registerTransfer(phone.note, issuer);

    await tap('Start transport');
    expect(getToast()).toHaveTextContent(/This note has changed/);
    expect(getSentCount(phone)).toBe(0);

    await tap('View the note');
    expect(getHeading('In transit')).toBeOnTheScreen();
  });

  test('a transfer cannot be sent until the user has seen the new event', async () => {
    const phone = await openNote({ prepare: startAs('issuer') });
    await tap('Transfer');
    await fillField('Vehicle plate', 'HKT3056');
    phone.simulator.registerTransfer(phone.note, issuer, { vehicleNumber: 'HKT3056' });

    await tap('Declare transfer');

    expect(screen.queryByRole('button', { name: 'Declare transfer' })).toBeNull();
    expect(getSentCount(phone)).toBe(0);
  });

  test('a delivery of a rejected note is not sent', async () => {
    const phone = await openNote({ prepare: startAs('issuer') });
    await tap('Declare delivery');
    phone.simulator.rejectNote(phone.note, recipient);

    await tap('Declare full delivery');

    expect(getToast()).toHaveTextContent(/This note has changed/);
    expect(getSentCount(phone)).toBe(0);
  });
});

describe('switching account during the request', () => {
  async function switchDuringStart() {
    const phone = await openNote({
      logins: ['issuer', 'recipient'],
      noteOptions: { vehicleNumber: 'HKP4821' },
    });
    await tap('Start transport');
    phone.simulator.settings.latencyMs = 4000;
    await tap('Start transport');
    await tap('Back');
    await tap('Back');
    await tap('Active account: Kritiki Gi Foods');
    await tapInOverlay(/Marina Market/, 'radio');
    phone.simulator.settings.latencyMs = 0;
    await advanceTime(4000);
    return phone;
  }

  test('declares in the name of the company that tapped', async () => {
    const { note } = await switchDuringStart();

    expect(note.events.map(({ actorVat }) => actorVat)).toEqual([issuer.vat]);
    expect(getButton('Active account: Marina Market')).toBeOnTheScreen();
  });

  test('gives the other company neither the note nor the result', async () => {
    const phone = await switchDuringStart();
    expect(queryButton(/In transit/)).toBeNull();

    await scanCode(phone, phone.note.printedUrl);

    expect(screen.getByText('As recipient')).toBeOnTheScreen();
    expect(screen.queryByText(/Recorded at/)).toBeNull();
  });
});
