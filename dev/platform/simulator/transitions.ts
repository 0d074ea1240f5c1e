import { BusinessError, type BusinessErrorCode } from './BusinessError';
import type {
  Declaration,
  DeliveryStatus,
  EventType,
  OutcomeDetails,
  Packaging,
  SimulatedNote,
} from './model';

export interface Transition {
  eventType: EventType;
  status: DeliveryStatus;
}

type CodeByStatus = Partial<Record<DeliveryStatus, BusinessErrorCode>>;

const OUTCOME_ERROR_CODES: CodeByStatus = {
  Cancelled: 809,
  Rejected: 810,
  Completed: 811,
  FailedDelivery: 812,
  Registered: 813,
};
const RETURN_ERROR_CODES: CodeByStatus = { Cancelled: 825, Completed: 826, Registered: 827 };

/** Returns what AADE records for `declaration`, or throws its BusinessError. Changes nothing. */
export function getTransition(
  note: SimulatedNote,
  actorVat: string,
  declaration: Declaration,
): Transition {
  if (!note.isDeliveryNote) {
    const { method } = declaration;
    const code = method === 'RejectDeliveryNote' ? 804 : 805;
    throw new BusinessError(code, { method, mark: note.mark, invoiceType: note.invoiceType });
  }
  switch (declaration.method) {
    case 'RegisterTransfer':
      validatePackages(declaration.transport.packages);
      return getTransferTransition(note, actorVat);
    case 'ConfirmDeliveryOutcome':
      validatePackages(declaration.delivery.packages);
      return {
        eventType: 'ConfirmOutcome',
        status: getStatusAfterOutcome(note, actorVat, declaration.delivery),
      };
    case 'RejectDeliveryNote':
      return getRejectionTransition(note, actorVat);
    case 'ConfirmDeliveryReturn':
      return getReturnTransition(note, actorVat);
  }
}

/** Any company that holds the QR code may call RegisterTransfer. The status decides its meaning. */
function getTransferTransition(note: SimulatedNote, actorVat: string): Transition {
  if (note.status === 'Registered' || note.status === 'InTransit') {
    return { eventType: 'RegisterTransfer', status: 'InTransit' };
  }
  if (hasGoodsToReturn(note)) {
    return { eventType: 'RegisterTransferReturn', status: 'InTransitReturn' };
  }
  throw createError(note.status === 'Cancelled' ? 821 : 800, note, actorVat);
}

function getStatusAfterOutcome(
  note: SimulatedNote,
  actorVat: string,
  { outcome, packages }: OutcomeDetails,
): DeliveryStatus {
  const isCarrier = actorVat === getCurrentCarrierVat(note);
  const isRecipient = actorVat === note.recipient.vat;

  if (note.status !== 'InTransit' && note.status !== 'DeliveredByCarrier') {
    throw createError(OUTCOME_ERROR_CODES[note.status] ?? 834, note, actorVat);
  }
  if (!isCarrier && !isRecipient) {
    throw createError(833, note, actorVat);
  }
  if (isPartiallyDelivered(note)) {
    throw new BusinessError(831);
  }

  if (isCarrier && note.status === 'InTransit') {
    if (outcome === 'NONE') {
      return 'FailedDelivery';
    }
    if (outcome === 'PARTIAL' && packages.length === 0) {
      throw new BusinessError(814);
    }
    const needsReceipt = !isRecipient && !note.isRecipientNonObligated;
    return outcome === 'FULL' && !needsReceipt ? 'Completed' : 'DeliveredByCarrier';
  }

  if (!isRecipient) {
    throw new BusinessError(819);
  }
  if (note.isRecipientNonObligated) {
    throw createError(832, note, actorVat);
  }
  if (outcome !== 'FULL') {
    throw new BusinessError(outcome === 'NONE' ? 818 : 830);
  }
  return 'Completed';
}

function getRejectionTransition(note: SimulatedNote, actorVat: string): Transition {
  if (actorVat !== note.recipient.vat) {
    throw new BusinessError(803);
  }
  if (!['Registered', 'InTransit', 'DeliveredByCarrier'].includes(note.status)) {
    throw createError(822, note, actorVat);
  }
  return { eventType: 'Rejection', status: 'Rejected' };
}

function getReturnTransition(note: SimulatedNote, actorVat: string): Transition {
  if (actorVat !== note.issuer.vat) {
    throw createError(829, note, actorVat);
  }
  const isReturnableInTransit =
    note.status === 'InTransit' && (note.invoiceType === '9.2' || note.isReverse);
  if (!isReturnableInTransit && !hasGoodsToReturn(note)) {
    throw createError(RETURN_ERROR_CODES[note.status] ?? 828, note, actorVat);
  }
  return { eventType: 'ConfirmReturn', status: 'Completed' };
}

function validatePackages(packages: Packaging[]): void {
  for (const { type, quantity } of packages) {
    if (type < 1 || type > 6) {
      throw new BusinessError(815, { value: type });
    }
    if (quantity <= 0) {
      throw new BusinessError(816, { value: quantity });
    }
  }
}

/** The carrier is the latest caller of RegisterTransfer, whatever `carrierVatNumber` it sent. */
function getCurrentCarrierVat(note: SimulatedNote): string | undefined {
  return note.events.filter(event => event.transport).pop()?.actorVat;
}

export function isPartiallyDelivered(note: SimulatedNote): boolean {
  return (
    note.status === 'DeliveredByCarrier' &&
    note.events.some(event => event.delivery?.outcome === 'PARTIAL')
  );
}

function hasGoodsToReturn(note: SimulatedNote): boolean {
  return (
    isPartiallyDelivered(note) ||
    ['Rejected', 'FailedDelivery', 'InTransitReturn'].includes(note.status)
  );
}

function createError(code: BusinessErrorCode, note: SimulatedNote, vat: string): BusinessError {
  return new BusinessError(code, { mark: note.mark, status: note.status, vat });
}
