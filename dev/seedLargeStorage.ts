import { summarizeNote } from '../src/domain/noteSummary';
import type { StoredNote } from '../src/domain/storedNote';
import { createAppCore } from '../src/services/AppCore';
import type { AppServices } from '../src/services/AppServices';
import { records } from '../src/services/storage/records';
import type { FakePlatform } from './platform/createFakePlatform';
import { FakePlatformClient } from './platform/FakePlatformClient';
import { generateNotes } from './platform/samples/generateNotes';
import type { SimulatedNote } from './platform/simulator/model';
import { seedAccount } from './seedAccount';

const SCAN_INTERVAL_MS = 20 * 60_000;

export interface StorageSize {
  seed: number;
  accountCount: number;
  noteCount: number;
}

/** Reads a note through the production client. A new client has a new limit on document calls. */
async function readStoredNote(
  { simulator, companies }: FakePlatform,
  { mark, qrUrl }: SimulatedNote,
  scannedAt: number,
): Promise<StoredNote> {
  const client = new FakePlatformClient(simulator);
  simulator.resetDocumentLimits();
  const state = await client.getNote(companies.issuer, { qrUrl });
  const content = await client.getNoteContent(companies.issuer, mark, 'outgoing');
  return { mark, qrUrl, scannedUrls: [qrUrl], scannedAt, fetchedAt: scannedAt, state, content };
}

/**
 * Adds accounts up to `accountCount`, and gives each the same `noteCount` generated notes. The most
 * recent has 3 lines and one event, and the second 1,000 lines and 100 events.
 */
export async function seedLargeStorage(
  services: AppServices,
  fakePlatform: FakePlatform,
  { seed, accountCount, noteCount }: StorageSize,
): Promise<void> {
  const { simulator, companies } = fakePlatform;
  const core = createAppCore(services);
  const accounts = (await core.store.read(records.accounts)) ?? [];
  const activeId = accounts.find(account => account.isActive)?.id ?? '';
  for (let index = accounts.length; index < accountCount; index++) {
    await seedAccount(core, {
      ...companies.issuer,
      name: `Branch ${index}`,
      apiUser: `branch-${index}`,
    });
  }
  await core.accounts.activateAccount(activeId);

  const generatedNotes = [
    ...generateNotes(simulator, { seed, count: 1, lineCount: 3, eventCount: 1 }),
    ...generateNotes(simulator, { seed, count: 1, lineCount: 1000, eventCount: 100 }),
    ...generateNotes(simulator, { seed, count: noteCount - 2, eventCount: 2 }),
  ];
  const notes: StoredNote[] = [];
  for (const [index, note] of generatedNotes.entries()) {
    notes.push(await readStoredNote(fakePlatform, note, Date.now() - index * SCAN_INTERVAL_MS));
  }
  for (const { id, vat } of (await core.store.read(records.accounts)) ?? []) {
    const index = notes.map(note => summarizeNote(note, vat));
    core.store.put(records.getNoteIndexRecord(id), index);
    notes.forEach(note => core.store.put(records.getNoteRecord(id, note.mark ?? ''), note));
  }
  simulator.resetDocumentLimits();
  core.queryClient.clear();
}
