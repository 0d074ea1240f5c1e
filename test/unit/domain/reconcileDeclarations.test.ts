import { reconcileDeclarations } from '../../../src/domain/reconcileDeclarations';
import { buildDeclaration, buildMovement, HAULIER, ISSUER } from './builders';

const start = buildMovement('start', HAULIER, { vehiclePlate: 'HKP4821', eventMark: '7' });
const buildDelivery = (outcome, count?) => ({
  outcome,
  packages: count ? [{ kind: 'box', count }] : [],
});

function listMovementIds(declarations, movements) {
  return reconcileDeclarations(declarations, movements, HAULIER, 5000).map(
    ({ movementId }) => movementId,
  );
}

test('a new event by this VAT with the same vehicle makes a declaration accepted', () => {
  const declaration = buildDeclaration({ failure: { kind: 'timeout' } });
  expect(reconcileDeclarations([declaration], [start], HAULIER, 5000)).toMatchObject([
    { state: 'accepted', movementId: 'start', acceptedAt: 5000, failure: undefined },
  ]);
});

test.each([
  ['a start that AADE recorded as a return leg', { type: 'returnStart' }],
  ['a plate in Greek letters', { vehiclePlate: 'ΗΚΡ-4821' }],
  ['an event without details', { vehiclePlate: undefined }],
])('%s matches', (_name, changes) => {
  expect(listMovementIds([buildDeclaration()], [{ ...start, ...changes }])).toEqual(['start']);
});

test.each([
  ['another company', { actorVat: ISSUER }],
  ['another vehicle', { vehiclePlate: 'XNE7710' }],
  ['another call', { type: 'delivery' }],
])('an event of %s does not match', (_name, changes) => {
  expect(listMovementIds([buildDeclaration()], [{ ...start, ...changes }])).toEqual([undefined]);
});

test('an event that existed before sending does not match', () => {
  expect(listMovementIds([buildDeclaration({ knownMovementIds: ['start'] })], [start])).toEqual([
    undefined,
  ]);
});

test('a refused declaration takes no event', () => {
  expect(listMovementIds([buildDeclaration({ state: 'refused' })], [start])).toEqual([undefined]);
});

test.each([
  ['the same outcome and count', buildDelivery('partial', 1), 'delivery'],
  ['another outcome', buildDelivery('failed'), undefined],
  ['another package count', buildDelivery('partial', 2), undefined],
])('a partial delivery and an event with %s', (_name, details, expected) => {
  const declaration = buildDeclaration({
    request: { action: 'delivery', ...buildDelivery('partial', 1) },
  });
  expect(listMovementIds([declaration], [buildMovement('delivery', HAULIER, details)])).toEqual([
    expected,
  ]);
});

test('of two unconfirmed attempts the latest takes the one event', () => {
  expect(
    listMovementIds([buildDeclaration(), buildDeclaration({ id: 'second' })], [start]),
  ).toEqual([undefined, 'start']);
});

test.each([
  ['with', '7'],
  ['without', undefined],
])(
  'a declaration accepted %s a MARK keeps its event from a later unconfirmed one',
  (_name, eventMark) => {
    const declarations = [
      buildDeclaration({ state: 'accepted', eventMark }),
      buildDeclaration({ id: 'second' }),
    ];
    expect(listMovementIds(declarations, [start])).toEqual(['start', undefined]);
  },
);

test('a declaration that an app kill interrupted becomes unconfirmed', () => {
  const [{ state }] = reconcileDeclarations(
    [buildDeclaration({ state: 'sending' })],
    [],
    HAULIER,
    0,
  );
  expect(state).toBe('unconfirmed');
});
