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
  createArrayGuard,
  createEnumGuard,
  createObjectGuard,
  createOptionalGuard,
  createUnionGuard,
  isBoolean,
  isNumber,
  isString,
  type Guard,
} from './guards';

/** A change that makes a released record fail a guard below needs a new version and a migration. */
export const STORAGE_FORMAT_VERSION = 1;

const isOptionalString = createOptionalGuard(isString);
const isOptionalNumber = createOptionalGuard(isNumber);
const isOptionalBoolean = createOptionalGuard(isBoolean);
const isStringList = createArrayGuard(isString);

export const isSettings = createObjectGuard<Settings>({
  language: createEnumGuard(LANGUAGE_SETTINGS),
  appearance: createEnumGuard(APPEARANCE_SETTINGS),
});

export const isAccount = createObjectGuard<Account>({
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
  transportType: createEnumGuard(TRANSPORT_TYPES),
  trailerPlate: isOptionalString,
};

export const isAccountDefaults = createObjectGuard<AccountDefaults>({
  recentVehicles: createArrayGuard(createObjectGuard<Vehicle>(vehicleGuards)),
  lastRole: createOptionalGuard(createEnumGuard(ROLES)),
  lastContentDirection: createOptionalGuard(createEnumGuard(NOTE_DIRECTIONS)),
});

const isPackageList = createArrayGuard(
  createObjectGuard<Package>({
    kind: createEnumGuard(PACKAGE_KINDS),
    count: isNumber,
    title: isOptionalString,
  }),
);

const lineGuards = {
  lineNo: isNumber,
  description: isString,
  unit: createOptionalGuard(createEnumGuard(UNITS)),
};

export const isNoteContent = createObjectGuard<NoteContent>({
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
  lines: createArrayGuard(createObjectGuard<Line>({ ...lineGuards, quantity: isOptionalNumber })),
  packages: isPackageList,
  isReturnableInTransit: isBoolean,
  isRecipientNonObligated: isBoolean,
  qrUrl: isOptionalString,
});

const isMovement = createObjectGuard<Movement>({
  id: isString,
  mark: isString,
  eventMark: isOptionalString,
  type: createEnumGuard(MOVEMENT_TYPES),
  eventName: isString,
  outcome: createOptionalGuard(createEnumGuard(OUTCOMES)),
  at: isString,
  actorVat: isString,
  vehiclePlate: isOptionalString,
  trailerPlate: isOptionalString,
  transportType: createOptionalGuard(createEnumGuard(TRANSPORT_TYPES)),
  carrierVat: isOptionalString,
  packages: isPackageList,
  isRecipientAbsent: isOptionalBoolean,
  reason: isOptionalString,
});

const isNoteState = createObjectGuard<NoteState>({
  mark: isString,
  status: createEnumGuard(NOTE_STATUSES),
  statusText: isString,
  movements: createArrayGuard(isMovement),
  allowedActions: createOptionalGuard(createArrayGuard(createEnumGuard(ACTIONS))),
});

const hasNoteFields = createObjectGuard<StoredNote>({
  mark: isOptionalString,
  scannedUrls: isStringList,
  qrUrl: isOptionalString,
  issuerVat: isOptionalString,
  scannedAt: isNumber,
  state: createOptionalGuard(isNoteState),
  fetchedAt: isOptionalNumber,
  content: createOptionalGuard(isNoteContent),
  providerContent: createOptionalGuard(isNoteContent),
  wasHidden: isOptionalBoolean,
  isUnconfirmed: isOptionalBoolean,
  isStateOutdated: isOptionalBoolean,
});

export const isStoredNote: Guard<StoredNote> = (value): value is StoredNote =>
  hasNoteFields(value) && Boolean(value.mark || value.scannedUrls.length > 0);

export const isNoteSummary = createObjectGuard<NoteSummary>({
  ids: (value): value is NoteSummary['ids'] => isStringList(value) && value.length > 0,
  locator: createUnionGuard<NoteLocator>(
    createObjectGuard<{ mark: string }>({ mark: isString }),
    createObjectGuard<{ url: string }>({ url: isString }),
  ),
  mark: isOptionalString,
  number: isOptionalString,
  otherParty: isOptionalString,
  vehiclePlate: isOptionalString,
  status: createOptionalGuard(createEnumGuard(NOTE_STATUSES)),
  nextStep: createOptionalGuard(createEnumGuard(NEXT_STEPS)),
  scannedAt: isNumber,
  isHidden: isOptionalBoolean,
  isUnconfirmed: isOptionalBoolean,
  isStateOutdated: isOptionalBoolean,
  searchText: isString,
});

const isTransportRequest = createObjectGuard<TransportRequest>({
  ...vehicleGuards,
  action: createEnumGuard(['start', 'transfer', 'returnStart']),
  carrierVat: isString,
  packages: isPackageList,
});

const isDeliveryRequest = createObjectGuard<DeliveryRequest>({
  action: createEnumGuard(['delivery']),
  outcome: createEnumGuard(OUTCOMES),
  isRecipientAbsent: isBoolean,
  packages: isPackageList,
});

const isDeclarationRequest = createUnionGuard<DeclarationRequest>(
  isTransportRequest,
  isDeliveryRequest,
  createObjectGuard<{ action: 'reject'; reason: string }>({
    action: createEnumGuard(['reject']),
    reason: isString,
  }),
  createObjectGuard<{ action: 'receiptConfirm' | 'return' }>({
    action: createEnumGuard(['receiptConfirm', 'return']),
  }),
);

/** A stored failure is only shown, so its details are not checked. */
const hasKind = createObjectGuard<{ kind: string }>({ kind: isString });

const isLocalDetails = createObjectGuard<LocalDetails>({
  reason: isOptionalString,
  lines: createOptionalGuard(
    createArrayGuard(
      createObjectGuard<DeliveredLine>({
        ...lineGuards,
        quantity: isNumber,
        deliveredQty: isNumber,
      }),
    ),
  ),
});

export const isDeclaration = createObjectGuard<Declaration>({
  id: isString,
  role: createEnumGuard(ROLES),
  request: isDeclarationRequest,
  localDetails: createOptionalGuard(isLocalDetails),
  batchId: isOptionalString,
  state: createEnumGuard(DECLARATION_STATES),
  failure: createOptionalGuard(hasKind as Guard<Failure>),
  sentAt: isNumber,
  checkUntil: isNumber,
  knownMovementIds: isStringList,
  acceptedAt: isOptionalNumber,
  eventMark: isOptionalString,
  movementId: isOptionalString,
});

export const isHiddenStart = createObjectGuard<HiddenStart>({ qrUrl: isString, sentAt: isNumber });

const isBatchItem = createObjectGuard<BatchItem>({
  url: isString,
  isSelected: isBoolean,
  seenMovementIds: createOptionalGuard(isStringList),
  skip: createOptionalGuard(hasKind as Guard<BatchSkip>),
});

const isBatchRun = createObjectGuard<BatchRun>({
  id: isString,
  source: createEnumGuard(['group', 'scanned']),
  request: createUnionGuard<BatchRun['request']>(isTransportRequest, isDeliveryRequest),
  items: createArrayGuard(isBatchItem),
  isRunning: isBoolean,
});

export const isBatchWork = createObjectGuard<BatchWork>({
  collectedUrls: isStringList,
  run: createOptionalGuard(isBatchRun),
});
