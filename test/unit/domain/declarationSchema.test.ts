import { createDeclarationSchema } from '../../../src/domain/forms/declarationSchema';
import { HAULIER } from './builders';

const LINES = [{ lineNo: 1, description: 'Olive oil', quantity: 5 }];
const buildBoxes = count => ({ kind: 'box', title: '', count, declaredCount: 2 });

function validateForm(action, changes = {}, lines = LINES) {
  const values = {
    vehiclePlate: 'ηκρ-4821',
    transportType: 'privateTruck',
    trailerPlate: '',
    carrierVat: `EL${HAULIER}`,
    packages: [buildBoxes('2')],
    outcome: 'full',
    isRecipientAbsent: false,
    lineQuantities: lines.map(() => '5'),
    reason: '',
    ...changes,
  };
  const { value, error } = createDeclarationSchema(action, values, lines).validate(values);
  return error ? error.message : value;
}

describe('transport', () => {
  test('the request holds the normalised values', () => {
    expect(validateForm('start').request).toEqual({
      action: 'start',
      vehiclePlate: 'HKP4821',
      transportType: 'privateTruck',
      carrierVat: HAULIER,
      packages: [{ kind: 'box', count: 2 }],
    });
  });

  test('a plate is required', () => {
    expect(validateForm('transfer', { vehiclePlate: '' })).toBe('plateRequired');
  });

  test('a count of 0 is left out', () => {
    expect(validateForm('start', { packages: [buildBoxes('0')] }).request.packages).toEqual([]);
  });

  test('a ship has no trailer', () => {
    const { request } = validateForm('start', { transportType: 'ship', trailerPlate: 'P1234' });
    expect(request.trailerPlate).toBeUndefined();
  });

  test('an added package of another kind needs a title', () => {
    const packages = [{ kind: 'other', title: '', count: '1' }];
    expect(validateForm('start', { packages })).toBe('packageTitleRequired');
  });
});

describe('partial delivery', () => {
  const validatePartial = (changes, lines?) =>
    validateForm('delivery', { outcome: 'partial', ...changes }, lines);

  test('the quantities stay on the phone and the packages are sent', () => {
    expect(validatePartial({ lineQuantities: ['3'], packages: [buildBoxes('1')] })).toEqual({
      request: {
        action: 'delivery',
        outcome: 'partial',
        isRecipientAbsent: false,
        packages: [{ kind: 'box', count: 1 }],
      },
      localDetails: { lines: [{ ...LINES[0], deliveredQty: 3 }] },
    });
  });

  test('it is sent as full when nothing is short', () => {
    expect(validatePartial({}).request.outcome).toBe('full');
  });

  test('it stays partial when the lines are unknown', () => {
    expect(validatePartial({}, []).request.outcome).toBe('partial');
  });

  test.each([
    ['short packages alone', { packages: [buildBoxes('1')] }, 'linesNotShort'],
    ['no package', { lineQuantities: ['3'], packages: [buildBoxes('0')] }, 'packagesRequired'],
    ['more than the declared quantity', { lineQuantities: ['6'] }, 'quantityTooLarge'],
  ])('%s is an error', (_name, changes, expected) => {
    expect(validatePartial(changes)).toBe(expected);
  });
});

describe('reasons', () => {
  test.each([
    ['delivery', 250],
    ['return', 250],
    ['reject', 150],
  ])('%s takes at most %d characters', (action, maxLength) => {
    const validateLength = length =>
      validateForm(action, { outcome: 'failed', reason: 'x'.repeat(length) });
    expect(validateLength(maxLength)).toHaveProperty('request');
    expect(validateLength(maxLength + 1)).toBe('reasonTooLong');
  });

  test.each(['delivery', 'reject'])('%s requires one', action => {
    expect(validateForm(action, { outcome: 'failed', reason: ' ' })).toBe('reasonRequired');
  });

  test('a return requires none', () => {
    expect(validateForm('return')).toEqual({ request: { action: 'return' } });
  });

  test('the reason of a failed delivery stays on the phone', () => {
    const { request, localDetails } = validateForm('delivery', {
      outcome: 'failed',
      reason: 'Closed',
    });
    expect([request.reason, localDetails.reason]).toEqual([undefined, 'Closed']);
  });
});

test('a receipt ignores every field', () => {
  expect(validateForm('receiptConfirm', { vehiclePlate: '' })).toEqual({
    request: { action: 'receiptConfirm' },
  });
});
