import { NOTE_DIRECTIONS, ROLES, type Account, type AccountDefaults } from '../../domain/account';
import type { BatchItem, BatchRun, BatchSkip, BatchWork } from '../../domain/batch';
import {
  DECLARATION_STATES,
  type Declaration,
  type DeliveredLine,
  type HiddenStart,
  type LocalDetails,
} from '../../domain/declaration';
import type {
  DeclarationRequest,
  DeliveryRequest,
  TransportRequest,
} from '../../domain/declarationRequest';
import type { Failure } from '../../domain/failure';
import {
  ACTIONS,
  MOVEMENT_TYPES,
  OUTCOMES,
  PACKAGE_KINDS,
  TRANSPORT_TYPES,
  type Movement,
  type Package,
  type Vehicle,
} from '../../domain/movement';
import { NEXT_STEPS } from '../../domain/nextStep';
import {
  NOTE_STATUSES,
  UNITS,
  type Line,
  type NoteContent,
  type NoteState,
} from '../../domain/note';
import type { NoteSummary } from '../../domain/noteSummary';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS, type Settings } from '../../domain/settings';
import type { NoteLocator, StoredNote } from '../../domain/storedNote';
import {
  anyOf,
  arrayOf,
  isBoolean,
  isNumber,
  isString,
  objectOf,
  oneOf,
  optional,
  type Guard,
} from './guards';

/** A change that makes a released record fail a guard below needs a new version and a migration. */
export const STORAGE_FORMAT_VERSION = 1;

const isOptionalString = optional(isString);
const isOptionalBoolean = optional(isBoolean);
const isStringList = arrayOf(isString);

export const isSettings = objectOf<Settings>({
  language: oneOf(LANGUAGE_SETTINGS),
  appearance: oneOf(APPEARANCE_SETTINGS),
});

export const isAccount = objectOf<Account>({
  id: isString,
  label: isString,
  apiUser: isString,
  keyRef: isString,
  vat: isString,
  isActive: isBoolean,
  createdAt: isString,
});

const vehicleGuards = {
  vehiclePlate: isString,
  transportType: oneOf(TRANSPORT_TYPES),
  trailerPlate: isOptionalString,
};

export const isAccountDefaults = objectOf<AccountDefaults>({
  recentVehicles: arrayOf(objectOf<Vehicle>(vehicleGuards)),
  lastRole: optional(oneOf(ROLES)),
  lastContentDirection: optional(oneOf(NOTE_DIRECTIONS)),
});

const isPackageList = arrayOf(
  objectOf<Package>({ kind: oneOf(PACKAGE_KINDS), count: isNumber, title: isOptionalString }),
);

const lineGuards = { lineNo: isNumber, description: isString, unit: optional(oneOf(UNITS)) };

export const isNoteContent = objectOf<NoteContent>({
  mark: isString,
  number: isString,
  issueDate: isString,
  issuerVat: isString,
  issuerName: isString,
  recipientVat: isString,
  recipientName: isString,
  carrierVat: isOptionalString,
  carrierName: isOptionalString,
  loadPlace: isString,
  deliveryPlace: isString,
  vehiclePlate: isOptionalString,
  lines: arrayOf(objectOf<Line>({ ...lineGuards, quantity: optional(isNumber) })),
  packages: isPackageList,
  isReturnableInTransit: isBoolean,
  isRecipientNonObligated: isBoolean,
  qrUrl: isOptionalString,
});

const isMovement = objectOf<Movement>({
  id: isString,
  mark: isString,
  eventMark: isOptionalString,
  type: oneOf(MOVEMENT_TYPES),
  eventName: isString,
  outcome: optional(oneOf(OUTCOMES)),
  at: isString,
  actorVat: isString,
  vehiclePlate: isOptionalString,
  trailerPlate: isOptionalString,
  transportType: optional(oneOf(TRANSPORT_TYPES)),
  carrierVat: isOptionalString,
  packages: isPackageList,
  isRecipientAbsent: isOptionalBoolean,
  reason: isOptionalString,
});

