import type {
  DeclarationRequest,
  DeliveryRequest,
  TransportRequest,
} from '../../../domain/declarationRequest';
import { FailureError } from '../../../domain/failure';
import { isGroupUrl } from '../../../domain/links/aadeLinks';
import type { Package } from '../../../domain/movement';
import type { NoteReference } from '../../../domain/note';
import { serializeXml } from '../../xml/serializeXml';
import { createElement, type XmlElement } from '../../xml/XmlElement';
import { OUTCOME_CODES, PACKAGE_KIND_CODES, TRANSPORT_TYPE_CODES } from './codeLists';
import type { MyDataRequest } from './MyDataRequest';

/** Throws `refused` when `reference` cannot address this declaration. The XSDs fix the order. */
export function buildDeclarationRequest(
  reference: NoteReference,
  request: DeclarationRequest,
): MyDataRequest {
  const address = buildNoteAddress(reference, request);
  switch (request.action) {
    case 'start':
    case 'transfer':
    case 'returnStart':
      return buildPostRequest('/RegisterTransfer', 'Transport', [
        address,
        buildTransportDetail(request),
      ]);
    case 'delivery':
      return buildOutcomeRequest([address, ...buildDeliveryDetails(request)]);
    case 'receiptConfirm':
      return buildOutcomeRequest([address, createElement('outcome', OUTCOME_CODES.full)]);
    case 'reject':
      return buildPostRequest('/RejectDeliveryNote', 'RejectDeliveryNoteRequest', [
        address,
        createOptionalElement('rejectionReason', request.reason),
      ]);
    case 'return':
      return buildPostRequest('/ConfirmDeliveryReturn', 'ConfirmDeliveryReturnRequest', [address]);
  }
}

function buildNoteAddress(reference: NoteReference, { action }: DeclarationRequest): XmlElement {
  if ('qrUrl' in reference) {
    if (isGroupUrl(reference.qrUrl)) {
      throw createNotSentError('qrUrl is a group URL, which would declare every note of the group');
    }
    return createElement('qrUrl', reference.qrUrl);
  }
  if (action !== 'reject') {
    throw createNotSentError(`action "${action}" needs a qrUrl, but the reference is a MARK`);
  }
  return createElement('invoiceMark', reference.mark);
}

function buildTransportDetail(request: TransportRequest): XmlElement {
  return createElement('transportDetail', [
    createElement('vehicleNumber', request.vehiclePlate),
    createElement('transportType', TRANSPORT_TYPE_CODES[request.transportType]),
    createElement('carrierVatNumber', request.carrierVat),
    createOptionalElement('pNumber', request.trailerPlate),
    ...buildPackages('packingsDeclaration', request.packages),
  ]);
}

function buildDeliveryDetails(request: DeliveryRequest): (XmlElement | undefined)[] {
  return [
    createElement('outcome', OUTCOME_CODES[request.outcome]),
    request.isRecipientAbsent ? createElement('deliveredWithoutRecipient', 'true') : undefined,
    ...buildPackages('deliveredPackaging', request.packages),
  ];
}

/** AADE refuses a count of 0, and takes a title only for the kind `other`. */
function buildPackages(name: string, packages: Package[]): XmlElement[] {
  return packages
    .filter(({ count }) => count > 0)
    .map(({ kind, count, title }) =>
      createElement(name, [
        createElement('packagingType', PACKAGE_KIND_CODES[kind]),
        createElement('quantity', String(count)),
        kind === 'other' ? createOptionalElement('otherPackagingTypeTitle', title) : undefined,
      ]),
    );
}

function buildOutcomeRequest(children: (XmlElement | undefined)[]): MyDataRequest {
  return buildPostRequest('/ConfirmDeliveryOutcome', 'ConfirmDeliveryOutcomeRequest', children);
}

function buildPostRequest(
  path: string,
  rootName: string,
  children: (XmlElement | undefined)[],
): MyDataRequest {
  return { path, body: serializeXml(createElement(rootName, children)) };
}

function createOptionalElement(name: string, text: string | undefined): XmlElement | undefined {
  return text ? createElement(name, text) : undefined;
}

function createNotSentError(cause: string): FailureError {
  return new FailureError({ kind: 'refused', message: `Not sent: ${cause}` });
}
