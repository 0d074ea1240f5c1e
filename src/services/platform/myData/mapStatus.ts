import type { Movement } from '../../../domain/movement';
import type { NoteStatus } from '../../../domain/note';
import { normalizeEnumName } from './codeLists';

/** Maps AADE's status, a name or a number, onto ours. `movements` are newest first. */
export function mapStatus(statusText: string, movements: Movement[]): NoteStatus {
  switch (/^\d+$/.test(statusText) ? Number(statusText) : normalizeEnumName(statusText)) {
    case 1:
    case 'REGISTERED':
      return 'issued';
    case 2:
    case 'CANCELLED':
      return 'cancelled';
    case 3:
    case 'INTRANSIT':
      return 'inTransit';
    case 4:
    case 'REJECTED':
      return 'rejected';
    case 5:
    case 'DELIVEREDBYCARRIER':
      return mapDeliveredStatus(movements);
    case 7:
    case 'FAILEDDELIVERY':
      return 'deliveryFailed';
    case 8:
    case 'COMPLETED':
      return mapCompletedStatus(movements);
    case 9:
    case 'INTRANSITRETURN':
      return 'returning';
    default:
      return 'unknown';
  }
}

function mapDeliveredStatus(movements: Movement[]): NoteStatus {
  const latestOutcome = movements.find(movement => movement.outcome !== undefined)?.outcome;
  return latestOutcome === 'partial' ? 'partiallyDelivered' : 'delivered';
}

function mapCompletedStatus(movements: Movement[]): NoteStatus {
  if (movements.some(movement => movement.type === 'return')) {
    return 'returned';
  }
  return movements.some(movement => movement.type === 'receiptConfirm') ? 'received' : 'completed';
}
