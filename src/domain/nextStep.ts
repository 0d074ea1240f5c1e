import type { Role } from './account';
import { findMainAction, getAllowedActions, MAIN_ACTIONS } from './allowedActions';
import { findLatestTransport } from './history';
import type { NoteState } from './note';
import type { StoredNote } from './storedNote';

/** A main action is this company's own next step. The other values wait for someone else, or end. */
export const NEXT_STEPS = [
  ...MAIN_ACTIONS,
  'awaitStart',
  'awaitDelivery',
  'awaitReceipt',
  'awaitReturnStart',
  'awaitReturn',
  'closed',
  'cancelled',
  'unknown',
] as const;
export type NextStep = (typeof NEXT_STEPS)[number];

function getWaitingStep({ status, movements }: NoteState): NextStep {
  switch (status) {
    case 'issued':
      return 'awaitStart';
    case 'inTransit':
      return 'awaitDelivery';
    case 'delivered':
      return 'awaitReceipt';
    case 'partiallyDelivered':
    case 'deliveryFailed':
    case 'rejected':
      return findLatestTransport(movements) ? 'awaitReturnStart' : 'awaitReturn';
    case 'returning':
      return 'awaitReturn';
    case 'received':
    case 'returned':
    case 'completed':
      return 'closed';
    case 'cancelled':
    case 'unknown':
      return status;
  }
}

/** Who acts next, as the company with `vat` sees it in `role`. Undefined without a status. */
export function getNextStep(
  note: StoredNote,
  vat: string,
  role: Role | undefined,
): NextStep | undefined {
  const ownAction = role && findMainAction(getAllowedActions(note, role, vat));
  return ownAction ?? (note.state && getWaitingStep(note.state));
}

export function isOwnStep(step: NextStep | undefined): boolean {
  return MAIN_ACTIONS.some(action => action === step);
}
