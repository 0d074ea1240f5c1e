import { screen } from '@testing-library/react-native';
import { DECLARE_LOCK_MS } from '../../src/components/DeclareButton';
import { READ_LOCK_MS } from '../../src/domain/ScanFrameFilter';
import {
  addNotes,
  createDriverPhone,
  getBatchRow,
  getEventCounts,
  getPostedMarks,
  openGroup,
} from '../support/batchActions';
import { advanceTime, createPhone } from '../support/renderApp';
import { fillField, scanCode, tap } from '../support/userActions';

function addStartedNotes(phone, count, carrier = phone.companies.issuer) {
  const notes = addNotes(phone, count);
  notes.forEach(note => phone.simulator.registerTransfer(note, carrier));
  return notes;
}

test('check 8: a group of four starts three notes and shows the delivered one as not eligible', async () => {
  const phone = await createDriverPhone();
  const issuedNotes = addNotes(phone, 3);
  const [deliveredNote] = addStartedNotes(phone, 1);
  phone.simulator.confirmOutcome(deliveredNote, phone.companies.issuer);
  await openGroup(phone, [...issuedNotes, deliveredNote]);
  expect(screen.getByText('3 of 3 selected')).toBeOnTheScreen();
  expect(getBatchRow(deliveredNote)).toHaveTextContent(/Not eligible: already delivered/);

  await tap('Start 3 notes');

  expect(screen.getByText('3 of 3 started')).toBeOnTheScreen();
  for (const note of issuedNotes) {
    expect(getBatchRow(note)).toHaveAccessibleName(/Transport started.*In transit/);
  }
  expect(getBatchRow(deliveredNote)).toHaveTextContent(/Not eligible: already delivered/);
  expect(getPostedMarks(phone)).toEqual(issuedNotes.map(note => note.mark));
});

