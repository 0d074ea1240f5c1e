import { decodePercent, lowerCaseOrigin } from './url';

/** Returns a key that is equal for two spellings of one link. It is not a URL to send. */
export function getUrlKey(url: string): string {
  return decodePercent(lowerCaseOrigin(url));
}

/** Keeps one spelling of each link, in the order of first occurrence. */
export function removeDuplicateUrls(urls: string[]): string[] {
  return [...new Map(urls.map(url => [getUrlKey(url), url])).values()];
}
