import { getDefaultValues, restoreValues } from '../../../src/domain/forms/declarationValues';
import { buildContent, buildDeclaration, buildMovement, buildNote, HAULIER } from './builders';

const TRUCK = { vehiclePlate: 'XNE7710', transportType: 'publicTruck' };
const LINES = [
  { lineNo: 1, description: 'Cheese', quantity: 12.5 },
  { lineNo: 2, description: 'Freight charge' },
];
const content = buildContent({ lines: LINES, packages: [{ kind: 'box', count: 2 }] });
const issuedNote = buildNote('issued', [], { content });

function getDefaults(action, note) {
  const account = { vat: HAULIER };
  return getDefaultValues({
    action,
    role: 'carrier',
    account,
    note,
    recentVehicles: [TRUCK],
    decimalSeparator: ',',
  });
}

describe('defaults', () => {
  test("the account's last vehicle and own VAT", () => {
    expect(getDefaults('start', issuedNote)).toMatchObject({ ...TRUCK, carrierVat: HAULIER });
  });

  test("the note's vehicle has priority over the account's", () => {
    const note = buildNote('issued', [], { content: buildContent({ vehiclePlate: 'HKP4821' }) });
    expect(getDefaults('start', note).vehiclePlate).toBe('HKP4821');
  });

  test("ΑΝΕΥ on the note leaves the account's vehicle", () => {
    const note = buildNote('issued', [], { content: buildContent({ vehiclePlate: 'ΑΝΕΥ' }) });
    expect(getDefaults('start', note)).toMatchObject(TRUCK);
  });

  test('a transfer does not propose the vehicle that holds the goods', () => {
    const note = buildNote('inTransit', [buildMovement('start', HAULIER, TRUCK)]);
    expect(getDefaults('transfer', note).vehiclePlate).toBe('');
  });

  test('the packages last declared have priority over those on the document', () => {
    const start = buildMovement('start', HAULIER, { packages: [{ kind: 'pallet', count: 3 }] });
    expect(getDefaults('delivery', buildNote('inTransit', [start], { content })).packages).toEqual([
      { kind: 'pallet', title: '', count: '3', declaredCount: 3 },
    ]);
  });

  test('each line with goods starts at its declared quantity', () => {
    expect(getDefaults('delivery', issuedNote).lineQuantities).toEqual(['12,5']);
  });

  test("the provider's copy sets no value", () => {
    const providerContent = { ...content, vehiclePlate: 'HKP4821' };
    const note = buildNote('issued', [], { content: undefined, providerContent });
    expect(getDefaults('start', note)).toMatchObject({
      ...TRUCK,
      packages: [],
      lineQuantities: [],
    });
  });
});

describe('the input of an earlier attempt', () => {
  function restoreAttempt(declaration) {
    return restoreValues(
      getDefaults(declaration.request.action, issuedNote),
      declaration,
      issuedNote,
      ',',
    );
  }

  test('a start keeps its vehicle', () => {
    expect(restoreAttempt(buildDeclaration()).vehiclePlate).toBe('HKP4821');
  });

  test('a start sent without packages does not get the default ones', () => {
    expect(restoreAttempt(buildDeclaration()).packages).toEqual([]);
  });

  test('a partial delivery keeps its quantities and packages', () => {
    const request = {
      action: 'delivery',
      outcome: 'partial',
      packages: [{ kind: 'box', count: 1 }],
    };
    const localDetails = { lines: [{ ...LINES[0], deliveredQty: 2.5 }] };
    expect(restoreAttempt(buildDeclaration({ request, localDetails }))).toMatchObject({
      outcome: 'partial',
      lineQuantities: ['2,5'],
      packages: [{ count: '1', declaredCount: 2 }],
    });
  });
});
