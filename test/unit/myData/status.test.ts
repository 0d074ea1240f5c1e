import { parseStatusResponse } from '../../../src/services/platform/myData/parseStatusResponse';
import { parseXml } from '../../../src/services/xml/parseXml';
import { readFixture } from '../../fixtures/myData/readFixture';
import { MARK } from './testClient';

const CARRIER = '081726354';
const SECOND_CARRIER = '990011223';
const RECIPIENT = '802913476';
const TRANSFER = { type: 'RegisterTransfer', actorVat: CARRIER };
const RETURN_TRANSFER = { type: 'RegisterTransferReturn', actorVat: CARRIER };
const DELIVERY = { type: 'ConfirmOutcome', actorVat: CARRIER, outcome: 'FULL' };
const PARTIAL_DELIVERY = { ...DELIVERY, outcome: 'PARTIAL' };
const RECEIPT = { ...DELIVERY, actorVat: RECIPIENT };

/** Events without `at` are one minute apart, in the order given. */
function parseState(status, events = []) {
  const eventsXml = events.map(
    ({ type, actorVat, outcome, at, mark = '' }, index) => `<lifecycleHistory>
      <eventType>${type}</eventType>
      <eventTimestamp>${at ?? `2026-09-14T08:0${index}:00Z`}</eventTimestamp>
      <actorVat>${actorVat}</actorVat><mark>${mark}</mark>
      ${outcome ? `<outcomeDetails><outcome>${outcome}</outcome></outcomeDetails>` : ''}
    </lifecycleHistory>`,
  );
  return parseStatusResponse(
    parseXml(`<GetDeliveryNoteStatusResponse><invoiceMark>${MARK}</invoiceMark>
      <status>${status}</status>${eventsXml.join('')}</GetDeliveryNoteStatusResponse>`),
  );
}

function getTypesOldestFirst(events) {
  return parseState('3', events)
    .movements.map(movement => movement.type)
    .reverse();
}

describe('the status', () => {
  test.each([
    ['issued', ['REGISTERED', 'Registered', '1']],
    ['cancelled', ['CANCELLED', 'Cancelled', '2']],
    ['inTransit', ['IN_TRANSIT', 'InTransit', '3']],
    ['rejected', ['REJECTED', 'Rejected', '4']],
    ['delivered', ['DELIVERED_BY_CARRIER', 'DeliveredByCarrier', '5']],
    ['deliveryFailed', ['FAILED_DELIVERY', 'FailedDelivery', '7']],
    ['completed', ['COMPLETED', 'Completed', '8']],
    ['returning', ['IN_TRANSIT_RETURN', 'InTransit (Return)', '9']],
    ['unknown', ['ON_HOLD', 'constructor', '6', '-3']],
  ])('is %s for each of %j', (status, spellings) => {
    expect(spellings.map(text => parseState(text).status)).toEqual(spellings.map(() => status));
  });

  test.each([
    ['DeliveredByCarrier', 'delivered', [TRANSFER, DELIVERY]],
    ['DeliveredByCarrier', 'partiallyDelivered', [TRANSFER, PARTIAL_DELIVERY]],
    ['Completed', 'completed', [TRANSFER, DELIVERY]],
    ['Completed', 'received', [TRANSFER, DELIVERY, RECEIPT]],
    ['Completed', 'returned', [TRANSFER, PARTIAL_DELIVERY, { type: 'ConfirmReturn' }]],
  ])('%s is refined to %s by the history', (statusText, status, events) => {
    expect(parseState(statusText, events).status).toBe(status);
  });

  test("keeps AADE's text when it is unknown", () => {
    expect(parseState('ON_HOLD').statusText).toBe('ON_HOLD');
  });

  test('is required', () => {
    expect(() => parseState('')).toThrow('<status> is missing');
  });

  test('is read from an escaped DeliveryNoteStatusResponse', () => {
    expect(parseStatusResponse(parseXml(readFixture('statusWrapped')))).toEqual({
      mark: MARK,
      status: 'issued',
      statusText: 'REGISTERED',
      movements: [],
    });
  });
});

