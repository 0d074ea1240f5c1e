import { BusinessError } from '../BusinessError';
import type { SimulatedRequest } from '../classifyRequest';
import type { Company, SimulatedNote } from '../model';
import { createTextResponse, createXmlResponse, type SimulatedResponse } from '../responses';
import { writeStatusResponse } from '../xml/lifecycleXml';
import { resolveQueryQrUrl } from './resolveQrUrl';
import type { ServerState } from './ServerState';

export function handleStatusRequest(
  state: ServerState,
  caller: Company,
  request: SimulatedRequest,
): SimulatedResponse {
  const { qrUrl, mark, issuerVatNumber } = request.query;
  if (qrUrl) {
    return mark || issuerVatNumber
      ? createTextResponse(400, 'qrUrl cannot be combined with mark or issuerVatNumber')
      : createStatusResponse(caller, resolveQueryQrUrl(state, qrUrl));
  }
  if (!mark) {
    return createTextResponse(400, 'Please pass mark in the request parameters or body');
  }
  const note = state.registry.getNote(mark);
  if (note.issuer.vat !== (issuerVatNumber ?? caller.vat)) {
    throw new BusinessError(104);
  }
  return createStatusResponse(caller, note);
}

function createStatusResponse(caller: Company, note: SimulatedNote): SimulatedResponse {
  const { mark, invoiceType } = note;
  if (!note.isDeliveryNote) {
    throw new BusinessError(805, { method: 'GetDeliveryNoteStatus', mark, invoiceType });
  }
  if (!isParty(note, caller.vat)) {
    return createTextResponse(401, 'User is not authorized to view this delivery note');
  }
  return createXmlResponse(writeStatusResponse(note));
}

function isParty(note: SimulatedNote, vat: string): boolean {
  return (
    [note.issuer.vat, note.recipient.vat, note.namedCarrier?.vat].includes(vat) ||
    note.events.some(event => event.transport && event.actorVat === vat)
  );
}
