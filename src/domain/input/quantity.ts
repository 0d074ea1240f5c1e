import type { ParseResult } from './parseResult';
import { cleanText } from './text';

export const MAX_PACKAGE_COUNT = 999_999;

/** One separator before exactly three digits can mark thousands or decimals. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

function toDecimalText(text: string): string | undefined {
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) {
    return text.replace(',', '.');
  }
  if (/^\d{1,3}(\.\d{3})+(,\d+)?$/.test(text)) {
    return text.replace(/\./g, '').replace(',', '.');
  }
  if (/^\d{1,3}(,\d{3})+(\.\d+)?$/.test(text)) {
    return text.replace(/,/g, '');
  }
  if (/^\d{1,3}( \d{3})+([.,]\d+)?$/.test(text)) {
    return text.replace(/ /g, '').replace(',', '.');
  }
  return undefined;
}

/**
 * Reads a quantity from 0 to `maximum`, in Greek or English notation. `1.250` is always refused as
 * ambiguous. `1,250` is the Greek decimal, unless 1250 would be a valid quantity too.
 */
export function parseQuantity(input: string, maximum: number): ParseResult<number> {
  const text = cleanText(input);
  if (
    AMBIGUOUS_NUMBER.test(text) &&
    (text.includes('.') || Number(text.replace(',', '')) <= maximum)
  ) {
    return { error: 'quantityAmbiguous' };
  }
  const decimalText = toDecimalText(text);
  if (decimalText === undefined) {
    return { error: 'quantityInvalid' };
  }
  const value = Number(decimalText);
  return value > maximum ? { error: 'quantityTooLarge' } : { value };
}

/** Writes `quantity` so that `parseQuantity` reads the same value back. */
export function formatQuantityInput(quantity: number, decimalSeparator: string): string {
  const text = String(quantity).includes('e') ? quantity.toFixed(12) : String(quantity);
  return (AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text).replace('.', decimalSeparator);
}

/** An empty count is 0. */
export function parseCount(input: string): ParseResult<number> {
  const text = cleanText(input);
  return /^\d*$/.test(text) && Number(text) <= MAX_PACKAGE_COUNT
    ? { value: Number(text) }
    : { error: 'countInvalid' };
}
