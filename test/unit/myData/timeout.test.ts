import { MyDataClient } from '../../../src/services/platform/myData/MyDataClient';
import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure, createResponse } from './stubFetch';
import { createClient, CREDENTIALS, NOTE } from './testClient';

const createPendingPromise = () => new Promise(() => {});

function readNote(fetch) {
  const client = new MyDataClient({ environment: 'production', fetch });
  return catchFailure(client.getNote(CREDENTIALS, NOTE));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a fetch that ignores the abort', createPendingPromise],
  ['a body that stalls', async url => ({ ...createResponse(url), text: createPendingPromise })],
  [
    'a fetch that rejects on abort',
    (_, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  ],
])('%s times out after 20 s', async (_, fetch) => {
  const onSettled = jest.fn();
  readNote(fetch).then(onSettled);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith({ kind: 'timeout' });
});

test('a timeout aborts the request', async () => {
  const fetch = jest.fn(createPendingPromise);
  readNote(fetch);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a completed request leaves no timer', async () => {
  await createClient(readFixture('statusReturned')).client.getNote(CREDENTIALS, NOTE);
  expect(jest.getTimerCount()).toBe(0);
});
