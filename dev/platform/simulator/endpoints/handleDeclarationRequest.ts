import { BusinessError } from '../BusinessError';
import type { SimulatedRequest } from '../classifyRequest';
import type { Company, SimulatedNote } from '../model';
import { createResponseDoc, type SimulatedResponse } from '../responses';
import { parseQuery } from '../urls';
import { writeField } from '../xml/elements';
import {
  parseDeclaration,
  type DeclarationMethod,
  type ParsedDeclaration,
} from '../xml/parseDeclaration';
import { getActiveGroup } from './handleGroupRequest';
import { resolveBodyQrUrl } from './resolveQrUrl';
import type { ServerState } from './ServerState';

const MARK_FIELDS: Record<DeclarationMethod, string> = {
  RegisterTransfer: 'transferMark',
  ConfirmDeliveryOutcome: 'deliveryOutcomeMark',
  RejectDeliveryNote: 'rejectMark',
  ConfirmDeliveryReturn: 'deliveryReturnMark',
};

export function handleDeclarationRequest(
  state: ServerState,
  caller: Company,
  request: SimulatedRequest,
): SimulatedResponse {
  const method = request.endpoint as DeclarationMethod;
  const parsed = parseDeclaration(method, request.body);
  const responses = resolveNotes(state, parsed).map(note => {
    const event = state.registry.recordDeclaration(note, caller.vat, parsed.declaration);
    return [writeField(MARK_FIELDS[method], event.mark), writeField('statusCode', 'Success')];
  });
  return createResponseDoc(responses);
}

/** A group URL addresses every member. Only a rejection can address a note by MARK. */
function resolveNotes(state: ServerState, parsed: ParsedDeclaration): SimulatedNote[] {
  const { declaration, qrUrl, invoiceMark } = parsed;
  if (qrUrl && invoiceMark) {
    throw new BusinessError(823);
  }
  if (invoiceMark && declaration.method === 'RejectDeliveryNote') {
    return [state.registry.getNote(invoiceMark)];
  }
  if (!qrUrl) {
    throw new BusinessError(824);
  }
  const { groupId } = parseQuery(qrUrl);
  const urls = groupId ? getActiveGroup(state, groupId).memberUrls : [qrUrl];
  return urls.map(url => resolveBodyQrUrl(state, url));
}
