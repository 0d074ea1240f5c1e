export const ISSUER = '998123451';
export const HAULIER = '997654320';
export const RECIPIENT = '996543216';
export const MARK = '400001958310427';

export const START_REQUEST = {
  action: 'start',
  vehiclePlate: 'HKP4821',
  transportType: 'privateTruck',
  carrierVat: HAULIER,
  packages: [],
};

export function buildMovement(type, actorVat, fields = {}) {
  return {
    id: type,
    mark: MARK,
    type,
    eventName: type,
    at: '2026-02-03T08:00:00.000Z',
    actorVat,
    packages: [],
    ...fields,
  };
}

export function buildContent(fields = {}) {
  return {
    mark: MARK,
    number: 'ΔΑ 1042',
    issueDate: '2026-02-03',
    issuerVat: ISSUER,
    issuerName: 'Κρητική Γη',
    recipientVat: RECIPIENT,
    recipientName: 'Marina Market',
    loadPlace: 'Heraklion',
    deliveryPlace: 'Chania',
    lines: [],
    packages: [],
    isReturnableInTransit: false,
    isRecipientNonObligated: false,
    ...fields,
  };
}

/** `history` is oldest first. */
export function buildNote(status, history = [], fields = {}) {
  const state = { mark: MARK, status, statusText: status, movements: [...history].reverse() };
  return { mark: MARK, scannedUrls: [], scannedAt: 0, state, content: buildContent(), ...fields };
}

/** By default an unconfirmed start whose check period ends at 60,000. */
export function buildDeclaration(fields = {}) {
  return {
    id: 'first',
    role: 'carrier',
    request: START_REQUEST,
    state: 'unconfirmed',
    sentAt: 0,
    checkUntil: 60_000,
    knownMovementIds: [],
    ...fields,
  };
}
