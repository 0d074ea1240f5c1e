import type { Account } from '../../domain/account';
import { findOpenDeclaration } from '../../domain/declaration';
import { reconcileDeclarations } from '../../domain/reconcileDeclarations';
import type { NoteLocator, StoredNote } from '../../domain/storedNote';
import type { AppCore } from '../AppCore';

/** Settles the note's declarations against its stored history, and returns the note. */
export async function reconcileNote(
  core: AppCore,
  account: Account,
  locator: NoteLocator,
): Promise<StoredNote> {
  const { note, isUnconfirmed } = await core.store.runExclusive(async () => {
    const storedNote = await core.notes.readNote(account, locator);
    const stored = await core.declarations.readDeclarations(account.id, storedNote);
    if (stored.some(({ id }) => core.declarations.inFlightIds.has(id))) {
      return { note: storedNote, isUnconfirmed: true };
    }
    const reconciled = reconcileDeclarations(
      stored,
      storedNote.state?.movements ?? [],
      account.vat,
      Date.now(),
    );
    if (reconciled.some((declaration, index) => declaration !== stored[index])) {
      core.declarations.putDeclarations(account.id, storedNote, reconciled);
    }
    const open = findOpenDeclaration(reconciled, storedNote, Date.now());
    return { note: storedNote, isUnconfirmed: open?.state === 'unconfirmed' };
  });
  return isUnconfirmed === (note.isUnconfirmed ?? false)
    ? note
    : core.notes.updateNote(account, locator, () => ({ isUnconfirmed }));
}
