import { createSimulator, haulier, issuer, readFields, recipient, sendRequest } from './support';

let simulator;

function requestOutgoing(query = '') {
  return sendRequest(simulator, issuer, `RequestTransmittedDocs?mark=0${query}`);
}

async function exhaustDocumentCalls() {
  for (let index = 0; index < 11; index++) {
    expect((await requestOutgoing()).status).toBe(200);
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-07-14T21:02:00Z') });
  simulator = createSimulator({ documentPageSize: 2 });
});

afterEach(() => {
  jest.useRealTimers();
});

test('the twelfth document call in 300 s gets 429 with the remaining seconds', async () => {
  await exhaustDocumentCalls();
  jest.advanceTimersByTime(2000);

  const response = await sendRequest(simulator, issuer, 'RequestDocs?mark=0');

  expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '298']);
});

test('the limit ends after 300 s', async () => {
  await exhaustDocumentCalls();
  jest.advanceTimersByTime(300_000);

  expect((await requestOutgoing()).status).toBe(200);
});

test('each API user has its own limit', async () => {
  await exhaustDocumentCalls();

  expect((await sendRequest(simulator, recipient, 'RequestDocs?mark=0')).status).toBe(200);
});

test('the continuation token selects the next page', async () => {
  const notes = [simulator.addNote(), simulator.addNote(), simulator.addNote()];
  const firstPage = await requestOutgoing();
  const query = ['nextPartitionKey', 'nextRowKey']
    .map(name => `&${name}=${encodeURIComponent(readFields(firstPage, name)[0])}`)
    .join('');

  expect(readFields(await requestOutgoing(query), 'mark')).toEqual([notes[2].mark]);
});

test('the date filter uses the Greek day', async () => {
  const note = simulator.addNote();
  simulator.addNote({ issueDate: '2026-07-14' });

  const response = await requestOutgoing('&dateFrom=15/07/2026&dateTo=15/07/2026');

  expect(readFields(response, 'mark')).toEqual([note.mark]);
});

test('a new document appears after documentDelayMs', async () => {
  const note = simulator.addNote({ documentDelayMs: 90_000 });
  expect(readFields(await requestOutgoing(), 'mark')).toEqual([]);

  jest.advanceTimersByTime(90_000);

  expect(readFields(await requestOutgoing(), 'mark')).toEqual([note.mark]);
});

test('a cancellation is listed with the documents', async () => {
  const note = simulator.addNote();
  simulator.cancelNote(note);

  expect(readFields(await requestOutgoing(), 'invoiceMark')).toEqual([note.mark]);
});

test("another company's entityVatNumber gets 105", async () => {
  const response = await requestOutgoing(`&entityVatNumber=${haulier.vat}`);

  expect(readFields(response, 'code')).toEqual(['105']);
});
