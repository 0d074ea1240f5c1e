import { replaceGreekLookalikes, toPlainUpperCase } from './greekLetters';
import { cleanText } from './input/text';
import { parseVat } from './input/vat';

/** Includes the typographic dashes and quotes that the iOS keyboard puts in place of plain ones. */
const IGNORED_CHARACTERS = /[\s.,\-/'"«»&()\u2010-\u2015\u2018\u2019\u201c\u201d]/g;

/** Drops case, accents, spaces and punctuation, so that `ηκρ-4821` and `HKP4821` are equal. */
export function foldText(text: string): string {
  return replaceGreekLookalikes(toPlainUpperCase(text)).replace(IGNORED_CHARACTERS, '');
}

/** Returns a test for folded text that passes when it holds every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const vat = parseVat(query);
  const words = ('value' in vat ? vat.value : cleanText(query))
    .split(' ')
    .map(word => foldText(word).replace(/^(EL|EΛ|GR)(?=\d{5})/, ''))
    .filter(word => word !== '');
  return searchText => words.every(word => searchText.includes(word));
}
