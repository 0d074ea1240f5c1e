import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { COMPANIES, PARTIES } from '../../../dev/platform/samples/companies';
import { getAllowedActions } from '../../../src/domain/allowedActions';
import { NOTE_STATUSES } from '../../../src/domain/note';
import { START_REQUEST } from './builders';

const { issuer, haulier, recipient } = COMPANIES;
const BOXES = [{ type: 2, quantity: 1 }];

const createStartStep = actor => (simulator, note) => simulator.registerTransfer(note, actor);
const createDeliveryStep =
  (actor, outcome = 'FULL') =>
  (simulator, note) =>
    simulator.confirmOutcome(note, actor, {
      outcome,
      packages: outcome === 'PARTIAL' ? BOXES : [],
    });
const rejectNote = (simulator, note) => simulator.rejectNote(note, recipient);
const confirmReturn = (simulator, note) => simulator.confirmReturn(note, issuer);
const cancelNote = (simulator, note) => simulator.cancelNote(note);
const recordInspection = (simulator, note) => simulator.recordUnlistedEvent(note, haulier);
const startAsHaulier = createStartStep(haulier);
const failAsHaulier = createDeliveryStep(haulier, 'NONE');

/** The expected actions of the issuer, the carrier and the recipient. */
const TABLE = {
  issued: [['start'], ['start'], ['reject']],
  inTransit: [['transfer'], ['transfer', 'delivery'], ['receiptConfirm', 'reject']],
  delivered: [[], [], ['receiptConfirm', 'reject']],
  partiallyDelivered: [['return'], ['returnStart'], ['reject']],
  deliveryFailed: [['return'], ['returnStart'], []],
  rejected: [['return'], ['returnStart'], []],
  returning: [['return'], ['transfer'], []],
  returned: [[], [], []],
  received: [[], [], []],
  completed: [[], [], []],
  cancelled: [[], [], []],
  unknown: [[], [], []],
};

function listCarrierCases(variant, carrier, options = {}) {
  const startTransport = createStartStep(carrier);
  const failDelivery = createDeliveryStep(carrier, 'NONE');
  return [
    ['issued', []],
    ['inTransit', [startTransport]],
    ['partiallyDelivered', [startTransport, createDeliveryStep(carrier, 'PARTIAL')]],
    ['deliveryFailed', [startTransport, failDelivery]],
    ['rejected', [startTransport, rejectNote]],
    ['returning', [startTransport, failDelivery, startTransport]],
    ['returned', [startTransport, failDelivery, confirmReturn]],
  ].map(([status, history]) => ({ variant, status, history, carrier, options }));
}

const CASES = [
  ...listCarrierCases('named haulier', haulier),
  ...listCarrierCases('own van', issuer),
  ...listCarrierCases('collecting recipient', recipient),
  {
    variant: 'named haulier',
    status: 'delivered',
    history: [startAsHaulier, createDeliveryStep(haulier)],
  },
  {
    variant: 'own van',
    status: 'delivered',
    history: [createStartStep(issuer), createDeliveryStep(issuer)],
    carrier: issuer,
  },
  {
    variant: 'named haulier',
    status: 'received',
    history: [startAsHaulier, createDeliveryStep(recipient)],
  },
  { variant: 'named haulier', status: 'cancelled', history: [cancelNote] },
  { variant: 'named haulier', status: 'unknown', history: [startAsHaulier, recordInspection] },
  {
    variant: 'rejected after delivery',
    status: 'rejected',
    history: [startAsHaulier, createDeliveryStep(haulier), rejectNote],
  },
  {
    variant: 'rejected before transport',
    status: 'rejected',
    history: [rejectNote],
    overrides: { carrier: [] },
  },
  {
    variant: 'earlier carrier',
    status: 'inTransit',
    history: [startAsHaulier, createStartStep(PARTIES.ferryLine)],
    overrides: { carrier: ['transfer'] },
  },
  {
    variant: 'earlier carrier',
    status: 'returning',
    history: [startAsHaulier, failAsHaulier, createStartStep(PARTIES.ferryLine)],
  },
  {
    variant: 'non-obligated recipient',
    status: 'inTransit',
    history: [startAsHaulier],
    options: { isRecipientNonObligated: true },
    overrides: { recipient: ['reject'] },
  },
  {
    variant: 'non-obligated recipient',
    status: 'completed',
    history: [startAsHaulier, createDeliveryStep(haulier)],
    options: { isRecipientNonObligated: true },
  },
  {
    variant: 'type 9.2',
    status: 'inTransit',
    history: [startAsHaulier],
    options: { invoiceType: '9.2' },
    overrides: { issuer: ['transfer', 'return'] },
  },
  {
    variant: 'reverse note',
    status: 'inTransit',
    history: [startAsHaulier],
    options: { isReverse: true },
    overrides: { issuer: ['transfer', 'return'] },
  },
];

function listRequests(action) {
  const delivery = { action, isRecipientAbsent: false, packages: [] };
  return action === 'delivery'
    ? [
        { ...delivery, outcome: 'full' },
        { ...delivery, outcome: 'partial', packages: [{ kind: 'box', count: 1 }] },
        { ...delivery, outcome: 'failed' },
      ]
    : [{ ...START_REQUEST, action, reason: 'Damaged pallets' }];
}

async function readCase({ history, options, carrier = haulier }, role) {
  const { simulator, platform } = createFakePlatform();
  const simulated = simulator.addNote({ namedCarrier: haulier, ...options });
  history.forEach(recordEvent => recordEvent(simulator, simulated));
  const company = { issuer, carrier, recipient }[role];
  const reference = { qrUrl: simulated.qrUrl };
  const state = await platform.getNote(company, reference);
  const content = await platform.getNoteContent(issuer, simulated.mark, 'outgoing');
  const actions = getAllowedActions({ state, content }, role, company.vat);
  return { platform, company, reference, state, actions };
}

test('the cases cover every status', () => {
  expect(new Set(CASES.map(({ status }) => status))).toEqual(new Set(NOTE_STATUSES));
});

describe.each(CASES)('$status, $variant', noteCase => {
  describe.each([
    ['issuer', 0],
    ['carrier', 1],
    ['recipient', 2],
  ])('the %s', (role, column) => {
    const expectedActions = noteCase.overrides?.[role] ?? TABLE[noteCase.status][column];

    test(`is offered ${expectedActions.join(' and ') || 'nothing'}`, async () => {
      const { state, actions } = await readCase(noteCase, role);
      expect(state.status).toBe(noteCase.status);
      expect(new Set(actions)).toEqual(new Set(expectedActions));
    });

    for (const request of expectedActions.flatMap(listRequests)) {
      test(`has ${[request.outcome, request.action].join(' ').trim()} accepted`, async () => {
        const { platform, company, reference } = await readCase(noteCase, role);
        const { eventMark } = await platform.declareMovement(company, reference, request);
        const { movements } = await platform.getNote(company, reference);
        expect(movements[0]).toMatchObject({ eventMark, actorVat: company.vat });
      });
    }
  });
});

test('a list of actions from the platform replaces the table', () => {
  const state = { status: 'issued', movements: [], allowedActions: ['return'] };
  expect(getAllowedActions({ state }, 'carrier', haulier.vat)).toEqual(['return']);
});
