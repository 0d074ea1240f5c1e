import { screen } from '@testing-library/react-native';
import {
  addNotes,
  createDriverPhone,
  getBatchRow,
  getEventCounts,
  getPostedMarks,
  openGroup,
} from '../support/batchActions';
import { advanceTime } from '../support/renderApp';
import { scanCode, tap } from '../support/userActions';

const REFUSAL = { kind: 'businessError', code: '102', message: 'VAT number is not active' };
const LATENCY_MS = 1000;
/** One status read and one POST. */
const NOTE_DURATION_MS = 2 * LATENCY_MS;
const CHECK_PERIOD_MS = 60_000;

async function openThreeNotes(login = 'issuer') {
  const phone = await createDriverPhone(login);
  const notes = addNotes(phone, 3);
  const group = await openGroup(phone, notes);
  return { phone, notes, group };
}

/** Returns when AADE has recorded the second note, and its answer is still on the way. */
async function runUntilSecondPost(phone) {
  phone.simulator.settings.latencyMs = LATENCY_MS;
  await tap('Start 3 notes');
  await advanceTime(2 * NOTE_DURATION_MS - 600);
}

describe('a run', () => {
  test('shows its progress note by note', async () => {
    const { phone, notes } = await openThreeNotes();

    await runUntilSecondPost(phone);

    expect(screen.getByText('1 of 3 started')).toBeOnTheScreen();
    expect(getBatchRow(notes[0])).toHaveTextContent(/Transport started/);
    expect(getBatchRow(notes[1])).toHaveTextContent(/Sending/);
    expect(getBatchRow(notes[2])).toHaveTextContent(/Not sent yet/);
  });

  test('fetches no content', async () => {
    const { phone } = await openThreeNotes();

    await tap('Start 3 notes');

    expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
    expect(phone.simulator.getRequests('documents')).toEqual([]);
  });

  test('posts the URL of each note, and never that of the group', async () => {
    const { phone, notes } = await openThreeNotes();

    await tap('Start 3 notes');

    const postedUrls = phone.simulator
      .getRequests('declaration')
      .map(({ body }) => /<qrUrl>(.*)<\/qrUrl>/.exec(body)[1]);
    expect(postedUrls).toEqual(notes.map(note => note.qrUrl));
  });

  test('skips a note that another carrier started after it was read', async () => {
    const { phone, notes } = await openThreeNotes();
    phone.simulator.registerTransfer(notes[1], phone.companies.haulier);

    await tap('Start 3 notes');

    expect(screen.getByText('This note has changed')).toBeOnTheScreen();
    expect(getPostedMarks(phone)).toEqual([notes[0].mark, notes[2].mark]);
    expect(screen.queryByText(/Retry failed/)).not.toBeOnTheScreen();
  });

  test('goes on after Back, and Scan leads to its results', async () => {
    const { phone } = await openThreeNotes();
    await runUntilSecondPost(phone);

    await tap('Back');
    await advanceTime(2 * NOTE_DURATION_MS);
    await tap(/^Your last batch is still open/);

    expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
  });

  test('is closed by Done', async () => {
    const { phone } = await openThreeNotes();
    await tap('Start 3 notes');

    await tap('Done');

    expect(phone.services.camera.isActive).toBe(true);
    expect(screen.queryByText('See the results')).not.toBeOnTheScreen();
  });

  test('leaves nothing to start when its group is scanned again', async () => {
    const { phone, group } = await openThreeNotes();
    await tap('Start 3 notes');
    await tap('Done');
    await advanceTime(2000);

    await scanCode(phone, group.qrUrl);
    await tap('Start', 'tab');

    expect(screen.getAllByText('Not eligible: already started')).toHaveLength(3);
  });
});

describe('Stop', () => {
  test('lets the request in flight finish and sends no other', async () => {
    const { phone, notes } = await openThreeNotes();
    await runUntilSecondPost(phone);

    await tap('Stop');
    await advanceTime(3 * NOTE_DURATION_MS);

    expect(screen.getByText('2 of 3 started')).toBeOnTheScreen();
    expect(getEventCounts(notes)).toEqual([1, 1, 0]);
  });

  test('is undone by Resume, which sends only the rest', async () => {
    const { phone, notes } = await openThreeNotes();
    await runUntilSecondPost(phone);
    await tap('Stop');
    await advanceTime(NOTE_DURATION_MS);

    await tap('Resume (1)');
    await advanceTime(NOTE_DURATION_MS);

    expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
    expect(getPostedMarks(phone)).toEqual(notes.map(note => note.mark));
  });
});

