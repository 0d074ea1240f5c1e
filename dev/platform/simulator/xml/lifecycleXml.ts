import type { DeliveryStatus, Packaging, SimulatedEvent, SimulatedNote } from '../model';
import { SCHEMA_NAMESPACES, writeDocument, writeElement, writeField } from './elements';

export const STATUS_NUMBERS: Record<DeliveryStatus, number> = {
  Registered: 1,
  Cancelled: 2,
  InTransit: 3,
  Rejected: 4,
  DeliveredByCarrier: 5,
  FailedDelivery: 7,
  Completed: 8,
  InTransitReturn: 9,
  UnderInspection: 12,
};

/** The status call spells `InTransit` as `IN_TRANSIT`. */
function formatStatusName(status: DeliveryStatus): string {
  return status.replace(/\B[A-Z]/g, '_$&').toUpperCase();
}

/** AADE's timestamps are in UTC, to the second. */
export function formatTimestamp(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

export function writePackages(elementName: string, packages: Packaging[]): string {
  return packages
    .map(({ type, quantity, title }) =>
      writeElement(elementName, [
        writeField('packagingType', type),
        writeField('quantity', quantity),
        writeField('otherPackagingTypeTitle', title),
      ]),
    )
    .join('');
}

export function writeEvent(elementName: string, event: SimulatedEvent): string {
  const { transport, delivery } = event;
  return writeElement(elementName, [
    writeField('eventType', event.type),
    writeField('eventTimestamp', formatTimestamp(event.at)),
    writeField('actorVat', event.actorVat),
    writeField('mark', event.mark),
    transport &&
      writeElement('transportDetails', [
        writeField('vehicleNumber', transport.vehicleNumber),
        writeField('transportType', transport.transportType),
        writeField('timeStamp', formatTimestamp(event.at)),
        writeField('carrierVatNumber', transport.carrierVat),
        writeField('pNumber', transport.trailerNumber),
        writePackages('packingsDeclaration', transport.packages),
      ]),
    delivery &&
      writeElement('outcomeDetails', [
        writeField('outcome', delivery.outcome),
        writeField('deliveredWithoutRecipient', delivery.isWithoutRecipient),
        writePackages('deliveredPackaging', delivery.packages),
      ]),
    event.type === 'Rejection' &&
      writeElement('rejectionDetails', [writeField('reason', event.reason)]),
  ]);
}

export function writeStatusResponse(note: SimulatedNote): string {
  const dispatch = note.events.find(event => event.transport);
  return writeDocument('GetDeliveryNoteStatusResponse', SCHEMA_NAMESPACES, [
    writeField('invoiceMark', note.mark),
    writeField('status', formatStatusName(note.status)),
    writeField('dispatchTimestamp', dispatch && formatTimestamp(dispatch.at)),
    ...note.events.map(event => writeEvent('lifecycleHistory', event)),
  ]);
}
