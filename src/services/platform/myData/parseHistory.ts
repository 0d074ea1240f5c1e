import type { Movement } from '../../../domain/movement';
import { findChild, findChildren, findText, type XmlElement } from '../../xml/XmlElement';
import { classifyHistory, type LifecycleEvent } from './classifyHistory';
import { findValueByCode, OUTCOME_CODES, TRANSPORT_TYPE_CODES } from './codeLists';
import { parsePackages } from './parsePackages';
import {
  readBoolean,
  readDisplayText,
  readOptionalMark,
  readRequiredText,
  readRequiredTimestamp,
} from './values';

/** Returns one movement per event element of the note `mark`, newest first. */
export function parseHistory(eventElements: XmlElement[], mark: string): Movement[] {
  return classifyHistory(eventElements.map(element => parseEvent(element, mark)));
}

function parseEvent(element: XmlElement, mark: string): LifecycleEvent {
  const transport = findChild(element, 'transportDetails');
  const outcome = findChild(element, 'outcomeDetails');
  return {
    mark,
    eventMark: readOptionalMark(element, 'mark'),
    eventName: readRequiredText(element, 'eventType'),
    at: readRequiredTimestamp(element, 'eventTimestamp'),
    actorVat: findText(element, 'actorVat') ?? '',
    outcome: findValueByCode(OUTCOME_CODES, findText(outcome, 'outcome')?.toUpperCase()),
    vehiclePlate: readDisplayText(transport, 'vehicleNumber'),
    trailerPlate: readDisplayText(transport, 'pNumber'),
    transportType: findValueByCode(TRANSPORT_TYPE_CODES, findText(transport, 'transportType')),
    carrierVat: findText(transport, 'carrierVatNumber'),
    packages: parsePackages([
      ...findChildren(transport, 'packingsDeclaration'),
      ...findChildren(outcome, 'deliveredPackaging'),
    ]),
    isRecipientAbsent: readBoolean(outcome, 'deliveredWithoutRecipient'),
    reason: findText(findChild(element, 'rejectionDetails'), 'reason'),
  };
}
