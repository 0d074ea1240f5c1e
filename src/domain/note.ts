import type { Action, Movement, Package } from './movement';

export const NOTE_STATUSES = [
  'issued',
  'inTransit',
  'delivered',
  'partiallyDelivered',
  'deliveryFailed',
  'rejected',
  'returning',
  'returned',
  'received',
  'completed',
  'cancelled',
  'unknown',
] as const;
export type NoteStatus = (typeof NOTE_STATUSES)[number];

export const UNITS = ['pieces', 'kg', 'litres', 'metres', 'squareMetres', 'cubicMetres'] as const;
export type Unit = (typeof UNITS)[number];

export interface Line {
  lineNo: number;
  /** Empty when the document has none. */
  description: string;
  /** Absent on a line without goods, such as a service charge. */
  quantity?: number;
  unit?: Unit;
}

/** The issued document. It never changes. A text that the document lacks is an empty string. */
export interface NoteContent {
  mark: string;
  /** Series and serial number as printed, such as `ΔΑ 1042`. */
  number: string;
  /** Calendar day, `YYYY-MM-DD`. */
  issueDate: string;
  issuerVat: string;
  issuerName: string;
  /** Empty for a recipient without a VAT number. */
  recipientVat: string;
  recipientName: string;
  carrierVat?: string;
  carrierName?: string;
  loadPlace: string;
  deliveryPlace: string;
  vehiclePlate?: string;
  lines: Line[];
  packages: Package[];
  /** Type 9.2 or a reverse note: the issuer may confirm its return while it is in transit. */
  isReturnableInTransit: boolean;
  /** The recipient does not confirm receipt: the carrier's delivery completes the note. */
  isRecipientNonObligated: boolean;
  /** The note's URL on AADE's host, when the document carries it. */
  qrUrl?: string;
}

/** Where a note stands, as one status read reports it. */
export interface NoteState {
  mark: string;
  status: NoteStatus;
  /** AADE's own text for the status, shown when `status` is `unknown`. */
  statusText: string;
  /** Newest first. */
  movements: Movement[];
  /** When the platform lists the allowed actions, they replace the app's table. */
  allowedActions?: Action[];
}

/** How AADE addresses a note. A MARK serves only the status read and a rejection. */
export type NoteReference = { qrUrl: string } | { mark: string; issuerVat?: string };

/** Completed and cancelled notes accept no further declaration. */
export function isClosedStatus(status: NoteStatus | undefined): boolean {
  return (
    status === 'received' ||
    status === 'returned' ||
    status === 'completed' ||
    status === 'cancelled'
  );
}
