import type { Role } from './account';
import type { DeclarationRequest } from './declarationRequest';
import type { Failure } from './failure';
import type { Movement } from './movement';
import type { Unit } from './note';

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