describe('a run stops by itself', () => {
  test.each([
    ['a refused key', { kind: 'httpError', status: 403 }, /AADE refused this account’s key/],
    ['a rate limit', { kind: 'httpError', status: 429 }, /Too many requests to AADE/],
    ['a lost connection', { kind: 'offline' }, /Connect to send/],
  ])('on %s, and does not resume without a tap', async (_cause, fault, message) => {
    const { phone, notes } = await openThreeNotes();
    const removeFault = phone.simulator.addFault(fault);

    await tap('Start 3 notes');
    expect(screen.getAllByText(message)).not.toHaveLength(0);
    expect(getBatchRow(notes[1])).toHaveTextContent(/Not sent yet/);

    removeFault();
    await advanceTime(2 * CHECK_PERIOD_MS);
    expect(getPostedMarks(phone)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Resume (3)' })).toBeEnabled();
  });
});

test('a connection lost during a POST stops the run, and Resume does not repeat that note', async () => {
  const { phone, notes } = await openThreeNotes();
  phone.simulator.addFault({ kind: 'lostResponse' }, { call: 'declaration', count: 1 });
  await tap('Start 3 notes');
  expect(getEventCounts(notes)).toEqual([1, 0, 0]);

  await tap('Resume (2)');

  expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
  expect(getEventCounts(notes)).toEqual([1, 1, 1]);
});

test('a POST that gets a 429 stops the run, and Resume sends every note once', async () => {
  const { phone, notes } = await openThreeNotes();
  phone.simulator.addFault({ kind: 'httpError', status: 429 }, { call: 'declaration', count: 1 });
  await tap('Start 3 notes');
  expect(getPostedMarks(phone)).toEqual([notes[0].mark]);

  await advanceTime(60_000);
  await tap('Resume (3)');

  expect(getEventCounts(notes)).toEqual([1, 1, 1]);
});

describe('Retry failed', () => {
  test('resends only the note that AADE refused', async () => {
    const { phone, notes } = await openThreeNotes();
    phone.simulator.addFault(REFUSAL, { call: 'declaration', note: notes[1], count: 1 });
    await tap('Start 3 notes');
    expect(screen.getByText('2 of 3 started')).toBeOnTheScreen();
    expect(screen.getByText('AADE 102: VAT number is not active')).toBeOnTheScreen();
    phone.simulator.clearRequests();

    await tap('Retry failed (1)');

    expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
    expect(getPostedMarks(phone)).toEqual([notes[1].mark]);
  });

  test.each(['issuer', 'haulier'])(
    'never resends a note whose response was lost but recorded, as the %s',
    async login => {
      const { phone, notes } = await openThreeNotes(login);
      phone.simulator.addFault(REFUSAL, { call: 'declaration', note: notes[0], count: 1 });
      phone.simulator.addFault({ kind: 'lostResponse' }, { call: 'declaration', note: notes[2] });
      await tap('Start 3 notes');
      await advanceTime(2 * CHECK_PERIOD_MS);

      await tap('Retry failed (1)');

      expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
      expect(getEventCounts(notes)).toEqual([1, 1, 1]);
    },
  );

  test('leaves out a note that is still being checked, which AADE then records', async () => {
    const { phone, notes } = await openThreeNotes();
    phone.simulator.addFault(REFUSAL, { call: 'declaration', note: notes[0], count: 1 });
    phone.simulator.addFault(
      { kind: 'recordedLate', delayMs: 25_000 },
      { call: 'declaration', note: notes[2] },
    );
    await tap('Start 3 notes');
    expect(getBatchRow(notes[2])).toHaveTextContent(/Checking whether AADE recorded it/);

    await tap('Retry failed (1)');
    await advanceTime(40_000);

    expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
    expect(getEventCounts(notes)).toEqual([1, 1, 1]);
  });

  test('resends a note that is missing from the history after 60 s, and only after a warning', async () => {
    const { phone, notes } = await openThreeNotes();
    phone.simulator.addFault(
      { kind: 'httpError', status: 504 },
      { call: 'declaration', note: notes[1], count: 1 },
    );
    await tap('Start 3 notes');
    expect(screen.queryByText(/Retry failed/)).not.toBeOnTheScreen();
    await advanceTime(CHECK_PERIOD_MS + 2000);

    await tap('Retry failed (1)');
    expect(screen.getByText('Send it again?')).toBeOnTheScreen();
    expect(getEventCounts(notes)).toEqual([1, 0, 1]);

    await tap('Send again');
    expect(getEventCounts(notes)).toEqual([1, 1, 1]);
  });
});

describe('a run that an app kill interrupted', () => {
  async function killDuringSecondPost() {
    const { phone, notes } = await openThreeNotes();
    await runUntilSecondPost(phone);
    await phone.restartApp();
    await advanceTime(NOTE_DURATION_MS);
    return { phone, notes };
  }

  test('reopens with its results, the unanswered one included', async () => {
    const { notes } = await killDuringSecondPost();

    expect(screen.getByText('2 of 3 started')).toBeOnTheScreen();
    expect(getBatchRow(notes[1])).toHaveTextContent(/Transport started/);
    expect(getBatchRow(notes[2])).toHaveTextContent(/Not sent yet/);
  });

  test('offers a request that never reached AADE again only after the check period', async () => {
    const { phone, notes } = await openThreeNotes();
    phone.simulator.addFault({ kind: 'stall' }, { call: 'declaration', note: notes[2], count: 1 });
    await tap('Start 3 notes');
    await phone.restartApp();
    await advanceTime(CHECK_PERIOD_MS);
    expect(getBatchRow(notes[2])).toHaveTextContent(/Checking whether AADE recorded it/);

    await advanceTime(CHECK_PERIOD_MS);
    await tap('Retry failed (1)');
    await tap('Send again');

    expect(getEventCounts(notes)).toEqual([1, 1, 1]);
  });

  test('ends the check period of its unanswered note offline too', async () => {
    const { phone, notes } = await openThreeNotes();
    await runUntilSecondPost(phone);
    phone.simulator.addFault({ kind: 'offline' });

    await phone.restartApp();
    await advanceTime(2 * CHECK_PERIOD_MS);

    expect(getBatchRow(notes[1])).toHaveTextContent(/No answer/);
  });

  test('resumes only on a tap, and sends no note twice', async () => {
    const { phone, notes } = await killDuringSecondPost();
    await advanceTime(2 * CHECK_PERIOD_MS);
    expect(getEventCounts(notes)).toEqual([1, 1, 0]);

    await tap('Resume (1)');
    await advanceTime(NOTE_DURATION_MS);

    expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
    expect(getPostedMarks(phone)).toEqual(notes.map(note => note.mark));
  });
});
