import { submitDeclaration } from '../../../src/services/declarations/submitDeclaration';
import { readNote } from '../../../src/services/notes/readNote';
import { START_REQUEST } from '../domain/builders';
import { createPhoneWithAccount, failWrites } from '../storage/testPhone';

let phone;
let simulator;
let note;

/** By default a start of the issued note. */
function submitIntent(changes = {}) {
  const intent = {
    account: phone.account,
    locator: { url: note.qrUrl },
    role: 'carrier',
    request: START_REQUEST,
    seenMovementIds: [],
  };
  return submitDeclaration(phone.core, { ...intent, ...changes });
}

const failNextPost = fault => simulator.addFault(fault, { call: 'declaration', count: 1 });
const rereadNote = () => readNote(phone.core, phone.account, { url: note.qrUrl });

/** Returns the function that makes reads answer with the present state, as a lagging server would. */
async function captureStatus() {
  const state = await phone.platform.getNote(phone.companies.issuer, { qrUrl: note.qrUrl });
  return () => jest.spyOn(phone.platform, 'getNote').mockResolvedValue(state);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createPhoneWithAccount('issuer');
  simulator = phone.simulator;
  note = simulator.addNote();
});

test.each([
  [{ kind: 'businessError', code: '800', message: 'Wrong status' }, 'refused'],
  ...[401, 403, 429, 503].map(status => [{ kind: 'httpError', status }, 'refused']),
  ...[400, 500, 502, 504].map(status => [{ kind: 'httpError', status }, 'unconfirmed']),
  [{ kind: 'maintenancePage' }, 'unconfirmed'],
  [{ kind: 'lostResponse' }, 'unconfirmed'],
])('%j makes a declaration %s', async (fault, expected) => {
  failNextPost(fault);
  expect((await submitIntent()).declaration.state).toBe(expected);
});

test.each([
  ['the status cannot be read', () => simulator.addFault({ kind: 'offline' }, { call: 'status' })],
  ['the declaration cannot be saved', () => failWrites(phone.storage, 'declarations')],
])('nothing is sent when %s', async (_name, addFault) => {
  addFault();
  expect((await submitIntent()).kind).toBe('failed');
  expect(simulator.getRequests('declaration')).toEqual([]);
});

test('a second tap in the same frame makes no request', async () => {
  await Promise.all([submitIntent(), submitIntent()]);
  expect(simulator.getRequests().map(({ call }) => call)).toEqual(['status', 'declaration']);
});

test('an action that is no longer allowed is not sent', async () => {
  simulator.cancelNote(note);
  expect(await submitIntent()).toEqual({ kind: 'changed' });
});

test('a transfer is not sent after an event that the user has not seen', async () => {
  simulator.registerTransfer(note, phone.companies.haulier);
  expect(await submitIntent({ request: { ...START_REQUEST, action: 'transfer' } })).toEqual({
    kind: 'changed',
  });
});

test('a refusal leaves the note unflagged without another read', async () => {
  failNextPost({ kind: 'httpError', status: 429 });
  await submitIntent();
  const [summary] = await phone.core.notes.readIndex(phone.account);
  expect(summary.isUnconfirmed).toBe(false);
});

test('a read while the request is in flight leaves the declaration sending', async () => {
  failNextPost({ kind: 'stall' });
  void submitIntent();
  await jest.advanceTimersByTimeAsync(1000);
  const read = await rereadNote();
  expect(await phone.core.declarations.readDeclarations(phone.account.id, read.note)).toMatchObject(
    [{ state: 'sending' }],
  );
});

test('a rejection in flight blocks another by the MARK', async () => {
  note = simulator.addNote({ recipient: phone.companies.issuer });
  const rejection = { role: 'recipient', request: { action: 'reject', reason: 'Damaged' } };
  failNextPost({ kind: 'stall' });
  void submitIntent(rejection);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await submitIntent({ ...rejection, locator: { mark: note.mark } })).toEqual({
    kind: 'blocked',
  });
});

describe('after a start without an answer', () => {
  let resendOfId;

  beforeEach(async () => {
    failNextPost({ kind: 'offline' });
    resendOfId = (await submitIntent()).declaration.id;
  });

  test('a resend is blocked for 60 s', async () => {
    await jest.advanceTimersByTimeAsync(59_999);
    expect(await submitIntent({ resendOfId })).toEqual({ kind: 'blocked' });
  });

  test('a resend needs the warning', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await submitIntent()).toEqual({ kind: 'blocked' });
  });

  test('a resend is sent after 60 s and the warning', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await submitIntent({ resendOfId })).declaration.state).toBe('accepted');
  });
});

test('the check period after an app kill also covers the request timeout', async () => {
  failNextPost({ kind: 'stall' });
  void submitIntent();
  await jest.advanceTimersByTimeAsync(1000);
  await phone.launchApp();
  await jest.advanceTimersByTimeAsync(78_000);
  const read = await rereadNote();
  const [{ id }] = await phone.core.declarations.readDeclarations(phone.account.id, read.note);
  expect(await submitIntent({ resendOfId: id })).toEqual({ kind: 'blocked' });
});

test('a delivery without an answer can be retried at once', async () => {
  simulator.registerTransfer(note, phone.companies.issuer);
  const request = { action: 'delivery', outcome: 'full', isRecipientAbsent: false, packages: [] };
  failNextPost({ kind: 'offline' });
  await submitIntent({ request });
  expect((await submitIntent({ request })).declaration.state).toBe('accepted');
});

test('a clock that is set back does not hide an unconfirmed transfer', async () => {
  await submitIntent();
  const transfer = {
    request: { ...START_REQUEST, action: 'transfer' },
    seenMovementIds: [note.events[0].mark],
  };
  jest.setSystemTime(Date.now() - 3_600_000);
  failNextPost({ kind: 'recordedLate', delayMs: 30_000 });
  await submitIntent(transfer);
  expect(await submitIntent(transfer)).toEqual({ kind: 'blocked' });
});

test("another phone's matching event does not end the check period for a transfer", async () => {
  failNextPost({ kind: 'recordedLate', delayMs: 30_000 });
  await submitIntent();
  const { mark } = simulator.registerTransfer(note, phone.companies.issuer);
  const transfer = { request: { ...START_REQUEST, action: 'transfer' }, seenMovementIds: [mark] };
  expect(await submitIntent(transfer)).toEqual({ kind: 'blocked' });
});

describe('a stale status', () => {
  test('does not let a start that was already in the history be sent again', async () => {
    const serveStaleStatus = await captureStatus();
    await submitIntent();
    await rereadNote();
    serveStaleStatus();
    expect(await submitIntent()).toEqual({ kind: 'blocked' });
  });

  test('does not let an accepted start be resent after the check period', async () => {
    const serveStaleStatus = await captureStatus();
    serveStaleStatus();
    const { declaration } = await submitIntent();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await submitIntent({ resendOfId: declaration.id })).toEqual({ kind: 'blocked' });
  });
});
