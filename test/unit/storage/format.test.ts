import { records } from '../../../src/services/storage/records';
import fixture from '../../fixtures/storage/format1.json';
import { createPhone, FIXTURE_ENTRIES } from './testPhone';

// The stores wrote the fixture. Once format 1 is released, a failure here calls for a migration.

/** The member of `records` for each name in a storage key. Top-level records keep their name. */
const KINDS_BY_NAME = {
  profile: 'getProfileRecord',
  defaults: 'getDefaultsRecord',
  index: 'getNoteIndexRecord',
  note: 'getNoteRecord',
  declarations: 'getDeclarationsRecord',
  hiddenStarts: 'getHiddenStartsRecord',
  listed: 'getListedContentRecord',
  listedMarks: 'getListedMarksRecord',
  batch: 'getBatchWorkRecord',
};

function parseKey(key) {
  const [, accountId, name, id] = /^(?:account\/([^/]+)\/)?([^/]+)\/?(.*)$/.exec(key);
  const kind = KINDS_BY_NAME[name] ?? name;
  return { key, kind, record: accountId ? records[kind](accountId, id) : records[kind] };
}

const RECORDS = Object.keys(fixture).map(parseKey);
const ONE_OF_EACH_KIND = [...new Map(RECORDS.map(entry => [entry.kind, entry])).values()];

async function openEntries(entries) {
  const phone = createPhone(entries);
  await phone.launchApp();
  const { store, notes } = phone.core;
  for (const account of await store.read(records.accounts)) {
    await notes.readIndex(account);
  }
  const values = {};
  for (const { key, record } of RECORDS) {
    values[key] = await store.read(record);
  }
  return values;
}

beforeAll(() => jest.useFakeTimers());

test('the fixture holds every kind of record', () => {
  expect(new Set(RECORDS.map(({ kind }) => kind))).toEqual(new Set(Object.keys(records)));
});

test('format 1 opens whole', async () => {
  expect(await openEntries(FIXTURE_ENTRIES)).toEqual(fixture);
});

describe.each([
  ['truncated', text => text.slice(0, -1)],
  ['of another shape', () => '[{"id":1}]'],
])('a record that is %s', (_name, corruptText) => {
  const openWithCorruptRecord = key =>
    openEntries({ ...FIXTURE_ENTRIES, [key]: corruptText(FIXTURE_ENTRIES[key]) });

  test.each(ONE_OF_EACH_KIND)('loses nothing else: $kind', async ({ key }) => {
    expect({ ...(await openWithCorruptRecord(key)), [key]: fixture[key] }).toEqual(fixture);
  });

  test('is rebuilt from the profiles: accounts', async () => {
    const { accounts } = await openWithCorruptRecord('accounts');
    const expected = fixture.accounts.map(account => ({
      ...account,
      isActive: expect.any(Boolean),
    }));
    expect(accounts).toEqual(expect.arrayContaining(expected));
  });

  test('is rebuilt from the notes: noteIndex', async () => {
    const { key } = ONE_OF_EACH_KIND.find(({ kind }) => kind === KINDS_BY_NAME.index);
    expect((await openWithCorruptRecord(key))[key]).toEqual(fixture[key]);
  });
});

test("one bad declaration leaves the note's others", async () => {
  const { key } = RECORDS.find(({ kind }) => kind === KINDS_BY_NAME.declarations);
  const text = JSON.stringify([{ id: 1 }, ...fixture[key]]);
  expect((await openEntries({ ...FIXTURE_ENTRIES, [key]: text }))[key]).toEqual(fixture[key]);
});

test('a newer format is left untouched', async () => {
  const phone = createPhone({ formatVersion: '2', accounts: '{"items":[]}' });
  phone.keychain.values.set('keyRef', 'key');

  expect(await phone.launchApp()).toBe('newerFormat');
  await phone.core.accounts.removeOrphanedKeys();

  expect([phone.storage.writeCount, phone.keychain.values.size]).toEqual([0, 1]);
});
