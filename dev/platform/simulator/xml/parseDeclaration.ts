import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { BusinessError } from '../BusinessError';
import type { Declaration, OutcomeDetails, Packaging, TransportDetails } from '../model';

export type DeclarationMethod = Declaration['method'];

export interface ParsedDeclaration {
  declaration: Declaration;
  qrUrl?: string;
  invoiceMark?: string;
}

const ROOT_NAMES: Record<DeclarationMethod, string> = {
  RegisterTransfer: 'Transport',
  ConfirmDeliveryOutcome: 'ConfirmDeliveryOutcomeRequest',
  RejectDeliveryNote: 'RejectDeliveryNoteRequest',
  ConfirmDeliveryReturn: 'ConfirmDeliveryReturnRequest',
};

export function isDeclarationMethod(name: string): name is DeclarationMethod {
  return Object.keys(ROOT_NAMES).includes(name);
}

/** Throws BusinessError 100 for malformed XML, and 101 for a missing or invalid element. */
export function parseDeclaration(method: DeclarationMethod, body: string): ParsedDeclaration {
  const root = parseRoot(body);
  if (root.tagName !== ROOT_NAMES[method] || root.namespaceURI) {
    throw createSchemaError(root.tagName);
  }
  return {
    declaration: readDeclaration(method, root),
    qrUrl: readText(root, 'qrUrl'),
    invoiceMark: readText(root, 'invoiceMark'),
  };
}

function parseRoot(body: string): Element {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(body, 'text/xml').documentElement as Element;
  } catch {
    throw new BusinessError(100);
  }
}

function readDeclaration(method: DeclarationMethod, root: Element): Declaration {
  switch (method) {
    case 'RegisterTransfer':
      return { method, transport: readTransport(root) };
    case 'ConfirmDeliveryOutcome':
      return { method, delivery: readDelivery(root) };
    case 'RejectDeliveryNote':
      return { method, reason: readText(root, 'rejectionReason', 150) };
    case 'ConfirmDeliveryReturn':
      return { method };
  }
}

function readTransport(root: Element): TransportDetails {
  const transportType = readInteger(root, 'transportType');
  if (transportType < 1 || transportType > 7) {
    throw createSchemaError('transportType');
  }
  return {
    vehicleNumber: readRequiredText(root, 'vehicleNumber', 50),
    transportType,
    carrierVat: readRequiredText(root, 'carrierVatNumber', 20),
    trailerNumber: readText(root, 'pNumber', 50),
    packages: readPackages(root, 'packingsDeclaration'),
  };
}

function readDelivery(root: Element): OutcomeDetails {
  const outcome = readText(root, 'outcome');
  if (outcome !== 'FULL' && outcome !== 'PARTIAL' && outcome !== 'NONE') {
    throw createSchemaError('outcome');
  }
  return {
    outcome,
    isWithoutRecipient: readText(root, 'deliveredWithoutRecipient') === 'true',
    packages: readPackages(root, 'deliveredPackaging'),
  };
}

function readPackages(parent: Element, name: string): Packaging[] {
  return Array.from(parent.getElementsByTagName(name), element => ({
    type: readInteger(element, 'packagingType'),
    quantity: readInteger(element, 'quantity'),
    title: readText(element, 'otherPackagingTypeTitle', 150),
  }));
}

function readText(parent: Element, name: string, maxLength = Infinity): string | undefined {
  const text = parent.getElementsByTagName(name).item(0)?.textContent ?? undefined;
  if (text !== undefined && text.length > maxLength) {
    throw createSchemaError(name);
  }
  return text;
}

function readRequiredText(parent: Element, name: string, maxLength?: number): string {
  const text = readText(parent, name, maxLength);
  if (!text) {
    throw createSchemaError(name);
  }
  return text;
}

function readInteger(parent: Element, name: string): number {
  const text = readRequiredText(parent, name);
  if (!/^-?\d+$/.test(text)) {
    throw createSchemaError(name);
  }
  return Number(text);
}

function createSchemaError(elementName: string): BusinessError {
  return new BusinessError(101, { detail: `The '${elementName}' element is missing or invalid.` });
}
