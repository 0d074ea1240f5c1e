import type { Address, DocumentLine, Party, SimulatedNote } from '../model';
import { createHexId } from '../urls';
import { writeElement, writeField } from './elements';
import { STATUS_NUMBERS, writeEvent, writePackages } from './lifecycleXml';

export const INVOICE_NAMESPACES =
  'xmlns:icls="https://www.aade.gr/myDATA/incomeClassificaton/v1.0" xmlns="http://www.aade.gr/myDATA/invoice/v1.0"';

const CARRIER_ENTITY_TYPE = 3;
const SALE_MOVE_PURPOSE = 1;
const NO_VAT_CATEGORY = 8;
const SUMMARY_FIELDS = [
  'totalNetValue',
  'totalVatAmount',
  'totalWithheldAmount',
  'totalFeesAmount',
  'totalStampDutyAmount',
  'totalOtherTaxesAmount',
  'totalDeductionsAmount',
  'totalGrossValue',
];

export interface InvoiceXmlOptions {
  includesQrUrl: boolean;
  includesStatus: boolean;
}

/** Production documents have doubled and trailing spaces in their text. */
function addExtraSpaces(text: string): string {
  return `${text.replace(' ', '  ')} `;
}

/** Production documents have `-` for a missing part. */
function writeAddress(elementName: string, address: Address | undefined): string {
  return writeElement(elementName, [
    writeField('street', address?.street ?? '-'),
    writeField('number', address?.number ?? '-'),
    writeField('postalCode', address?.postalCode ?? '-'),
    writeField('city', address?.city ?? '-'),
  ]);
}

function writeParty(elementName: string, party: Party): string {
  return writeElement(elementName, [
    writeField('vatNumber', party.vat),
    writeField('country', 'GR'),
    writeField('branch', 0),
    writeField('name', addExtraSpaces(party.name)),
    party.address && writeAddress('address', party.address),
  ]);
}

function writeHeader(note: SimulatedNote): string {
  const hasDeliveryNoteFlag = note.isDeliveryNote && !note.invoiceType.startsWith('9.');
  return writeElement('invoiceHeader', [
    writeField('series', note.series),
    writeField('aa', note.serialNumber),
    writeField('issueDate', note.issueDate),
    writeField('invoiceType', note.invoiceType),
    writeField('vehicleNumber', note.vehicleNumber),
    note.isDeliveryNote && writeField('movePurpose', SALE_MOVE_PURPOSE),
    note.namedCarrier &&
      writeElement('otherCorrelatedEntities', [
        writeField('type', CARRIER_ENTITY_TYPE),
        writeParty('entityData', note.namedCarrier),
      ]),
    note.isDeliveryNote &&
      writeElement('otherDeliveryNoteHeader', [
        writeAddress('loadingAddress', note.issuer.address),
        writeAddress('deliveryAddress', note.recipient.address),
      ]),
    hasDeliveryNoteFlag && writeField('isDeliveryNote', true),
    note.isReverse && writeField('reverseDeliveryNote', true),
    note.isRecipientNonObligated && writeField('nonObligatedRecipient', true),
  ]);
}

function writeLine(line: DocumentLine, index: number): string {
  return writeElement('invoiceDetails', [
    writeField('lineNumber', index + 1),
    writeField('itemDescr', addExtraSpaces(line.description)),
    writeField('quantity', line.quantity?.toFixed(12)),
    writeField('measurementUnit', line.unit),
    writeField('netValue', 0),
    writeField('vatCategory', NO_VAT_CATEGORY),
    writeField('vatAmount', 0),
    writeElement('incomeClassification', [
      writeField('icls:classificationCategory', 'category3'),
      writeField('icls:amount', 0),
    ]),
  ]);
}

export function writeInvoice(note: SimulatedNote, options: InvoiceXmlOptions): string {
  const includesStatus = options.includesStatus && note.isDeliveryNote;
  const events = includesStatus ? note.events : [];
  return writeElement('invoice', [
    writeField('uid', createHexId(Number(note.mark), 40)),
    writeField('mark', note.mark),
    writeField('cancelledByMark', note.cancellation?.mark),
    writeParty('issuer', note.issuer),
    writeParty('counterpart', note.recipient),
    writeHeader(note),
    ...note.lines.map(writeLine),
    writeElement(
      'invoiceSummary',
      SUMMARY_FIELDS.map(name => writeField(name, 0)),
    ),
    options.includesQrUrl && writeField('qrCodeUrl', note.qrUrl),
    note.provider && writeField('downloadingInvoiceUrl', note.printedUrl),
    note.packages.length > 0 &&
      writeElement('packingsDeclarations', [writePackages('Packages', note.packages)]),
    includesStatus && writeField('invoiceDeliveryStatus', STATUS_NUMBERS[note.status]),
    events.length > 0 &&
      writeElement(
        'deliveryLifecycle',
        events.map(event => writeEvent('deliveryEvents', event)),
      ),
  ]);
}
