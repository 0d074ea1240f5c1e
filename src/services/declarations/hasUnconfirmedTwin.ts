import type { Account } from '../../domain/account';
import { getNoteIds, type StoredNote } from '../../domain/storedNote';
import type { AppCore } from '../AppCore';

function getHost(url: string | undefined): string | undefined {
  return url?.split('/')[2];
}

/**
 * A paper can print AADE's code and a provider's, and while AADE hides the note nothing shows that
 * they are one. So an unconfirmed start of a hidden note holds back hidden notes on other hosts.
 */
export async function hasUnconfirmedTwin(
  core: AppCore,
  account: Account,
  note: StoredNote,
  readStartedAt: number,
): Promise<boolean> {
  const [noteId] = getNoteIds(note);
  const index = await core.notes.readIndex(account);
  const candidates = index.filter(
    ({ isHidden, isUnconfirmed, ids }) => isHidden && isUnconfirmed && !ids.includes(noteId),
  );
  for (const { locator } of candidates) {
    const other = await core.notes.readNote(account, locator);
    const declarations = await core.declarations.readDeclarations(account.id, other);
    const isInCheckPeriod = declarations.some(
      ({ state, checkUntil }) => state !== 'refused' && readStartedAt < checkUntil,
    );
    if (isInCheckPeriod && getHost(other.qrUrl) !== getHost(note.qrUrl)) {
      return true;
    }
  }
  return false;
}
