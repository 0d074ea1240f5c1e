import { parseAadeLink } from '../../../domain/links/aadeLinks';
import type { Line, NoteContent, Unit } from '../../../domain/note';
import { findChild, findChildren, findText, type XmlElement } from '../../xml/XmlElement';
import { parsePackages } from './parsePackages';
import {
  readBoolean,
  readDisplayText,
  readNumber,
  readRequiredDay,
  readRequiredMark,
  readRequiredNumber,
} from './values';

const UNITS_BY_CODE = new Map<string | undefined, Unit>([
  ['1', 'pieces'],
  ['2', 'kg'],
  ['3', 'litres'],
  ['4', 'metres'],
  ['5', 'squareMetres'],
  ['6', 'cubicMetres'],
  ['7', 'pieces'],
]);
const CARRIER_ENTITY_TYPE = '3';
const NO_VAT_NUMBER = '000000000';
const NO_SERIES = '0';

/** Types 9.x are delivery notes and carry no flag. Any other type is one only with the flag. */
export function isDeliveryNote(invoice: XmlElement): boolean {
  const header = findChild(invoice, 'invoiceHeader');
  const isDeliveryType = findText(header, 'invoiceType')?.startsWith('9.') === true;
  return isDeliveryType || readBoolean(header, 'isDeliveryNote') === true;
}

export function parseInvoice(invoice: XmlElement): NoteContent {
  const header = findChild(invoice, 'invoiceHeader');
  const issuer = findChild(invoice, 'issuer');
  const recipient = findChild(invoice, 'counterpart');
  const carrier = findNamedCarrier(header);
  const addresses = findChild(header, 'otherDeliveryNoteHeader');
  return {
    mark: readRequiredMark(invoice, 'mark'),
    number: formatDocumentNumber(header),
    issueDate: readRequiredDay(header, 'issueDate'),
    issuerVat: readVat(issuer) ?? '',
    issuerName: readDisplayText(issuer, 'name') ?? '',
    recipientVat: readVat(recipient) ?? '',
    recipientName: readDisplayText(recipient, 'name') ?? '',
    carrierVat: readVat(carrier),
    carrierName: readDisplayText(carrier, 'name'),
    loadPlace: formatAddress(findChild(addresses, 'loadingAddress')),
    deliveryPlace: formatAddress(findChild(addresses, 'deliveryAddress')),
    vehiclePlate: readTextUnlessDash(header, 'vehicleNumber'),
    lines: findChildren(invoice, 'invoiceDetails').map(parseLine),
    packages: parsePackages(
      findChildren(invoice, 'packingsDeclarations').flatMap(declaration =>
        findChildren(declaration, 'Packages'),
      ),
    ),
    isReturnableInTransit:
      findText(header, 'invoiceType') === '9.2' ||
      readBoolean(header, 'reverseDeliveryNote') === true,
    isRecipientNonObligated: readBoolean(header, 'nonObligatedRecipient') === true,
    qrUrl: readNoteUrl(invoice),
  };
}

function parseLine(element: XmlElement): Line {
  return {
    lineNo: readRequiredNumber(element, 'lineNumber'),
    description: readDisplayText(element, 'itemDescr') ?? '',
    quantity: readNumber(element, 'quantity'),
    unit: UNITS_BY_CODE.get(findText(element, 'measurementUnit')),
  };
}

function findNamedCarrier(header: XmlElement | undefined): XmlElement | undefined {
  const entity = findChildren(header, 'otherCorrelatedEntities').find(
    candidate => findText(candidate, 'type') === CARRIER_ENTITY_TYPE,
  );
  return findChild(entity, 'entityData');
}

function readVat(party: XmlElement | undefined): string | undefined {
  const vat = findText(party, 'vatNumber');
  return vat === NO_VAT_NUMBER ? undefined : vat;
}

function readNoteUrl(invoice: XmlElement): string | undefined {
  const url = findText(invoice, 'qrCodeUrl');
  return url !== undefined && parseAadeLink(url)?.kind === 'note' ? url : undefined;
}

/** Issuers write `-` in a mandatory field that has no value. */
function readTextUnlessDash(parent: XmlElement | undefined, name: string): string | undefined {
  const text = readDisplayText(parent, name);
  return text !== undefined && /^-+$/.test(text) ? undefined : text;
}

function formatDocumentNumber(header: XmlElement | undefined): string {
  const series = readTextUnlessDash(header, 'series');
  return joinParts([series === NO_SERIES ? undefined : series, readDisplayText(header, 'aa')], ' ');
}

/** Returns `street number, postal code city`, without the parts that are missing. */
function formatAddress(address: XmlElement | undefined): string {
  const [street, number, postalCode, city] = ['street', 'number', 'postalCode', 'city'].map(name =>
    readTextUnlessDash(address, name),
  );
  return joinParts([joinParts([street, number], ' '), joinParts([postalCode, city], ' ')], ', ');
}

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
