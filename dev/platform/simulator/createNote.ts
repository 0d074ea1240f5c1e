import { COMPANIES } from '../samples/companies';
import { getGreekDay } from './greekDay';
import { UNIT, type SimulatedNote } from './model';
import { createNoteUrl, createProviderUrl } from './urls';

type DerivedField = 'mark' | 'printedUrl' | 'documentVisibleAt' | 'events' | 'cancellation';

export interface NoteOptions extends Partial<Omit<SimulatedNote, DerivedField>> {
  /** A provider link of any shape. `provider` then defaults to `xml`. */
  providerUrl?: string;
  /** The document calls omit the note for this long. `Infinity` hides it permanently. */
  documentDelayMs?: number;
}

/** By default: a type 1.1 delivery note of today, from the sample issuer to the sample recipient. */
export function createNote(
  mark: string,
  serialNumber: number,
  options: NoteOptions,
): SimulatedNote {
  const {
    providerUrl,
    provider = providerUrl ? 'xml' : undefined,
    documentDelayMs,
    issuer = COMPANIES.issuer,
    qrUrl = createNoteUrl(mark),
    ...fields
  } = options;
  return {
    mark,
    qrUrl,
    printedUrl: providerUrl ?? (provider ? createProviderUrl(provider, mark, issuer.vat) : qrUrl),
    provider,
    series: 'ΔΑ',
    serialNumber: String(serialNumber),
    issueDate: getGreekDay(Date.now()),
    invoiceType: '1.1',
    isDeliveryNote: true,
    isReverse: false,
    isRecipientNonObligated: false,
    issuer,
    recipient: COMPANIES.recipient,
    lines: [
      { description: 'Olive oil, 5 L tin', quantity: 5, unit: UNIT.pieces },
      { description: 'Graviera cheese', quantity: 12.5, unit: UNIT.kg },
    ],
    packages: [],
    documentVisibleAt: documentDelayMs ? Date.now() + documentDelayMs : 0,
    status: 'Registered',
    events: [],
    ...fields,
  };
}
