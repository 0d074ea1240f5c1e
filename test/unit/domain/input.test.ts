import fc from 'fast-check';
import { formatQuantityInput, parseCount, parseQuantity } from '../../../src/domain/input/quantity';
import { cleanText, parseCredential } from '../../../src/domain/input/text';
import { hasWrongCheckDigit, parseVat } from '../../../src/domain/input/vat';
import {
  parsePlate,
  parseTrailerPlate,
  parseVehicleNumber,
} from '../../../src/domain/input/vehicle';

describe('VAT', () => {
  test.each(['EL 998-123-451', 'el998123451', 'ΕΛ998123451', 'GR998123451', 'ΑΦΜ: 998123451\n'])(
    '%j is 998123451',
    text => {
      expect(parseVat(text)).toEqual({ value: '998123451' });
    },
  );

  test.each([
    ['99812345', 'vatLength'],
    ['9981234510', 'vatLength'],
    ['DE998123451', 'vatLength'],
    ['000000000', 'vatZero'],
  ])('%s is refused as %s', (text, error) => {
    expect(parseVat(text)).toEqual({ error });
  });

  test('a wrong check digit does not block', () => {
    expect(parseVat('123456789')).toEqual({ value: '123456789' });
  });

  test.each([
    ['123456789', true],
    ['998123451', false],
    ['997654320', false],
    ['1234', false],
  ])('the check digit warning for %s is %s', (text, expected) => {
    expect(hasWrongCheckDigit(text)).toBe(expected);
  });
});

describe('plate', () => {
  test.each(['ηκρ-4821', 'hkp 4821', 'ΗΚΡ 4821', 'ήκρ4821'])('%s is HKP4821', text => {
    expect(parsePlate(text)).toEqual({ value: 'HKP4821' });
  });

  test('every Greek look-alike becomes Latin', () => {
    expect(['ΑΒΕΖΗΙΚ', 'ΜΝΟΡΤΥΧ'].map(parsePlate)).toEqual([
      { value: 'ABEZHIK' },
      { value: 'MNOPTYX' },
    ]);
  });

  test('a plate with another Greek letter stays Greek', () => {
    expect(parsePlate('δοκ 12')).toEqual({ value: 'ΔΟΚ12' });
  });

  test.each([
    [' - ', 'plateRequired'],
    ['άνευ', 'plateRequired'],
    ['A', 'plateLength'],
    ['ABC12345678', 'plateLength'],
    ['AB<12', 'plateCharacters'],
  ])('%j is refused as %s', (text, error) => {
    expect(parsePlate(text)).toEqual({ error });
  });
});

test('a trailer plate of ΑΝΕΥ means no trailer', () => {
  expect(parseTrailerPlate('ΑΝΕΥ')).toEqual({ value: '' });
});

describe('vehicle without a plate', () => {
  test.each(['ship', 'train', 'aeroplane'])('a %s takes free text', transportType => {
    expect(parseVehicleNumber(' Blue Star  Delos', transportType)).toEqual({
      value: 'Blue Star Delos',
    });
  });

  test('free text has at most 50 characters', () => {
    expect(parseVehicleNumber('x'.repeat(51), 'ship')).toEqual({ error: 'vehicleTooLong' });
  });

  test('no vehicle is sent as ΑΝΕΥ', () => {
    expect(parseVehicleNumber('', 'noVehicle')).toEqual({ value: 'ΑΝΕΥ' });
  });
});

describe('quantity', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['0.250', 0.25],
    ['0', 0],
  ])('%s is %d', (text, value) => {
    expect(parseQuantity(text, 2000)).toEqual({ value });
  });

  test.each([
    ['1.250', 'quantityAmbiguous'],
    ['1,250', 'quantityAmbiguous'],
    ['2001', 'quantityTooLarge'],
    ['', 'quantityInvalid'],
    ['-1', 'quantityInvalid'],
    ['1e3', 'quantityInvalid'],
    ['1,2,3', 'quantityInvalid'],
  ])('%j is refused as %s', (text, error) => {
    expect(parseQuantity(text, 2000)).toEqual({ error });
  });

  test('1,250 is a decimal when 1250 exceeds the maximum', () => {
    expect(parseQuantity('1,250', 5)).toEqual({ value: 1.25 });
  });

  test('a formatted quantity of up to 12 decimal places parses to itself', () => {
    const quantity = fc
      .tuple(fc.oneof(fc.nat(9999), fc.nat(1e14)), fc.nat(12))
      .map(([digits, placeCount]) => Number(`${digits}e-${placeCount}`));
    fc.assert(
      fc.property(quantity, fc.constantFrom(',', '.'), (value, separator) => {
        expect(parseQuantity(formatQuantityInput(value, separator), Infinity)).toEqual({ value });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test.each([
  ['', { value: 0 }],
  ['12', { value: 12 }],
  ['1,5', { error: 'countInvalid' }],
  ['1000000', { error: 'countInvalid' }],
])('a package count of %j gives %j', (text, expected) => {
  expect(parseCount(text)).toEqual(expected);
});

describe('username and key', () => {
  test('spaces and line breaks around the text are trimmed', () => {
    expect(parseCredential(' abc123\r\n')).toEqual({ value: 'abc123' });
  });

  test.each(['κλειδί', 'abc\n123'])('%j is not printable ASCII', text => {
    expect(parseCredential(text)).toEqual({ error: 'credentialCharacters' });
  });
});

describe('reason', () => {
  test('markup characters, quotes and emoji are kept', () => {
    expect(cleanText('<2> & "wet" 📦')).toBe('<2> & "wet" 📦');
  });

  test('control characters are dropped', () => {
    expect(cleanText('we\u0000t\u001b\u200b')).toBe('wet');
  });
});
