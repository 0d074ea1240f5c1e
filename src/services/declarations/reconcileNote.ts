import type { Account } from '../../domain/account';
import { findOpenDeclaration } from '../../domain/openDeclaration';
import { reconcileDeclarations } from '../../domain/reconcileDeclarations';
import type { NoteLocator, StoredNote } from '../../domain/storedNote';
import type { AppCore } from '../AppCore';

/** Settles the note's declarations against its stored history, and returns the note. */
export async function reconcileNote(
  core: AppCore,
  account: Account,
  locator: NoteLocator,
): Promise<StoredNote> {
  const { note, openState } = await core.store.runExclusive(async () => {
    const storedNote = await core.notes.readNote(account, locator);
    const stored = await core.declarations.readDeclarations(account.id, storedNote);
    if (stored.some(({ id }) => core.declarations.inFlightIds.has(id))) {
      return { note: storedNote, openState: 'sending' };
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
    return { note: storedNote, openState: open?.state };
  });
  const isUnconfirmed = openState === 'sending' || openState === 'unconfirmed';
  const isStateOutdated = openState === 'accepted';
  const areFlagsCurrent =
    isUnconfirmed === Boolean(note.isUnconfirmed) &&
    isStateOutdated === Boolean(note.isStateOutdated);
  return areFlagsCurrent
    ? note
    : core.notes.updateNote(account, locator, () => ({ isUnconfirmed, isStateOutdated }));
}
