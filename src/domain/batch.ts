import { findMainAction, getAllowedActions } from './allowedActions';
import { findLatestUnrefused, type Declaration } from './declaration';
import type { DeliveryRequest, TransportRequest } from './declarationRequest';
import type { Failure } from './failure';
import { getKnownRoles } from './roles';
import type { StoredNote } from './storedNote';

export const MAX_BATCH_SIZE = 50;

export const BATCH_ACTIONS = ['start', 'delivery'] as const;
export type BatchAction = (typeof BATCH_ACTIONS)[number];

/** Why a run did not send a note. A refusal is on the note's Declaration instead. */
export type BatchSkip = Failure | { kind: 'changed' } | { kind: 'blocked' };

export interface BatchItem {
  url: string;
  isSelected: boolean;
  /** The events that the user saw. Absent for a note that AADE hid. */
  seenMovementIds?: string[];
  skip?: BatchSkip;
}

export interface BatchRun {
  id: string;
  source: 'group' | 'scanned';
  request: TransportRequest | DeliveryRequest;
  items: BatchItem[];
  /** Still true at start-up when an app kill interrupted the run. */
  isRunning: boolean;
}

/** An account's work in progress: the links that "Scan several" collected, and its last run. */
export interface BatchWork {
  collectedUrls: string[];
  run?: BatchRun;
}

export type Ineligibility =
  | 'alreadyStarted'
  | 'alreadyDelivered'
  | 'notStarted'
  | 'notLatestCarrier'
  | 'recipientOnly'
  | 'wrongStatus';

export function getBatchAction(run: BatchRun): BatchAction {
  return run.request.action === 'delivery' ? 'delivery' : 'start';
}

/** Why `action` is not possible for a note that was read, or undefined when it is. */
export function findIneligibility(
  note: StoredNote,
  action: BatchAction,
  vat: string,
): Ineligibility | undefined {
  if (!note.state) {
    // AADE hides a note from a haulier until it has taken the goods.
    return action === 'start' ? undefined : 'notLatestCarrier';
  }
  if (findMainAction(getAllowedActions(note, 'carrier', vat)) === action) {
    const roles = getKnownRoles(note, vat);
    return roles.length === 1 && roles[0] === 'recipient' ? 'recipientOnly' : undefined;
  }
  switch (note.state.status) {
    case 'issued':
      return action === 'delivery' ? 'notStarted' : 'wrongStatus';
    case 'inTransit':
      return action === 'start' ? 'alreadyStarted' : 'notLatestCarrier';
    case 'delivered':
    case 'partiallyDelivered':
    case 'received':
      return 'alreadyDelivered';
    default:
      return 'wrongStatus';
  }
}

export type BatchResult =
  | { state: 'pending' }
  | { state: 'accepted'; declaration: Declaration }
  /** Sent without an answer, and AADE may still record it. */
  | { state: 'checking'; declaration: Declaration }
  /** Sent without an answer, and absent from the history after the check period. */
  | { state: 'notRecorded'; declaration: Declaration }
  | { state: 'failed'; cause: BatchSkip };

/** The note's Declaration decides, because it is saved before sending and outlives an app kill. */
export function getBatchResult(
  runId: string,
  item: BatchItem,
  declarations: Declaration[],
  now: number,
): BatchResult {
  const ownDeclarations = declarations.filter(declaration => declaration.batchId === runId);
  const accepted = ownDeclarations.find(declaration => declaration.state === 'accepted');
  if (accepted) {
    return { state: 'accepted', declaration: accepted };
  }
  const unanswered = findLatestUnrefused(ownDeclarations);
  if (unanswered && now < unanswered.checkUntil) {
    return { state: 'checking', declaration: unanswered };
  }
  const latest = ownDeclarations.at(-1);
  if (unanswered && unanswered === latest && item.skip?.kind !== 'changed') {
    return { state: 'notRecorded', declaration: unanswered };
  }
  const cause = item.skip ?? latest?.failure;
  return cause ? { state: 'failed', cause } : { state: 'pending' };
}

/** A note that has changed must be reviewed on its card, so "Retry failed" leaves it out. */
export function isRetryable(result: BatchResult): boolean {
  return (
    result.state === 'notRecorded' || (result.state === 'failed' && result.cause.kind !== 'changed')
  );
}

/** Whether `failure` would also occur for every following note. */
export function stopsBatchRun({ kind }: Failure): boolean {
  return ['offline', 'unauthorized', 'keyUnreadable', 'rateLimited', 'storageFailed'].includes(
    kind,
  );
}
