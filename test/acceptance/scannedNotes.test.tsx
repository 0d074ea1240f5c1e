import { screen } from '@testing-library/react-native';
import { PARTIES } from '../../dev/platform/samples/companies';
import { summarizeNote } from '../../src/domain/noteSummary';
import { records } from '../../src/services/storage/records';
import { addNotes } from '../support/batchActions';
import {
  getListedNumbers,
  getListRow,
  getNumbers,
  openNoteList,
  storeNotes,
} from '../support/noteListActions';
import { createPhone } from '../support/renderApp';
import { fillField, scanCode, tap } from '../support/userActions';

/** Oldest scan first: one for the issuer to deliver, one with a haulier, and a cancelled one. */
async function createPhoneWithNotes() {
  const phone = await createPhone(['issuer']);
  const { simulator, companies } = phone;
  const ownNote = simulator.addNote({ recipient: PARTIES.dairy });
  simulator.registerTransfer(ownNote, companies.issuer, { vehicleNumber: 'HKP4821' });
  const haulierNote = simulator.addNote({ recipient: PARTIES.hotel });
  simulator.registerTransfer(haulierNote, companies.haulier, { vehicleNumber: 'XNE7710' });
  const cancelledNote = simulator.addNote();
  simulator.cancelNote(cancelledNote);
  await storeNotes(phone, [ownNote, haulierNote, cancelledNote]);
  simulator.clearRequests();
  return { phone, ownNote, haulierNote, cancelledNote };
}

describe('Scanned', () => {
  test('lists the notes that wait for the company first, then the latest scans', async () => {
    const { phone, ownNote, haulierNote, cancelledNote } = await createPhoneWithNotes();

    await openNoteList(phone);

    expect(getListedNumbers()).toEqual(getNumbers([ownNote, cancelledNote, haulierNote]));
  });

  test('shows the other party, the age, the status and who acts next', async () => {
    const { phone, haulierNote } = await createPhoneWithNotes();

    await openNoteList(phone);

    expect(getListRow(haulierNote)).toHaveAccessibleName(
      /^Hotel Thalassa, .* · 2 min ago, In transit, Waiting for the carrier to deliver$/,
    );
  });

  test('makes no request', async () => {
    const { phone } = await createPhoneWithNotes();

    await openNoteList(phone);

    expect(phone.simulator.getRequests()).toEqual([]);
  });

  test('opens the saved copy of a note offline', async () => {
    const { phone, haulierNote } = await createPhoneWithNotes();
    phone.simulator.addFault({ kind: 'offline' });
    await openNoteList(phone);

    await tap(/^Hotel Thalassa/);

    expect(screen.getByText(haulierNote.mark)).toBeOnTheScreen();
    expect(screen.getByText(/Saved copy, as of/)).toBeOnTheScreen();
  });

  test('shows a declaration after going back from the card', async () => {
    const { phone, ownNote } = await createPhoneWithNotes();
    await openNoteList(phone);

    await tap(/^Γαλακτοκομικά/);
    await tap('Declare delivery');
    await tap('Declare full delivery');
    await tap('Back');

    expect(getListRow(ownNote)).toHaveAccessibleName(/Delivered, Waiting for the recipient/);
  });

  test('leads to Scan when it is empty', async () => {
    const phone = await createPhone(['issuer']);
    await openNoteList(phone);

    await tap('Scan a note');

    expect(phone.services.camera.isActive).toBe(true);
  });
});

describe('removing a note', () => {
  test('needs no confirmation when AADE holds all its details, and lasts', async () => {
    const { phone, ownNote, cancelledNote } = await createPhoneWithNotes();
    await openNoteList(phone);

    await tap(/^Options for Hotel Thalassa/);
    await tap(/^Remove from Scanned/);
    await phone.restartApp();
    await tap('See all');

    expect(getListedNumbers()).toEqual(getNumbers([ownNote, cancelledNote]));
  });

  test('asks first when it holds details kept only on the phone', async () => {
    const { phone, ownNote } = await createPhoneWithNotes();
    await phone.launchApp();
    await scanCode(phone, ownNote.printedUrl);
    await tap('Declare delivery');
    await tap('Failed', 'radio');
    await fillField('Reason', 'Premises closed');
    await tap('Declare failed delivery');
    await tap('Back');
    await tap('See all');

    await tap(/^Options for Γαλακτοκομικά/);
    await tap(/^Remove from Scanned/);
    expect(screen.getByText(/It holds details kept only on this phone/)).toBeOnTheScreen();

    await tap('Remove note');
    expect(getListedNumbers()).toHaveLength(2);
    expect(getListedNumbers()).not.toContain(ownNote.serialNumber);
  });
});

describe('search', () => {
  test.each([
    ['name, ignoring case and accents', () => 'ΨΗΛΟΡΕΙΤΗ γαλακτοκομικα'],
    ['MARK', note => note.mark],
    ['number', note => `δα-${note.serialNumber}`],
    ['VAT', note => `EL${note.recipient.vat}`],
    ['plate, typed in Greek', () => 'ηκρ-4821'],
  ])('finds a note by %s', async (_field, getQuery) => {
    const { phone, ownNote } = await createPhoneWithNotes();
    await openNoteList(phone);

    await fillField('Search notes', getQuery(ownNote));

    expect(getListedNumbers()).toEqual([ownNote.serialNumber]);
  });

  test('offers all notes when nothing matches', async () => {
    const { phone } = await createPhoneWithNotes();
    await openNoteList(phone);
    await fillField('Search notes', 'Piraeus Cement');
    expect(screen.getByText('No matching notes')).toBeOnTheScreen();

    await tap('Show all notes');

    expect(getListedNumbers()).toHaveLength(3);
  });

  test('"Open only" hides closed notes', async () => {
    const { phone, ownNote, haulierNote } = await createPhoneWithNotes();
    await openNoteList(phone);

    await tap('Open only', 'checkbox');

    expect(getListedNumbers()).toEqual(getNumbers([ownNote, haulierNote]));
  });
});

describe('with 1,000 stored notes', () => {
  async function openLongList() {
    const phone = await createPhone(['issuer']);
    const { core, accounts } = phone;
    const [account] = accounts;
    const [note] = addNotes(phone, 1);
    await storeNotes(phone, [note]);
    const template = await core.notes.readNote(account, { mark: note.mark });
    const summaries = Array.from({ length: 1000 }, (_item, index) => {
      const mark = String(Number(note.mark) + index);
      const content = { ...template.content, mark, number: `ΔΑ ${70_000 + index}` };
      return summarizeNote({ ...template, mark, content }, account.vat);
    });
    await core.store.commit(records.getNoteIndexRecord(account.id), summaries);
    await openNoteList(phone);
    return phone;
  }

  test('the list mounts only the first rows', async () => {
    await openLongList();

    expect(screen.getByRole('tab', { name: 'Scanned, 1000' })).toBeOnTheScreen();
    expect(getListedNumbers()[0]).toBe('70000');
    expect(getListedNumbers().length).toBeLessThan(20);
  });

  test('search follows every key without reading storage', async () => {
    const { services } = await openLongList();
    const { readCount } = services.storage;

    for (const [query, firstNumber] of [
      ['709', '70900'],
      ['7099', '70990'],
      ['70999', '70999'],
    ]) {
      await fillField('Search notes', `ΔΑ${query}`);
      expect(getListedNumbers()[0]).toBe(firstNumber);
    }

    expect(services.storage.readCount).toBe(readCount);
  });
});
