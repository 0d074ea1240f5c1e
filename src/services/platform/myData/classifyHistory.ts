import { isTransportAction, type Movement, type MovementType } from '../../../domain/movement';
import { normalizeEnumName } from './codeLists';

/** An event as AADE reports it. Its meaning depends on the events before it. */
export type LifecycleEvent = Omit<Movement, 'id' | 'type'>;

/** Gives each event its type and id. Takes the events in any order and returns them newest first. */
export function classifyHistory(events: LifecycleEvent[]): Movement[] {
  const earlierTypes = new Set<MovementType>();
  const carrierVats = new Set<string>();
  const countsByKey = new Map<string, number>();
  const movements: Movement[] = [];
  for (const event of sortOldestFirst(events)) {
    const type = classifyEvent(event, earlierTypes, carrierVats);
    earlierTypes.add(type);
    if (isTransportAction(type)) {
      carrierVats.add(event.actorVat);
    }
    const key = event.eventMark ?? `${event.eventName}/${event.at}/${event.actorVat}`;
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    movements.push({ id: count === 1 ? key : `${key}#${count}`, type, ...event });
  }
  return movements.reverse();
}

function classifyEvent(
  event: LifecycleEvent,
  earlierTypes: Set<MovementType>,
  carrierVats: Set<string>,
): MovementType {
  switch (normalizeEnumName(event.eventName)) {
    case 'REGISTERTRANSFER':
      return earlierTypes.has('start') ? 'transfer' : 'start';
    case 'REGISTERTRANSFERRETURN':
      return earlierTypes.has('returnStart') ? 'transfer' : 'returnStart';
    case 'CONFIRMOUTCOME':
      return carrierVats.has(event.actorVat) && !earlierTypes.has('delivery')
        ? 'delivery'
        : 'receiptConfirm';
    case 'REJECTION':
      return 'reject';
    case 'CONFIRMRETURN':
      return 'return';
    default:
      return 'unknown';
  }
}

/** Events with one timestamp are ordered by MARK, which grows with time, else as AADE lists them. */
function sortOldestFirst(events: LifecycleEvent[]): LifecycleEvent[] {
  const hasMarks = events.every(event => Number.isFinite(Number(event.eventMark)));
  return events
    .map((event, index) => ({
      event,
      epochMs: Date.parse(event.at),
      sequence: hasMarks ? Number(event.eventMark) : index,
    }))
    .sort((first, second) => first.epochMs - second.epochMs || first.sequence - second.sequence)
    .map(({ event }) => event);
}
