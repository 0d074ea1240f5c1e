import { records } from '../../../src/services/storage/records';
import { createPhone } from './testPhone';

const record = records.getListedMarksRecord('account1');
let storage;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  const phone = createPhone();
  await phone.launchApp();
  storage = phone.storage;
  store = phone.core.store;
});

test('a value whose write failed outlives the query cache', async () => {
  storage.failsWrites = true;
  store.put(record, ['new']);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await store.read(record)).toEqual(['new']);
});

test('a read that began before a write does not restore the old value', async () => {
  jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));
  const earlierRead = store.read(record);
  store.put(record, ['new']);
  await earlierRead;
  expect(await store.read(record)).toEqual(['new']);
});

test('a failed commit is not cached', async () => {
  storage.failsWrites = true;
  await expect(store.commit(record, ['new'])).rejects.toMatchObject({
    failure: { kind: 'storageFailed' },
  });
  expect(await store.read(record)).toEqual([]);
});

test('a failed read is not reported as an absent record', async () => {
  storage.failsReads = true;
  await expect(store.read(record)).rejects.toMatchObject({ failure: { kind: 'storageFailed' } });
});

describe.each([
  ['x', 1],
  ['λ', 2],
  ['€', 3],
])("Android's 2 MB limit, with %s of %d bytes", (character, byteCount) => {
  const createValue = size => [character.repeat(size / byteCount)];

  test('a value below it is written', async () => {
    await expect(store.commit(record, createValue(1_990_000))).resolves.toBeUndefined();
  });

  test('a value above it is reported, and leaves the stored one readable', async () => {
    const onWriteError = jest.fn();
    store.subscribeToWriteErrors(onWriteError);
    await store.commit(record, ['old']);

    store.put(record, createValue(2_010_000));
    await jest.advanceTimersByTimeAsync(0);

    expect(onWriteError).toHaveBeenCalledTimes(1);
    expect(storage.values.get('account/account1/listedMarks')).toBe('["old"]');
  });
});
