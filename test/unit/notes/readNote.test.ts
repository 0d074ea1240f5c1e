import { readNote } from '../../../src/services/notes/readNote';
import { createPhoneWithAccount } from '../storage/testPhone';

async function createReader(companyName) {
  const { core, account, simulator } = await createPhoneWithAccount(companyName);
  const note = simulator.addNote();
  return {
    account,
    simulator,
    note,
    rereadNote: () => readNote(core, account, { url: note.qrUrl }),
  };
}

beforeEach(() => jest.useFakeTimers());

test('a note stays marked as once hidden after the haulier has taken it', async () => {
  const { account, simulator, note, rereadNote } = await createReader('haulier');
  await rereadNote();
  simulator.registerTransfer(note, account);
  expect((await rereadNote()).note.wasHidden).toBe(true);
});

test("a transient 401 does not mark the issuer's note as once hidden", async () => {
  const { simulator, rereadNote } = await createReader('issuer');
  simulator.addFault({ kind: 'httpError', status: 401 }, { call: 'status', count: 1 });
  await rereadNote();
  expect((await rereadNote()).note.wasHidden).toBe(false);
});

test('a slow response does not replace that of a later request', async () => {
  const { account, simulator, note, rereadNote } = await createReader('issuer');
  simulator.settings.latencyMs = 10_000;
  const slowRead = rereadNote();
  await jest.advanceTimersByTimeAsync(6000);
  simulator.settings.latencyMs = 0;
  simulator.registerTransfer(note, account);
  await rereadNote();
  await jest.advanceTimersByTimeAsync(4000);

  expect((await slowRead).note.state.status).toBe('inTransit');
});
