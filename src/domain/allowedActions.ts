import type { Role } from './account';
import { findLatestTransport } from './history';
import type { Action } from './movement';
import type { NoteContent, NoteState } from './note';
import type { StoredNote } from './storedNote';

/** The actions that advance a note, in order of priority. Transfer and reject are secondary. */
export const MAIN_ACTIONS = [
  'delivery',
  'receiptConfirm',
  'start',
  'returnStart',
  'return',
] as const;
export type MainAction = (typeof MAIN_ACTIONS)[number];

function getIssuerActions(state: NoteState, content?: NoteContent): Action[] {
  switch (state.status) {
    case 'issued':
      return ['start'];
    case 'inTransit':
      return content?.isReturnableInTransit ? ['transfer', 'return'] : ['transfer'];
    case 'partiallyDelivered':
    case 'deliveryFailed':
    case 'rejected':
    case 'returning':
      return ['return'];
    default:
      return [];
  }
}

function getCarrierActions(state: NoteState, vat: string): Action[] {
  const latestTransport = findLatestTransport(state.movements);
  switch (state.status) {
    case 'issued':
      return ['start'];
    case 'inTransit':
      return latestTransport?.actorVat === vat ? ['transfer', 'delivery'] : ['transfer'];
    case 'partiallyDelivered':
    case 'deliveryFailed':
    case 'rejected':
      return latestTransport ? ['returnStart'] : [];
    case 'returning':
      return ['transfer'];
    default:
      return [];
  }
}

function getRecipientActions(state: NoteState, content?: NoteContent): Action[] {
  switch (state.status) {
    case 'issued':
    case 'partiallyDelivered':
      return ['reject'];
    case 'inTransit':
      return content?.isRecipientNonObligated ? ['reject'] : ['reject', 'receiptConfirm'];
    case 'delivered':
      return ['reject', 'receiptConfirm'];
    default:
      return [];
  }
}

/** What AADE lets the company with `vat` declare in `role`. A list from the platform has priority. */
export function getAllowedActions(
  { state, content }: StoredNote,
  role: Role,
  vat: string,
): Action[] {
  if (!state) {
    return [];
  }
  if (state.allowedActions) {
    return state.allowedActions;
  }
  switch (role) {
    case 'issuer':
      return getIssuerActions(state, content);
    case 'carrier':
      return getCarrierActions(state, vat);
    case 'recipient':
      return getRecipientActions(state, content);
  }
}

/** AADE accepts a MARK only for a rejection. Every other call needs the note's QR URL. */
export function canAddressAction(note: StoredNote, action: Action): boolean {
  return note.qrUrl !== undefined || action === 'reject';
}

export function findMainAction(actions: Action[]): MainAction | undefined {
  return MAIN_ACTIONS.find(action => actions.includes(action));
}
