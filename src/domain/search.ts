import { replaceGreekLookalikes, toPlainUpperCase } from './greekLetters';

/** Drops case, accents, spaces and punctuation, so that `ηκρ-4821` and `HKP4821` are equal. */
export function foldText(text: string): string {
  return replaceGreekLookalikes(toPlainUpperCase(text)).replace(/[\s.,\-–/'"«»&()]/g, '');
}

/** Returns a test for folded text that passes when it holds every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = query
    .split(/\s+/)
    .map(word => foldText(word).replace(/^(EL|EΛ|GR)(?=\d{5})/, ''))
    .filter(word => word !== '');
  return searchText => words.every(word => searchText.includes(word));
}