describe('the history', () => {
  const { movements } = parseStatusResponse(parseXml(readFixture('statusReturned')));
  const findMovement = type => movements.find(movement => movement.type === type);

  test('has one movement per event, newest first', () => {
    expect(movements.map(movement => movement.type)).toEqual([
      'return',
      'returnStart',
      'reject',
      'delivery',
      'start',
    ]);
  });

  test('gives a start its vehicle, carrier and packages', () => {
    expect(findMovement('start')).toMatchObject({
      mark: MARK,
      eventMark: '400007310060112',
      actorVat: CARRIER,
      vehiclePlate: 'NKT7314',
      trailerPlate: 'P40917',
      transportType: 'publicTruck',
      carrierVat: CARRIER,
      packages: [
        { kind: 'pallet', count: 3 },
        { kind: 'other', count: 12, title: 'Δοχεία 17 λίτρων' },
      ],
    });
  });

  test('gives a delivery its outcome and packages', () => {
    expect(findMovement('delivery')).toMatchObject({
      outcome: 'partial',
      isRecipientAbsent: true,
      packages: [{ kind: 'pallet', count: 2 }],
    });
  });

  test('gives a rejection its reason', () => {
    expect(findMovement('reject').reason).toBe('Χτυπημένα δοχεία & διαρροή');
  });

  test.each([
    [
      ['start', 'transfer'],
      [TRANSFER, { ...TRANSFER, actorVat: SECOND_CARRIER }],
    ],
    [
      ['start', 'returnStart', 'transfer'],
      [TRANSFER, RETURN_TRANSFER, RETURN_TRANSFER],
    ],
    [
      ['start', 'receiptConfirm'],
      [TRANSFER, RECEIPT],
    ],
    [
      ['start', 'delivery', 'receiptConfirm'],
      [TRANSFER, DELIVERY, DELIVERY],
    ],
  ])('is classified as %j', (types, events) => {
    expect(getTypesOldestFirst(events)).toEqual(types);
  });

  test('is classified by time, whatever order AADE lists it in', () => {
    const events = [{ ...DELIVERY, at: '2026-09-14T09:00:00Z' }, TRANSFER];
    expect(getTypesOldestFirst(events)).toEqual(['start', 'delivery']);
  });

  test('orders events of one instant by their MARKs', () => {
    const at = '2026-09-14T09:00:00Z';
    const events = [
      { ...DELIVERY, at, mark: '400007310060113' },
      { ...TRANSFER, at, mark: '400007310060112' },
    ];
    expect(getTypesOldestFirst(events)).toEqual(['start', 'delivery']);
  });

  test("keeps an unrecognised event under AADE's name", () => {
    expect(parseState('3', [{ type: 'CustomsCheck' }]).movements).toMatchObject([
      { type: 'unknown', eventName: 'CustomsCheck' },
    ]);
  });

  describe('with identical events without a MARK', () => {
    const event = { ...TRANSFER, at: '2026-09-14T07:00:00Z' };
    const getIds = events => parseState('3', events).movements.map(movement => movement.id);

    test('gives them distinct ids', () => {
      expect(new Set(getIds([event, event])).size).toBe(2);
    });

    test('keeps their ids after a later event', () => {
      expect(getIds([event, event, DELIVERY]).slice(1)).toEqual(getIds([event, event]));
    });
  });

  test.each([
    ['2026-09-14T05:12:09.4471203Z', '2026-09-14T05:12:09.447Z'],
    ['2026-09-14T05:12:09.5Z', '2026-09-14T05:12:09.500Z'],
    ['2026-09-14T01:40:00+03:00', '2026-09-13T22:40:00.000Z'],
    ['2026-09-14T10:05:31', '2026-09-14T10:05:31.000Z'],
  ])('reads the time %s as %s', (at, expected) => {
    expect(parseState('3', [{ ...TRANSFER, at }]).movements[0].at).toBe(expected);
  });

  test.each(['14/09/2026 10:05', '2026-02-30T10:00:00Z', '2026-09-14T25:00:00Z'])(
    'refuses the time %s',
    at => {
      expect(() => parseState('3', [{ ...TRANSFER, at }])).toThrow('<eventTimestamp>');
    },
  );
});
