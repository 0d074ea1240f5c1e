import { PARTIES } from '../../../dev/platform/samples/companies';
import { createNoteUrl, createProviderUrl } from '../../../dev/platform/simulator/urls';
import { summarizeNote } from '../../../src/domain/noteSummary';
import { readNote } from '../../../src/services/notes/readNote';
import { MAX_NOTE_COUNT } from '../../../src/services/storage/NoteStore';
import { records } from '../../../src/services/storage/records';
import { exceedsValueSize } from '../../../src/services/storage/valueSize';
import { buildContent, buildDeclaration, buildNote, ISSUER } from '../domain/builders';
import { createPhoneWithAccount } from './testPhone';

let phone;
let account;

const listMarks = async () => (await phone.core.notes.readIndex(account)).map(({ mark }) => mark);
const listNoteKeys = () => [...phone.storage.values.keys()].filter(key => key.includes('/note/'));
const addNote = mark => phone.core.notes.updateNote(account, { mark }, () => ({}));

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createPhoneWithAccount('issuer');
  account = phone.account;
});

describe('at 1,000 notes', () => {
  /** The MARKs count up from the oldest note, 0. */
  function fillStore(notesByMark) {
    const index = Array.from({ length: MAX_NOTE_COUNT }, (_, scannedAt) => {
      const mark = String(scannedAt);
      const note = { ...(notesByMark[mark] ?? buildNote('issued')), mark, scannedAt };
      phone.core.store.put(records.getNoteRecord(account.id, mark), note);
      return summarizeNote(note, account.vat);
    });
    phone.core.store.put(records.getNoteIndexRecord(account.id), index.reverse());
  }

  test.each([
    ['the oldest closed note', '5', { 5: buildNote('received'), 9: buildNote('cancelled') }],
    ['the oldest note if none is closed', '0', {}],
    ['no unconfirmed note', '1', { 0: buildNote('received', [], { isUnconfirmed: true }) }],
  ])('a new note evicts %s', async (_name, evictedMark, notesByMark) => {
    fillStore(notesByMark);
    await addNote('1000');

    const marks = await listMarks();
    expect(marks).not.toContain(evictedMark);
    expect([marks.length, listNoteKeys().length]).toEqual([1000, 1000]);
  });

  test('an update evicts nothing', async () => {
    fillStore({});
    await phone.core.notes.updateNote(account, { mark: '7' }, () => ({ scannedAt: Date.now() }));
    expect(await listMarks()).toHaveLength(1000);
  });

  test('the declarations of an evicted note stay', async () => {
    const record = records.getDeclarationsRecord(account.id, '0');
    fillStore({});
    phone.core.store.put(record, [buildDeclaration()]);
    await addNote('1000');
    await phone.launchApp();
    expect(await phone.core.store.read(record)).toHaveLength(1);
  });

  test('the index of notes with two codes and long Greek names fits in one value', () => {
    const content = buildContent({
      issuerName: PARTIES.cooperative.name,
      recipientName: PARTIES.resortGroup.name,
    });
    const scannedUrls = [createProviderUrl('xml', '1', ISSUER), createNoteUrl('1')];
    const summary = summarizeNote(buildNote('issued', [], { content, scannedUrls }), ISSUER);
    expect(exceedsValueSize(JSON.stringify(Array(MAX_NOTE_COUNT).fill(summary)))).toBe(false);
  });
});

test('two codes with one MARK become one note', async () => {
  const { printedUrl, qrUrl, mark } = phone.simulator.addNote({ provider: 'xml' });
  await phone.core.notes.updateNote(account, { url: qrUrl }, () => ({}));
  await readNote(phone.core, account, { url: printedUrl });
  const { note } = await readNote(phone.core, account, { url: qrUrl });

  expect(new Set(note.scannedUrls)).toEqual(new Set([printedUrl, qrUrl]));
  expect(await listMarks()).toEqual([mark]);
  expect(listNoteKeys()).toHaveLength(1);
});

test('a slow rebuild of the index drops no note that was added meanwhile', async () => {
  await addNote('1');
  phone.storage.values.set(`account/${account.id}/index`, '{');
  await phone.launchApp();
  const keys = await phone.storage.getAllKeys();
  jest
    .spyOn(phone.storage, 'getAllKeys')
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 100, keys)));

  const slowRebuild = phone.core.notes.readIndex(account);
  await jest.advanceTimersByTimeAsync(1);
  await addNote('2');
  await jest.advanceTimersByTimeAsync(100);
  await slowRebuild;

  expect(await listMarks()).toEqual(['2', '1']);
});

test('a note record without an identifier does not stop a rebuild of the index', async () => {
  await addNote('1');
  phone.storage.values.set(`account/${account.id}/index`, '{');
  phone.storage.values.set(`account/${account.id}/note/2`, '{"scannedUrls":[],"scannedAt":0}');
  await phone.launchApp();
  expect(await listMarks()).toEqual(['1']);
});
