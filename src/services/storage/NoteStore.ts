import type { Account } from '../../domain/account';
import { isClosedStatus } from '../../domain/note';
import { summarizeNote, type NoteSummary } from '../../domain/noteSummary';
import {
  createStoredNote,
  getLocatorId,
  getNoteIds,
  mergeNotes,
  type NoteLocator,
  type StoredNote,
} from '../../domain/storedNote';
import { NOTE_NAME_PREFIX, records } from './records';
import type { RecordStore } from './RecordStore';

export const MAX_NOTE_COUNT = 1000;

export function findSummary(index: NoteSummary[], noteId: string): NoteSummary | undefined {
  return index.find(summary => summary.ids.includes(noteId));
}

/**
 * The oldest closed note. A haulier may never read its notes again after delivery, so without a
 * closed one it is the oldest note. A note with an unconfirmed declaration is never evicted.
 */
function findEvictedSummary(index: NoteSummary[]): NoteSummary | undefined {
  const candidates = index.filter(summary => !summary.isUnconfirmed).reverse();
  return candidates.find(summary => isClosedStatus(summary.status)) ?? candidates[0];
}

function sortNewestFirst(index: NoteSummary[]): NoteSummary[] {
  return index.sort((first, second) => second.scannedAt - first.scannedAt);
}

/** The scanned notes of each account: one record per note, and an index for lists and look-ups. */
export class NoteStore {
  constructor(private readonly store: RecordStore) {}

  /** Reads the index, and rebuilds it from the note records when it is corrupt. */
  async readIndex(account: Account): Promise<NoteSummary[]> {
    const storedIndex = await this.store.read(records.getNoteIndexRecord(account.id));
    if (storedIndex) {
      return storedIndex;
    }
    const noteIds = await this.store.listNames(account.id, NOTE_NAME_PREFIX);
    const notes = await Promise.all(
      noteIds.map(id => this.store.read(records.getNoteRecord(account.id, id))),
    );
    // Another caller can have rebuilt the index and added a note to it in the meantime.
    const currentIndex = await this.store.read(records.getNoteIndexRecord(account.id));
    if (currentIndex) {
      return currentIndex;
    }
    const index = sortNewestFirst(
      notes.flatMap(note => (note ? [summarizeNote(note, account.vat)] : [])),
    );
    this.store.put(records.getNoteIndexRecord(account.id), index);
    return index;
  }

  /** Returns an empty, unsaved note when the account has none for `locator`. */
  async readNote(account: Account, locator: NoteLocator): Promise<StoredNote> {
    const summary = findSummary(await this.readIndex(account), getLocatorId(locator));
    const note =
      summary && (await this.store.read(records.getNoteRecord(account.id, summary.ids[0])));
    const emptyNote = createStoredNote(locator, summary?.scannedAt ?? Date.now());
    return note ? mergeNotes(note, emptyNote) : emptyNote;
  }

  /**
   * Merges the result of `getChanges` into the note and returns the saved note. When the changes
   * reveal that another record is the same note, the two become one.
   */
  updateNote(
    account: Account,
    locator: NoteLocator,
    getChanges: (note: StoredNote) => Partial<StoredNote>,
  ): Promise<StoredNote> {
    return this.store.runExclusive(async () => {
      const index = await this.readIndex(account);
      let note = await this.readNote(account, locator);
      const ids = getNoteIds(mergeNotes(note, getChanges(note)));
      const sameNotes = index.filter(summary => summary.ids.some(id => ids.includes(id)));
      for (const summary of sameNotes) {
        const sameNote = await this.store.read(records.getNoteRecord(account.id, summary.ids[0]));
        note = sameNote ? mergeNotes(sameNote, note) : note;
      }
      note = mergeNotes(note, getChanges(note));
      this.saveNote(account, note, index, sameNotes);
      return note;
    });
  }

  /** Declarations stay, so that a note scanned again cannot be declared twice. */
  removeNote(account: Account, locator: NoteLocator): Promise<void> {
    return this.store.runExclusive(async () => {
      const index = await this.readIndex(account);
      const removed = findSummary(index, getLocatorId(locator));
      if (removed) {
        this.store.put(
          records.getNoteIndexRecord(account.id),
          index.filter(summary => summary !== removed),
        );
        this.store.remove(records.getNoteRecord(account.id, removed.ids[0]));
      }
    });
  }

  private saveNote(
    account: Account,
    note: StoredNote,
    index: NoteSummary[],
    replaced: NoteSummary[],
  ): void {
    const summary = summarizeNote(note, account.vat);
    const [noteId] = summary.ids;
    this.store.put(records.getNoteRecord(account.id, noteId), note);
    if (JSON.stringify(replaced) === JSON.stringify([summary])) {
      return;
    }
    const others = index.filter(other => !replaced.includes(other));
    const evicted = others.length >= MAX_NOTE_COUNT ? findEvictedSummary(others) : undefined;
    this.store.put(
      records.getNoteIndexRecord(account.id),
      sortNewestFirst([summary, ...others.filter(other => other !== evicted)]),
    );
    for (const { ids } of evicted ? [...replaced, evicted] : replaced) {
      if (ids[0] !== noteId) {
        this.store.remove(records.getNoteRecord(account.id, ids[0]));
      }
    }
  }
}
