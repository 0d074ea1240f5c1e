import { createSimulator, issuer, postTransfer, readFields, requestStatus } from './support';

let simulator;
let note;

beforeEach(() => {
  jest.useFakeTimers();
  simulator = createSimulator();
  note = simulator.addNote();
});

afterEach(() => {
  jest.useRealTimers();
});

async function getHttpStatus(requestedNote = note) {
  return (await requestStatus(simulator, issuer, requestedNote)).status;
}

test('a fault without a count applies until it is removed', async () => {
  const removeFault = simulator.addFault({ kind: 'httpError', status: 503 });
  expect([await getHttpStatus(), await getHttpStatus()]).toEqual([503, 503]);

  removeFault();

  expect(await getHttpStatus()).toBe(200);
});

test('a counted fault ends after its count', async () => {
  simulator.addFault({ kind: 'httpError', status: 500 }, { count: 1 });

  expect([await getHttpStatus(), await getHttpStatus()]).toEqual([500, 200]);
});

test('a fault on one call leaves the other calls alone', async () => {
  simulator.addFault({ kind: 'offline' }, { call: 'declaration' });

  expect(await getHttpStatus()).toBe(200);
});

test('a fault on one note leaves the other notes alone', async () => {
  simulator.addFault({ kind: 'httpError', status: 403 }, { note });

  expect([await getHttpStatus(simulator.addNote()), await getHttpStatus()]).toEqual([200, 403]);
});

test('a business error has its code and records nothing', async () => {
  simulator.addFault({ kind: 'businessError', code: 102, message: 'VAT is not active' });

  const response = await postTransfer(simulator, issuer, note);

  expect([readFields(response, 'code'), note.events]).toEqual([['102'], []]);
});

test.each([
  ['offline', 0],
  ['lostResponse', 1],
])('%s rejects with a TypeError and records %i events', async (kind, eventCount) => {
  simulator.addFault({ kind });

  await expect(postTransfer(simulator, issuer, note)).rejects.toThrow(TypeError);

  expect(note.events).toHaveLength(eventCount);
});

test('recordedWith502 records the event and answers 502', async () => {
  simulator.addFault({ kind: 'recordedWith502' });

  const response = await postTransfer(simulator, issuer, note);

  expect([response.status, note.status]).toEqual([502, 'InTransit']);
});

test('recordedLate records the event only after delayMs', async () => {
  simulator.addFault({ kind: 'recordedLate', delayMs: 30_000 });
  await expect(postTransfer(simulator, issuer, note)).rejects.toThrow(TypeError);
  expect(note.status).toBe('Registered');

  jest.advanceTimersByTime(30_000);

  expect(note.status).toBe('InTransit');
});

test('a stalled request rejects when it is aborted', async () => {
  simulator.addFault({ kind: 'stall' });
  const controller = new AbortController();
  const request = requestStatus(simulator, issuer, note, { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toMatchObject({ name: 'AbortError' });
});

test('a response arrives after latencyMs', async () => {
  simulator.settings.latencyMs = 400;
  const onResponse = jest.fn();
  getHttpStatus().then(onResponse);
  await jest.advanceTimersByTimeAsync(399);
  expect(onResponse).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(onResponse).toHaveBeenCalled();
});

test('the request log keeps the latest requestLogLimit requests', async () => {
  simulator.settings.requestLogLimit = 1;

  await getHttpStatus();
  await postTransfer(simulator, issuer, note);

  expect(simulator.getRequests()).toMatchObject([{ call: 'declaration', noteMark: note.mark }]);
});
