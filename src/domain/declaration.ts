import type { Role } from './account';
import type { DeclarationRequest } from './declarationRequest';
import type { Failure } from './failure';
import { isTransportAction, type Action, type Movement } from './movement';
import type { Unit } from './note';
import type { StoredNote } from './storedNote';

/** How long after a lost response AADE may still record the declaration. */
export const CHECK_PERIOD_MS = 60_000;
export const CHECK_INTERVAL_MS = 10_000;

const RECENT_DECLARATION_MS = 10 * 60_000;

export const DECLARATION_STATES = ['sending', 'accepted', 'refused', 'unconfirmed'] as const;
export type DeclarationState = (typeof DECLARATION_STATES)[number];

export interface DeliveredLine {
  lineNo: number;
  description: string;
  quantity: number;
  deliveredQty: number;
  unit?: Unit;
}

/** Form input for which AADE has no field. It stays on the phone. */
export interface LocalDetails {
  reason?: string;
  lines?: DeliveredLine[];
}

/** One attempt to declare, saved before it is sent. Times are in epoch milliseconds. */
export interface Declaration {
  id: string;
  role: Role;
  request: DeclarationRequest;
  localDetails?: LocalDetails;
  batchId?: string;
  state: DeclarationState;
  /** Why the state is `refused` or `unconfirmed`. */
  failure?: Failure;
  sentAt: number;
  /** Until this time AADE may still record the declaration. */
  checkUntil: number;
  /** The events that existed before sending. None of them can be this declaration. */
  knownMovementIds: string[];
  /** When the phone learned that AADE had recorded it. */
  acceptedAt?: number;
  /** The MARK in AADE's response. */
  eventMark?: string;
  /** The event in AADE's history that this declaration made. */
  movementId?: string;
}

/** A start sent for a note that AADE hid, addressed by `qrUrl`. */
export interface HiddenStart {
  qrUrl: string;
  sentAt: number;
}

export function findLatestUnrefused(declarations: Declaration[]): Declaration | undefined {
  return declarations.filter(({ state }) => state !== 'refused').at(-1);
}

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
 * Whether `action` must wait for the end of the check period of `open`. AADE refuses a repeat of most calls,
 * but it gives a transport call whatever meaning the status has on arrival, and it can read a
 * second delivery by a recipient that carries its own goods as a receipt.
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

/** Whether `failure` proves that AADE recorded nothing. */
export function isDefiniteRefusal({ kind }: Failure): boolean {
  return ['refused', 'unauthorized', 'notParty', 'rateLimited', 'unavailable'].includes(kind);
}

/** The note's latest event, if this phone declared it in the last few minutes. */
export function findJustRecordedMovement(
  declarations: Declaration[],
  movements: Movement[],
  now: number,
): Movement | undefined {
  const [movement] = movements;
  const declaration = findLatestUnrefused(declarations);
  const isOwn = declaration !== undefined && declaration.movementId === movement?.id;
  return isOwn && now - declaration.sentAt < RECENT_DECLARATION_MS ? movement : undefined;
}

export function findLocalDetails(
  declarations: Declaration[],
  movement: Movement,
): LocalDetails | undefined {
  return declarations.find(({ movementId }) => movementId === movement.id)?.localDetails;
}
