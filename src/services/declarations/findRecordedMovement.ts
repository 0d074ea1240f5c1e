import type { Account } from '../../domain/account';
import type { Movement } from '../../domain/movement';
import type { NoteLocator } from '../../domain/storedNote';
import type { AppCore } from '../AppCore';

/** The stored event that a declaration made. Undefined until a read has shown it, or if storage fails. */
export async function findRecordedMovement(
  core: AppCore,
  account: Account,
  locator: NoteLocator,
  declarationId: string,
): Promise<Movement | undefined> {
  try {
    const note = await core.notes.readNote(account, locator);
    const declarations = await core.declarations.readDeclarations(account.id, note);
    const movementId = declarations.find(({ id }) => id === declarationId)?.movementId;
    return note.state?.movements.find(({ id }) => id === movementId);
  } catch {
    return undefined;
  }
}