describe('the rows', () => {
  test('fill in four at a time, and nothing can be sent until all are read', async () => {
    const phone = await createDriverPhone();
    phone.simulator.settings.latencyMs = 2000;
    await openGroup(phone, addNotes(phone, 6));

    await advanceTime(2000);
    expect(screen.getByText('Reading 0 of 6')).toBeOnTheScreen();
    expect(phone.simulator.getRequests('status')).toHaveLength(4);

    await advanceTime(2000);
    expect(screen.getByText('Reading 4 of 6')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start 4 notes' })).toBeDisabled();

    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Start 6 notes' })).toBeEnabled();
  });

  test('wait for the end of a rate limit before more statuses are read', async () => {
    const phone = await createDriverPhone();
    const fault = { kind: 'httpError', status: 429, retryAfterSeconds: 30 };
    phone.simulator.addFault(fault, { call: 'status', count: 4 });
    await openGroup(phone, addNotes(phone, 10));

    await advanceTime(25_000);
    expect(phone.simulator.getRequests('status')).toHaveLength(4);

    await advanceTime(10_000);
    expect(screen.getByText('10 of 10 selected')).toBeOnTheScreen();
  });

  test('say why a note cannot be started', async () => {
    const phone = await createDriverPhone();
    const [startedNote] = addStartedNotes(phone, 1);
    const [issuedNote, cancelledNote] = addNotes(phone, 2);
    phone.simulator.cancelNote(cancelledNote);

    await openGroup(phone, [issuedNote, startedNote, cancelledNote]);

    expect(getBatchRow(startedNote)).toHaveTextContent(/Not eligible: already started/);
    expect(getBatchRow(cancelledNote)).toHaveAccessibleName(
      /not possible in this status.*Cancelled/,
    );
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('say why a note cannot be delivered', async () => {
    const phone = await createDriverPhone();
    const [issuedNote] = addNotes(phone, 1);
    const [haulierNote] = addStartedNotes(phone, 1, phone.companies.haulier);
    await openGroup(phone, [issuedNote, haulierNote]);

    await tap('Deliver in full', 'tab');

    expect(getBatchRow(issuedNote)).toHaveTextContent(/Not eligible: not started/);
    expect(getBatchRow(haulierNote)).toHaveTextContent(/you are not its carrier/);
    expect(screen.getByRole('button', { name: 'Select notes to deliver' })).toBeDisabled();
  });

  test('leave out a note whose status could not be read, until a retry reads it', async () => {
    const phone = await createDriverPhone();
    const notes = addNotes(phone, 2);
    const removeFault = phone.simulator.addFault({ kind: 'offline' }, { note: notes[1] });
    await openGroup(phone, notes);
    expect(screen.getByText('Not eligible: its status could not be read')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start 1 note' })).toBeOnTheScreen();

    removeFault();
    await advanceTime(12_000);

    expect(screen.getByRole('button', { name: 'Start 2 notes' })).toBeOnTheScreen();
  });

  test('follow a change at AADE after Refresh', async () => {
    const phone = await createDriverPhone();
    const notes = addNotes(phone, 2);
    await openGroup(phone, notes);
    phone.simulator.cancelNote(notes[0]);

    await tap('Refresh');

    expect(getBatchRow(notes[0])).toHaveTextContent(/Cancelled/);
    expect(screen.getByRole('button', { name: 'Start 1 note' })).toBeEnabled();
  });

  test('show a note that the group lists twice once', async () => {
    const phone = await createDriverPhone();
    const [note] = addNotes(phone, 1);

    await openGroup(phone, [note, note]);

    expect(screen.getByText('Group of 1 note')).toBeOnTheScreen();
  });

  test('name notes that AADE hides from a haulier by position, and start them', async () => {
    const phone = await createDriverPhone('haulier');
    const notes = addNotes(phone, 2);
    await openGroup(phone, notes);
    expect(screen.getByLabelText('Note 2, Status hidden until you take the goods')).toBeChecked();

    await tap('Start 2 notes');

    expect(screen.getByText('2 of 2 started')).toBeOnTheScreen();
    expect(getBatchRow(notes[1])).toHaveTextContent(/Transport started/);
    expect(getEventCounts(notes)).toEqual([1, 1]);
  });
});

describe('the selection', () => {
  test('leaves out an unticked note', async () => {
    const phone = await createDriverPhone();
    const notes = addNotes(phone, 3);
    await openGroup(phone, notes);

    await tap(new RegExp(notes[1].mark), 'checkbox');
    await tap('Start 2 notes');

    expect(getEventCounts(notes)).toEqual([1, 0, 1]);
    expect(getBatchRow(notes[1])).toHaveTextContent(/Not selected/);
  });

  test('is emptied by Clear, which disables the button', async () => {
    const phone = await createDriverPhone();
    await openGroup(phone, addNotes(phone, 2));

    await tap('Clear');

    expect(screen.getByRole('button', { name: 'Select notes to start' })).toBeDisabled();
  });

  test('starts empty for a delivery, and Select all delivers every note in full', async () => {
    const phone = await createDriverPhone();
    const notes = addStartedNotes(phone, 2);
    await openGroup(phone, notes);
    expect(screen.getByText('0 of 2 selected')).toBeOnTheScreen();

    await tap('Select all');
    await tap('Deliver 2 notes');

    expect(screen.getByText('2 of 2 delivered')).toBeOnTheScreen();
    expect(notes.map(note => note.events[1].delivery.outcome)).toEqual(['FULL', 'FULL']);
  });
});

test('the preset action stays when a late status makes the other one possible', async () => {
  const phone = await createDriverPhone();
  const [issuedNote] = addNotes(phone, 1);
  phone.simulator.addFault({ kind: 'offline' }, { note: issuedNote, count: 1 });
  await openGroup(phone, [issuedNote, ...addStartedNotes(phone, 1)]);
  expect(screen.getByRole('tab', { name: 'Deliver in full' })).toBeSelected();

  await advanceTime(12_000);

  expect(getBatchRow(issuedNote)).toHaveTextContent(/Issued/);
  expect(screen.getByRole('tab', { name: 'Deliver in full' })).toBeSelected();
});

describe('the vehicle form', () => {
  test('sends nothing without a plate', async () => {
    const phone = await createPhone(['issuer']);
    await openGroup(phone, addNotes(phone, 2));

    await tap('Start 2 notes');

    expect(screen.getByText('Enter the vehicle plate.')).toBeOnTheScreen();
    expect(getPostedMarks(phone)).toEqual([]);
  });

  test('sends one vehicle and no packages with every note', async () => {
    const phone = await createDriverPhone();
    const notes = addNotes(phone, 2, { packages: [{ type: 1, quantity: 2 }] });
    await openGroup(phone, notes);

    await tap('Change');
    await fillField('Vehicle plate', 'χνε-7710');
    await tap('Start 2 notes');

    for (const note of notes) {
      expect(note.events[0].transport).toMatchObject({
        vehicleNumber: 'XNE7710',
        carrierVat: phone.companies.issuer.vat,
        packages: [],
      });
    }
  });
});

describe('a group that cannot be declared', () => {
  test('says that it has expired', async () => {
    const phone = await createDriverPhone();

    await openGroup(phone, addNotes(phone, 2), { isExpired: true });

    expect(screen.getByText('This group code has expired')).toBeOnTheScreen();
  });

  test('says that it is empty', async () => {
    const phone = await createDriverPhone();

    await openGroup(phone, []);

    expect(screen.getByText('This group is empty')).toBeOnTheScreen();
  });

  test('says that it has more than 50 notes, and reads none', async () => {
    const phone = await createDriverPhone();

    await openGroup(phone, addNotes(phone, 51));

    expect(screen.getByText('This group has more than 50 notes')).toBeOnTheScreen();
    expect(phone.simulator.getRequests('status')).toEqual([]);
  });

  test('says that there is no connection, and opens on a retry', async () => {
    const phone = await createDriverPhone();
    phone.simulator.addFault({ kind: 'offline' }, { call: 'group', count: 1 });
    await openGroup(phone, addNotes(phone, 2));
    expect(screen.getByText('The group could not be opened')).toBeOnTheScreen();

    await tap('Try again');

    expect(screen.getByText('Group of 2 notes')).toBeOnTheScreen();
  });
});

test('a run does not count a hidden note that AADE recorded as a transfer as started', async () => {
  const phone = await createDriverPhone('haulier');
  await openGroup(phone, [...addNotes(phone, 1), ...addStartedNotes(phone, 1)]);

  await tap('Start 2 notes');

  expect(screen.getByText('2 of 2 declared')).toBeOnTheScreen();
});

test('a new batch asks before it replaces a run with a failed note', async () => {
  const phone = await createDriverPhone();
  phone.simulator.addFault({ kind: 'httpError', status: 503 }, { call: 'declaration', count: 1 });
  await openGroup(phone, addNotes(phone, 1));
  await tap('Start 1 note');
  await tap('Back');
  await advanceTime(READ_LOCK_MS);
  const nextNotes = addNotes(phone, 2);
  await scanCode(phone, phone.simulator.addGroup(nextNotes).qrUrl);
  await advanceTime(DECLARE_LOCK_MS);

  await tap('Start 2 notes');

  expect(screen.getByText('Close the previous batch?')).toBeOnTheScreen();
  expect(getEventCounts(nextNotes)).toEqual([0, 0]);
});
