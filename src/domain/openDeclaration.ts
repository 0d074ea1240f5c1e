import { findLatestUnrefused, type Declaration } from './declaration';
import type { DeclarationRequest } from './declarationRequest';
import { isTransportAction, type Action } from './movement';
import type { StoredNote } from './storedNote';

/**
 * The declaration that may have been recorded but is not in the note's history. Once its check
 * period is over, any new event on the note closes it.
 */
export function findOpenDeclaration(
  declarations: Declaration[],
  note: StoredNote,
  now: number,
): Declaration | undefined {
  const latest = findLatestUnrefused(declarations);
  const movements = note.state?.movements ?? [];
  // A stale response can lack the event that an earlier read has shown.
  if (!latest || movements.some(({ id }) => id === latest.movementId)) {
    return undefined;
  }
  const hasNewMovement = movements.some(({ id }) => !latest.knownMovementIds.includes(id));
  return now >= latest.checkUntil && hasNewMovement ? undefined : latest;
}

/**
 * Whether `action` must wait for the end of the check period of `open`. AADE refuses a repeat of
 * most calls, but it gives a transport call whatever meaning the status has on arrival, and it can
 * read a second delivery by a recipient that carries its own goods as a receipt.
 */
export function conflictsWithOpenDeclaration(
  open: Declaration,
  action: Action,
  isOwnRecipient: boolean,
): boolean {
  return (
    isTransportAction(action) ||
    isTransportAction(open.request.action) ||
    (isOwnRecipient && open.request.action === 'delivery')
  );
}

/** A transport declaration that follows an open one could be recorded twice, so the user is asked. */
export function needsResendWarning(open: Declaration, action: Action): boolean {
  return isTransportAction(action) && isTransportAction(open.request.action);
}

/** Whether `request` repeats a transport declaration that AADE accepted and does not show yet. */
export function repeatsAcceptedTransport(open: Declaration, request: DeclarationRequest): boolean {
  return (
    open.state === 'accepted' &&
    'vehiclePlate' in open.request &&
    'vehiclePlate' in request &&
    open.request.vehiclePlate === request.vehiclePlate
  );
}

/**
 * Whether the request of the latest transport declaration can still arrive although it is accepted.
 * Without a MARK from AADE's response, the matching event can be another phone's.
 */
export function canTransportStillArrive(declarations: Declaration[], now: number): boolean {
  const latest = findLatestUnrefused(declarations);
  return (
    latest?.state === 'accepted' &&
    latest.eventMark === undefined &&
    isTransportAction(latest.request.action) &&
    now < latest.checkUntil
  );
}
