import { addNotes } from '../support/batchActions';
import { openNoteList } from '../support/noteListActions';
import { advanceTime, createPhone } from '../support/renderApp';
import { scanCode, tap } from '../support/userActions';

const NOTE_COUNT = 30;
const DOCUMENT_CALL_LIMIT = 8;
const PAUSE_MS = 2000;

async function createClerkPhone() {
  const phone = await createPhone(['recipient']);
  const notes = addNotes(phone, NOTE_COUNT);
  for (const note of notes) {
    phone.simulator.registerTransfer(note, phone.companies.haulier);
    phone.simulator.confirmOutcome(note, phone.companies.haulier);
  }
  return { phone, notes };
}

async function confirmEachInTwoTaps(phone, notes) {
  const startedAt = Date.now();
  for (const note of notes) {
    await scanCode(phone, note.printedUrl);
    await tap('Confirm receipt');
    await tap('Confirm receipt');
    expect(note.status).toBe('Completed');
    await tap('Scan next');
    await advanceTime(PAUSE_MS);
  }
  expect(Date.now() - startedAt).toBeLessThan(5 * 60_000);
}

test('a clerk confirms 30 notes in five minutes within the limit on document calls', async () => {
  const { phone, notes } = await createClerkPhone();
  await phone.launchApp();

  await confirmEachInTwoTaps(phone, notes);

  expect(phone.simulator.getRequests('documents').length).toBeLessThanOrEqual(DOCUMENT_CALL_LIMIT);
});

test('a clerk who has opened Incoming confirms 30 notes with no further document call', async () => {
  const { phone, notes } = await createClerkPhone();
  await openNoteList(phone, 'Incoming');
  await tap('Back');

  await confirmEachInTwoTaps(phone, notes);

  expect(phone.simulator.getRequests('documents')).toHaveLength(1);
});