const isNoteState = objectOf<NoteState>({
  mark: isString,
  status: oneOf(NOTE_STATUSES),
  statusText: isString,
  movements: arrayOf(isMovement),
  allowedActions: optional(arrayOf(oneOf(ACTIONS))),
});

const hasNoteFields = objectOf<StoredNote>({
  mark: isOptionalString,
  scannedUrls: isStringList,
  qrUrl: isOptionalString,
  issuerVat: isOptionalString,
  scannedAt: isNumber,
  state: optional(isNoteState),
  fetchedAt: optional(isNumber),
  content: optional(isNoteContent),
  providerContent: optional(isNoteContent),
  wasHidden: isOptionalBoolean,
  isUnconfirmed: isOptionalBoolean,
});

export const isStoredNote: Guard<StoredNote> = (value): value is StoredNote =>
  hasNoteFields(value) && Boolean(value.mark || value.scannedUrls.length > 0);

export const isNoteSummary = objectOf<NoteSummary>({
  ids: (value): value is NoteSummary['ids'] => isStringList(value) && value.length > 0,
  locator: anyOf<NoteLocator>(
    objectOf<{ mark: string }>({ mark: isString }),
    objectOf<{ url: string }>({ url: isString }),
  ),
  mark: isOptionalString,
  number: isOptionalString,
  otherParty: isOptionalString,
  vehiclePlate: isOptionalString,
  status: optional(oneOf(NOTE_STATUSES)),
  nextStep: optional(oneOf(NEXT_STEPS)),
  scannedAt: isNumber,
  isHidden: isOptionalBoolean,
  isUnconfirmed: isOptionalBoolean,
  searchText: isString,
});

const isTransportRequest = objectOf<TransportRequest>({
  ...vehicleGuards,
  action: oneOf(['start', 'transfer', 'returnStart']),
  carrierVat: isString,
  packages: isPackageList,
});

const isDeliveryRequest = objectOf<DeliveryRequest>({
  action: oneOf(['delivery']),
  outcome: oneOf(OUTCOMES),
  isRecipientAbsent: isBoolean,
  packages: isPackageList,
});

const isDeclarationRequest = anyOf<DeclarationRequest>(
  isTransportRequest,
  isDeliveryRequest,
  objectOf<{ action: 'reject'; reason: string }>({ action: oneOf(['reject']), reason: isString }),
  objectOf<{ action: 'receiptConfirm' | 'return' }>({
    action: oneOf(['receiptConfirm', 'return']),
  }),
);

/** A stored failure is only shown, so its details are not checked. */
const hasKind = objectOf<{ kind: string }>({ kind: isString });

const isLocalDetails = objectOf<LocalDetails>({
  reason: isOptionalString,
  lines: optional(
    arrayOf(objectOf<DeliveredLine>({ ...lineGuards, quantity: isNumber, deliveredQty: isNumber })),
  ),
});

export const isDeclaration = objectOf<Declaration>({
  id: isString,
  role: oneOf(ROLES),
  request: isDeclarationRequest,
  localDetails: optional(isLocalDetails),
  batchId: isOptionalString,
  state: oneOf(DECLARATION_STATES),
  failure: optional(hasKind as Guard<Failure>),
  sentAt: isNumber,
  checkUntil: isNumber,
  knownMovementIds: isStringList,
  acceptedAt: optional(isNumber),
  eventMark: isOptionalString,
  movementId: isOptionalString,
});

export const isHiddenStart = objectOf<HiddenStart>({ qrUrl: isString, sentAt: isNumber });

const isBatchItem = objectOf<BatchItem>({
  url: isString,
  isSelected: isBoolean,
  seenMovementIds: optional(isStringList),
  skip: optional(hasKind as Guard<BatchSkip>),
});

const isBatchRun = objectOf<BatchRun>({
  id: isString,
  source: oneOf(['group', 'scanned']),
  request: anyOf<BatchRun['request']>(isTransportRequest, isDeliveryRequest),
  items: arrayOf(isBatchItem),
  isRunning: isBoolean,
});

export const isBatchWork = objectOf<BatchWork>({
  collectedUrls: isStringList,
  run: optional(isBatchRun),
});
