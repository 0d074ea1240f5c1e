import type { Account, Role } from '../../domain/account';
import { canAddressAction, getAllowedActions } from '../../domain/allowedActions';
import { type Declaration } from '../../domain/declaration';
import type { Failure } from '../../domain/failure';
import type { DeclarationInput } from '../../domain/forms/declarationSchema';
import { isTransportAction } from '../../domain/movement';
import {
  canTransportStillArrive,
  conflictsWithOpenDeclaration,
  findOpenDeclaration,
  needsResendWarning,
  repeatsAcceptedTransport,
} from '../../domain/openDeclaration';
import type { NoteLocator } from '../../domain/storedNote';
import type { NoteRead } from '../notes/readNote';

/** What the user asked for with one tap. */
export interface DeclarationIntent extends DeclarationInput {
  account: Account;
  locator: NoteLocator;
  role: Role;
  /** The events on the screen when the user chose the action. Absent when AADE hid the note. */
  seenMovementIds?: string[];
  /** The open declaration about which the user was warned before sending again. */
  resendOfId?: string;
  batchId?: string;
}

/** Why an intent was not sent. */
export type NotSent =
  | { kind: 'failed'; failure: Failure }
  | { kind: 'changed' }
  /** An earlier declaration may still be recorded, or the user has not been warned about it. */
  | { kind: 'blocked' };

function checkNote(intent: DeclarationIntent, { note, isHidden }: NoteRead): NotSent | undefined {
  const { account, role, request, seenMovementIds } = intent;
  if (isHidden) {
    // Only "Take these goods" may be sent unread, and only for a note that was never readable.
    const isUnreadStart = request.action === 'start' && !seenMovementIds && !note.state;
    return isUnreadStart && note.qrUrl
      ? undefined
      : { kind: 'failed', failure: { kind: 'notParty' } };
  }
  const isAllowed =
    getAllowedActions(note, role, account.vat).includes(request.action) &&
    canAddressAction(note, request.action);
  const hasUnseenEvent = note.state?.movements.some(({ id }) => !seenMovementIds?.includes(id));
  return !isAllowed || (isTransportAction(request.action) && hasUnseenEvent)
    ? { kind: 'changed' }
    : undefined;
}

/**
 * Decides whether `intent` may be sent, given a status read that left at `readStartedAt`. A check
 * period counts as over only if it ended before that read left.
 */
export function checkIntent(
  intent: DeclarationIntent,
  read: NoteRead,
  declarations: Declaration[],
  readStartedAt: number,
): NotSent | undefined {
  const notSent = checkNote(intent, read);
  if (notSent) {
    return notSent;
  }
  const { action } = intent.request;
  if (isTransportAction(action) && canTransportStillArrive(declarations, readStartedAt)) {
    return { kind: 'blocked' };
  }
  const open = findOpenDeclaration(declarations, read.note, readStartedAt);
  if (!open) {
    return undefined;
  }
  const isOwnRecipient = read.note.content?.recipientVat === intent.account.vat;
  const mustWait =
    open.state === 'sending' ||
    repeatsAcceptedTransport(open, intent.request) ||
    (readStartedAt < open.checkUntil && conflictsWithOpenDeclaration(open, action, isOwnRecipient));
  const isWarningMissing = needsResendWarning(open, action) && intent.resendOfId !== open.id;
  return mustWait || isWarningMissing ? { kind: 'blocked' } : undefined;
}
