/** The simulator's records. They use AADE's terms and codes, and share no type with the app. */

export interface Address {
  street: string;
  /** Documents carry `-` when it is absent. */
  number?: string;
  postalCode: string;
  city: string;
}

export interface Party {
  vat: string;
  name: string;
  address?: Address;
}

/** A party with a myDATA API user. It can be passed wherever the app expects `Credentials`. */
export interface Company extends Party {
  apiUser: string;
  apiKey: string;
}

export const TRANSPORT_TYPE = {
  publicTruck: 1,
  privateTruck: 2,
  ship: 3,
  train: 4,
  aeroplane: 5,
  other: 6,
  noVehicle: 7,
} as const;

export const PACKAGING = { pallet: 1, box: 2, crate: 3, barrel: 4, sack: 5, other: 6 } as const;

export const UNIT = {
  pieces: 1,
  kg: 2,
  litres: 3,
  metres: 4,
  squareMetres: 5,
  cubicMetres: 6,
  otherPieces: 7,
} as const;

export interface Packaging {
  /** A value of PACKAGING. */
  type: number;
  quantity: number;
  title?: string;
}

export interface DocumentLine {
  description: string;
  quantity?: number;
  /** A value of UNIT. */
  unit?: number;
}

export type DeliveryStatus =
  | 'Registered'
  | 'Cancelled'
  | 'InTransit'
  | 'Rejected'
  | 'DeliveredByCarrier'
  | 'FailedDelivery'
  | 'Completed'
  | 'InTransitReturn'
  /** Not in AADE's list: it stands for a status added by a later API version. */
  | 'UnderInspection';

export type EventType =
  | 'RegisterTransfer'
  | 'RegisterTransferReturn'
  | 'ConfirmOutcome'
  | 'Rejection'
  | 'ConfirmReturn'
  /** Not in AADE's list: it stands for an event added by a later API version. */
  | 'RoadsideInspection';

export interface TransportDetails {
  vehicleNumber: string;
  /** A value of TRANSPORT_TYPE. */
  transportType: number;
  carrierVat: string;
  trailerNumber?: string;
  packages: Packaging[];
}

export interface OutcomeDetails {
  outcome: 'FULL' | 'PARTIAL' | 'NONE';
  isWithoutRecipient: boolean;
  packages: Packaging[];
}

export type Declaration =
  | { method: 'RegisterTransfer'; transport: TransportDetails }
  | { method: 'ConfirmDeliveryOutcome'; delivery: OutcomeDetails }
  | { method: 'RejectDeliveryNote'; reason?: string }
  | { method: 'ConfirmDeliveryReturn' };

export interface SimulatedEvent {
  type: EventType;
  mark: string;
  /** Epoch milliseconds. */
  at: number;
  actorVat: string;
  transport?: TransportDetails;
  delivery?: OutcomeDetails;
  reason?: string;
}

/** `xml` serves the myDATA XML and a page, `html` serves only the page, `down` answers 503. */
export type ProviderBehavior = 'xml' | 'html' | 'down';

/** The simulator updates `status`, `events` and `cancellation` in place. */
export interface SimulatedNote {
  mark: string;
  /** The note's URL on AADE's host. */
  qrUrl: string;
  /** The text of the QR code on the paper: the provider's link if there is one, else `qrUrl`. */
  printedUrl: string;
  provider?: ProviderBehavior;
  series: string;
  serialNumber: string;
  /** Greek calendar day, `YYYY-MM-DD`. */
  issueDate: string;
  invoiceType: string;
  isDeliveryNote: boolean;
  isReverse: boolean;
  isRecipientNonObligated: boolean;
  issuer: Party;
  recipient: Party;
  namedCarrier?: Party;
  vehicleNumber?: string;
  lines: DocumentLine[];
  packages: Packaging[];
  /** Epoch milliseconds from which the document calls return the note. */
  documentVisibleAt: number;
  status: DeliveryStatus;
  /** Oldest first. */
  events: SimulatedEvent[];
  cancellation?: { mark: string; date: string };
}

export interface SimulatedGroup {
  groupId: string;
  /** The text of the group's QR code. */
  qrUrl: string;
  memberUrls: string[];
  creatorVat: string;
  createdAt: number;
  expiresAt: number;
}
