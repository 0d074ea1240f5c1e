import type { Declaration } from '../../domain/declaration';
import { getUrlKey } from '../../domain/links/urlKey';
import { getNoteIds, type StoredNote } from '../../domain/storedNote';
import { records, type StoredRecord } from './records';
import type { RecordStore } from './RecordStore';

/** Joins the records of a note's identifiers, oldest first. The first copy of a declaration wins. */
export function joinDeclarations(lists: Declaration[][]): Declaration[] {
  return lists
    .flat()
    .filter((declaration, index, all) => all.findIndex(({ id }) => id === declaration.id) === index)
    .sort((first, second) => first.sentAt - second.sentAt);
}

/** Prefers `qrUrl` to a scanned link, because a provider's link leads to it but not the reverse. */
function getWrittenRecord(accountId: string, note: StoredNote): StoredRecord<Declaration[]> {
  const noteId = !note.mark && note.qrUrl ? getUrlKey(note.qrUrl) : getNoteIds(note)[0];
  return records.getDeclarationsRecord(accountId, noteId);
}

/**
 * A note's declarations are stored under its MARK, or under its URL while AADE hides the MARK. A
 * read therefore joins the records of all its identifiers. Write inside `runExclusive`.
 */
export class DeclarationStore {
  /** The declarations whose request this process has sent and not yet settled. */
  readonly inFlightIds = new Set<string>();

  constructor(private readonly store: RecordStore) {}

  async readDeclarations(accountId: string, note: StoredNote): Promise<Declaration[]> {
    return joinDeclarations(
      await Promise.all(
        getNoteIds(note).map(noteId =>
          this.store.read(records.getDeclarationsRecord(accountId, noteId)),
        ),
      ),
    );
  }

  /** Resolves once `declarations` are on disk. */
  commitDeclarations(
    accountId: string,
    note: StoredNote,
    declarations: Declaration[],
  ): Promise<void> {
    return this.store.commit(getWrittenRecord(accountId, note), declarations);
  }

  /** If this write is lost, the stored declaration stays `sending`, and a later read settles it. */
  putDeclarations(accountId: string, note: StoredNote, declarations: Declaration[]): void {
    this.store.put(getWrittenRecord(accountId, note), declarations);
  }
}
