import { screen } from '@testing-library/react-native';
import { PARTIES } from '../../dev/platform/samples/companies';
import { formatTime } from '../../src/i18n/formatters';
import { addNotes } from '../support/batchActions';
import {
  getListedNumbers,
  getListRow,
  getNumbers,
  openNoteList,
  storeNotes,
} from '../support/noteListActions';
import { pasteText } from '../support/pasteActions';
import { advanceTime, createPhone } from '../support/renderApp';
import { fillField, tap } from '../support/userActions';

function getDocumentCallCount({ simulator }) {
  return simulator.getRequests('documents').length;
}

describe('the contents', () => {
  test('Incoming and Outgoing each list their own side, newest first', async () => {
    const phone = await createPhone(['issuer']);
    const outgoingNotes = addNotes(phone, 2);
    const incomingNotes = addNotes(phone, 1, {
      issuer: PARTIES.dairy,
      recipient: phone.companies.issuer,
    });

    await openNoteList(phone, 'Incoming');
    expect(getListedNumbers()).toEqual(getNumbers(incomingNotes));

    await tap('Outgoing', 'tab');
    expect(getListedNumbers()).toEqual(getNumbers(outgoingNotes).reverse());
  });

  test('type 1.1 with isDeliveryNote and type 9.3 are listed, and ordinary invoices are not', async () => {
    const phone = await createPhone(['recipient']);
    const flaggedNote = phone.simulator.addNote({ invoiceType: '1.1', isDeliveryNote: true });
    phone.simulator.addNote({ invoiceType: '1.1', isDeliveryNote: false });
    const plainNote = phone.simulator.addNote({ invoiceType: '9.3' });

    await openNoteList(phone, 'Incoming');

    expect(getListedNumbers()).toEqual(getNumbers([plainNote, flaggedNote]));
  });

  test('an empty day offers the last 7 days, which end at their limit', async () => {
    const phone = await createPhone(['recipient']);
    phone.simulator.addNote({ issueDate: '2027-01-04' });
    const note = phone.simulator.addNote({ issueDate: '2027-01-05' });
    await openNoteList(phone, 'Incoming');
    expect(screen.getByText('No incoming notes')).toBeOnTheScreen();

    await tap('Show the last 7 days');

    expect(getListedNumbers()).toEqual([note.serialNumber]);
  });

  test('search narrows the list', async () => {
    const phone = await createPhone(['issuer']);
    phone.simulator.addNote();
    const note = phone.simulator.addNote({ recipient: PARTIES.hotel });
    await openNoteList(phone, 'Outgoing');

    await fillField('Search notes', 'thalassa');

    expect(getListedNumbers()).toEqual([note.serialNumber]);
  });

  test('a receipt confirmed from a row needs no further document call, and shows in the list', async () => {
    const phone = await createPhone(['recipient']);
    const note = phone.simulator.addNote();
    phone.simulator.registerTransfer(note, phone.companies.haulier);
    await openNoteList(phone, 'Incoming');

    await tap(/^Kritiki Gi Foods/);
    await tap('Confirm receipt');
    await tap('Confirm receipt');
    await tap('Back');

    expect(getListRow(note)).toHaveAccessibleName(/, Received, /);
    expect(getDocumentCallCount(phone)).toBe(1);
  });
});

describe('paging', () => {
  async function openTwoPages(prepareNotes = () => {}) {
    const phone = await createPhone(['recipient']);
    phone.simulator.settings.documentPageSize = 2;
    const notes = addNotes(phone, 3);
    prepareNotes(phone, notes);
    await openNoteList(phone, 'Incoming');
    return { phone, notes };
  }

  test('fetches the next page only on a tap', async () => {
    const { phone, notes } = await openTwoPages();
    expect(screen.getByRole('tab', { name: 'Incoming, 2+' })).toBeOnTheScreen();
    expect(getDocumentCallCount(phone)).toBe(1);

    await tap('Load more notes');

    expect(getListedNumbers()).toEqual(getNumbers(notes).reverse());
    expect(screen.queryByText('Load more notes')).not.toBeOnTheScreen();
  });

  test('goes on past a page of ordinary invoices', async () => {
    const { notes } = await openTwoPages((_phone, [first, second]) => {
      first.isDeliveryNote = false;
      second.isDeliveryNote = false;
    });
    expect(screen.queryByText('No incoming notes')).not.toBeOnTheScreen();

    await tap('Load more notes');

    expect(getListedNumbers()).toEqual([notes[2].serialNumber]);
  });

  test('applies a cancellation that arrives on a later page than its note', async () => {
    const { notes } = await openTwoPages(({ simulator }, [first]) => {
      simulator.cancelNote(first);
      simulator.addFault({ kind: 'httpError', status: 503 }, { call: 'status' });
    });

    await tap('Load more notes');

    expect(getListRow(notes[0])).toHaveAccessibleName(/Cancelled. Do not load$/);
  });

  test('keeps the statuses that it has read', async () => {
    const { phone } = await openTwoPages();

    await tap('Load more notes');

    expect(phone.simulator.getRequests('status')).toHaveLength(3);
  });

  test('starts again from the first page on a refresh, with one call', async () => {
    const { phone } = await openTwoPages();
    await tap('Load more notes');

    await tap('Refresh');

    expect(getDocumentCallCount(phone)).toBe(3);
    expect(screen.getByRole('tab', { name: 'Incoming, 2+' })).toBeOnTheScreen();
  });

  test('keeps every loaded page when a refresh fails', async () => {
    const { phone } = await openTwoPages();
    await tap('Load more notes');
    phone.simulator.addFault({ kind: 'offline' });

    await tap('Refresh');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getListedNumbers()).toHaveLength(3);
  });
});

