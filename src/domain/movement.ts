export const ACTIONS = [
  'start',
  'transfer',
  'delivery',
  'returnStart',
  'return',
  'receiptConfirm',
  'reject',
] as const;
export type Action = (typeof ACTIONS)[number];

export const MOVEMENT_TYPES = [...ACTIONS, 'unknown'] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** The three actions that share one AADE call. AADE picks the meaning from the note's status. */
export type TransportAction = 'start' | 'transfer' | 'returnStart';

export const OUTCOMES = ['full', 'partial', 'failed'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const TRANSPORT_TYPES = [
  'publicTruck',
  'privateTruck',
  'ship',
  'train',
  'aeroplane',
  'other',
  'noVehicle',
] as const;
export type TransportType = (typeof TRANSPORT_TYPES)[number];

export const PACKAGE_KINDS = ['pallet', 'box', 'crate', 'barrel', 'sack', 'other'] as const;
export type PackageKind = (typeof PACKAGE_KINDS)[number];

export interface Package {
  kind: PackageKind;
  count: number;
  /** Free text that names a package of kind `other`. */
  title?: string;
}

export interface Vehicle {
  vehiclePlate: string;
  transportType: TransportType;
  trailerPlate?: string;
}

/** One event of AADE's history. The app never makes one up. */
export interface Movement {
  /** Unique within the note and the same on every read. */
  id: string;
  /** MARK of the note. */
  mark: string;
  /** MARK that AADE gave to this event. */
  eventMark?: string;
  type: MovementType;
  /** AADE's name for the event, shown when `type` is `unknown`. */
  eventName: string;
  outcome?: Outcome;
  /** ISO 8601 in UTC. */
  at: string;
  actorVat: string;
  vehiclePlate?: string;
  trailerPlate?: string;
  transportType?: TransportType;
  carrierVat?: string;
  packages: Package[];
  isRecipientAbsent?: boolean;
  reason?: string;
}

export function isTransportAction(type: MovementType): type is TransportAction {
  return type === 'start' || type === 'transfer' || type === 'returnStart';
}
