import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure } from './stubFetch';
import { createClient, CREDENTIALS, EMPTY_DOCUMENTS, MARK, NOTE } from './testClient';

const START_TIME = Date.parse('2026-09-14T08:00:00Z');

function readContent(client) {
  return catchFailure(client.getNoteContent(CREDENTIALS, MARK, 'incoming'));
}

/** Makes 8 document calls, 10 s apart. */
async function exhaustLimit(client) {
  for (let index = 0; index < 8; index += 1) {
    expect(await readContent(client)).toBeUndefined();
    jest.advanceTimersByTime(10_000);
  }
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test.each([
  ['verifyAccount', []],
  ['getNoteContent', [MARK, 'outgoing']],
  ['listNotes', [{ direction: 'incoming', dayCount: 1 }]],
])('%s as the ninth document call in 300 s is refused locally', async (method, parameters) => {
  const { client, fetch } = createClient(EMPTY_DOCUMENTS);
  await exhaustLimit(client);
  expect(await catchFailure(client[method](CREDENTIALS, ...parameters))).toEqual({
    kind: 'rateLimited',
    retryAt: START_TIME + 300_000,
  });
  expect(fetch).toHaveBeenCalledTimes(8);
});

test('the window slides, freeing one call as the oldest leaves it', async () => {
  const { client } = createClient(EMPTY_DOCUMENTS);
  await exhaustLimit(client);
  jest.setSystemTime(START_TIME + 300_000);
  expect(await readContent(client)).toBeUndefined();
  expect(client.getDocumentRetryAt(CREDENTIALS.apiUser)).toBe(START_TIME + 310_000);
});

test('concurrent calls cannot exceed the limit', async () => {
  const { client, fetch } = createClient(EMPTY_DOCUMENTS);
  await Promise.all(Array.from({ length: 20 }, () => readContent(client)));
  expect(fetch).toHaveBeenCalledTimes(8);
});

test('each API user has its own limit', async () => {
  const { client } = createClient(EMPTY_DOCUMENTS);
  await exhaustLimit(client);
  expect(client.getDocumentRetryAt('velanis-api')).toBeUndefined();
});

test('status reads do not count as document calls', async () => {
  const { client } = createClient(readFixture('statusReturned'));
  await Promise.all(Array.from({ length: 20 }, () => client.getNote(CREDENTIALS, NOTE)));
  expect(client.getDocumentRetryAt(CREDENTIALS.apiUser)).toBeUndefined();
});

test.each([
  ['its Retry-After header', 120, { headers: { 'Retry-After': '120' } }],
  ['its message', 298, { body: '{"message":"Rate limit is exceeded. Try again in 298 seconds."}' }],
  ['the default', 60, {}],
  ['the upper bound', 3600, { headers: { 'Retry-After': '99999999' } }],
])('HTTP 429 takes the delay from %s: %d s', async (_, seconds, reply) => {
  const { client } = createClient({ status: 429, ...reply });
  expect(await readContent(client)).toEqual({
    kind: 'rateLimited',
    retryAt: START_TIME + seconds * 1000,
  });
});

test('no document call is made until Retry-After has passed', async () => {
  const limited = { status: 429, headers: { 'Retry-After': '120' } };
  const { client, fetch } = createClient(limited, EMPTY_DOCUMENTS);
  await readContent(client);
  jest.advanceTimersByTime(119_999);
  await readContent(client);
  expect(fetch).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1);
  expect(await readContent(client)).toBeUndefined();
});
