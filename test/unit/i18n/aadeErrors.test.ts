import { createI18n } from '../../../src/i18n/createI18n';
import { describeFailure } from '../../../src/i18n/describeFailure';

/** AADE's documented error codes. The codes of one row have one meaning for the user. */
const CODES_BY_MEANING = {
  'malformed request': [100, 101, 823, 824],
  'VAT number not active': [102],
  'document not found': [104],
  'caller may not act for the VAT number': [105],
  'QR code unknown': [806, 807, 808],
  'group unknown or expired': [820],
  'not a delivery note': [805],
  'type cannot be rejected': [804],
  'not in this status': [800, 802, 822, 828, 834],
  cancelled: [809, 821, 825],
  rejected: [810],
  completed: [811, 826],
  failed: [812],
  'not started': [813, 827],
  'full delivery already declared': [819],
  'partial delivery already declared': [831],
  'recipient only': [803],
  'issuer only': [829],
  'carrier only': [817, 818, 830, 832],
  'neither carrier nor recipient': [833],
  'packages missing': [814],
  'bad package type': [815],
  'package count not above 0': [816],
};
const CODE_LISTS = Object.values(CODES_BY_MEANING);
const UNDOCUMENTED_CODE = 999;

describe.each([
  ['en', /^[A-Z].*\.$/],
  ['el', /\p{Script=Greek}/u],
])('in %s', (language, sentencePattern) => {
  const { t } = createI18n(language);

  function describeRefusal(code) {
    return describeFailure(
      t,
      { kind: 'refused', code: String(code), message: 'AADE text' },
      'send',
    );
  }

  test.each(Object.entries(CODES_BY_MEANING))('"%s" is explained', (_meaning, codes) => {
    const messages = new Set(codes.map(code => describeRefusal(code).message));

    expect([...messages]).toEqual([expect.stringMatching(sentencePattern)]);
  });

  test('no two meanings share an explanation, and none gets the fallback', () => {
    const codes = [...CODE_LISTS.map(([code]) => code), UNDOCUMENTED_CODE];

    expect(new Set(codes.map(code => describeRefusal(code).message)).size).toBe(codes.length);
  });

  test("AADE's own code and text stay visible", () => {
    for (const code of [...CODE_LISTS.flat(), UNDOCUMENTED_CODE]) {
      expect(describeRefusal(code).detail).toContain(`${code}: AADE text`);
    }
  });

  test('a refusal without a code quotes only the text', () => {
    const { detail } = describeFailure(t, { kind: 'refused', message: 'AADE text' }, 'send');

    expect(detail).toMatch(/^\p{L}+: AADE text$/u);
  });
});