describe('the document calls', () => {
  test('are made when a list is first opened, and not when it is opened again', async () => {
    const phone = await createPhone(['recipient']);
    phone.simulator.addNote();
    await openNoteList(phone, 'Incoming');

    await tap('Back');
    await tap('See all');
    await tap(/^Incoming/, 'tab');
    await advanceTime(10 * 60_000);

    expect(getListedNumbers()).toHaveLength(1);
    expect(getDocumentCallCount(phone)).toBe(1);
  });

  test('wait out a 429, and the list says until when', async () => {
    const phone = await createPhone(['recipient']);
    phone.simulator.addNote();
    phone.simulator.exhaustDocumentLimit(phone.companies.recipient);
    await openNoteList(phone, 'Incoming');
    expect(screen.getByText(/Too many requests to AADE. Try again at \d\d:\d\d/)).toBeOnTheScreen();

    await tap('Refresh');
    expect(getDocumentCallCount(phone)).toBe(1);

    await advanceTime(300_000);
    await tap('Refresh');
    expect(getListedNumbers()).toHaveLength(1);
  });

  test('are counted together with those of the note cards', async () => {
    const phone = await createPhone(['issuer']);
    const notes = addNotes(phone, 8);
    await phone.launchApp();
    for (const note of notes) {
      await pasteText(phone, note.printedUrl);
      await tap('Back');
    }

    await tap('See all');
    await tap('Outgoing', 'tab');

    expect(screen.getByText(/Too many requests to AADE/)).toBeOnTheScreen();
    expect(getDocumentCallCount(phone)).toBe(8);
  });

  test('stop at 8 in five minutes, and the list says when the next refresh is possible', async () => {
    const phone = await createPhone(['recipient']);
    phone.simulator.addNote();
    const nextRefreshTime = formatTime('2027-01-11T07:06:00Z');
    await openNoteList(phone, 'Incoming');

    for (let refreshCount = 0; refreshCount < 9; refreshCount++) {
      await tap('Refresh');
    }

    expect(getDocumentCallCount(phone)).toBe(8);
    expect(
      screen.getByText(new RegExp(`next refresh possible at ${nextRefreshTime}`)),
    ).toBeOnTheScreen();
    expect(getListedNumbers()).toHaveLength(1);
  });
});

describe('the statuses', () => {
  test('are read four at a time, and no row reads as issued meanwhile', async () => {
    const phone = await createPhone(['recipient']);
    const notes = addNotes(phone, 6);
    notes.forEach(note => phone.simulator.registerTransfer(note, phone.companies.haulier));
    phone.simulator.settings.latencyMs = 2000;
    await openNoteList(phone, 'Incoming');

    await advanceTime(2000);
    expect(phone.simulator.getRequests('status')).toHaveLength(4);
    expect(screen.getAllByLabelText(/Reading status$/)).toHaveLength(6);
    expect(screen.queryByText('Issued')).not.toBeOnTheScreen();

    await advanceTime(4000);
    expect(screen.getAllByText('In transit')).toHaveLength(6);
  });

  test('are read only for the mounted rows of a long list', async () => {
    const phone = await createPhone(['recipient']);
    addNotes(phone, 60);

    await openNoteList(phone, 'Incoming');

    expect(phone.simulator.getRequests('status')).toHaveLength(getListedNumbers().length);
    expect(getListedNumbers().length).toBeLessThan(20);
  });

  test('that cannot be read are shown as not read, never as issued', async () => {
    const phone = await createPhone(['recipient']);
    const note = phone.simulator.addNote();
    phone.simulator.addFault({ kind: 'httpError', status: 503 }, { call: 'status' });

    await openNoteList(phone, 'Incoming');

    expect(getListRow(note)).toHaveAccessibleName(/Not read yet, Open it to read its status$/);
  });

  test('that AADE sends with the list are not read again', async () => {
    const phone = await createPhone(['recipient']);
    phone.simulator.settings.documentsIncludeStatus = true;
    const note = phone.simulator.addNote();
    phone.simulator.registerTransfer(note, phone.companies.haulier);

    await openNoteList(phone, 'Incoming');

    expect(getListRow(note)).toHaveAccessibleName(/In transit/);
    expect(phone.simulator.getRequests('status')).toEqual([]);
  });

  test('are not replaced by an older saved copy when a row is opened offline', async () => {
    const phone = await createPhone(['issuer']);
    const note = phone.simulator.addNote();
    await storeNotes(phone, [note]);
    phone.simulator.registerTransfer(note, phone.companies.haulier);
    await openNoteList(phone, 'Outgoing');
    phone.simulator.addFault({ kind: 'offline' });

    await tap(/^Marina Market/);
    await tap('Back');

    expect(getListRow(note)).toHaveAccessibleName(/In transit/);
  });

  test('are read again on a refresh', async () => {
    const phone = await createPhone(['issuer']);
    const note = phone.simulator.addNote();
    await openNoteList(phone, 'Outgoing');
    phone.simulator.registerTransfer(note, phone.companies.haulier);

    await tap('Refresh');

    expect(getListRow(note)).toHaveAccessibleName(/In transit/);
  });
});
