import { replaceGreekLookalikes, toPlainUpperCase } from '../greekLetters';
import type { ParseResult } from './parseResult';
import { cleanText } from './text';

export function parseVat(text: string): ParseResult<string> {
  const value = replaceGreekLookalikes(toPlainUpperCase(cleanText(text)))
    .replace(/[ .:\-\u2010-\u2015]/g, '')
    .replace(/^(AΦM|VAT)?(EL|EΛ|GR)?/, '');
  if (!/^\d{9}$/.test(value)) {
    return { error: 'vatLength' };
  }
  return value === '000000000' ? { error: 'vatZero' } : { value };
}

/** True for nine digits whose last is not the check digit of the first eight. */
export function hasWrongCheckDigit(text: string): boolean {
  const result = parseVat(text);
  if ('error' in result) {
    return false;
  }
  const digits = [...result.value].map(Number);
  const sum = digits
    .slice(0, 8)
    .reduce((total, digit, index) => total + digit * 2 ** (8 - index), 0);
  return (sum % 11) % 10 !== digits[8];
}
