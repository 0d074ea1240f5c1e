import { lowerCaseOrigin } from './url';
import { getUrlKey } from './urlKey';

/**
 * A link runs over the ASCII characters of a URL and over Greek letters, which a document series
 * can put in a provider's path. Spaces, quotes, brackets, emoji and invisible marks end it.
 * http is matched too, so that an https link in the query of an http link is not taken alone.
 */
const LINK = /https?:\/\/[\w.~:/?#@!$&()*+,;=%|{}\u0386-\u03ce-]+/gi;
const ESCAPED_DELIMITER = /&(?:lt|gt|quot|apos|nbsp);/gi;
const ESCAPED_AMPERSAND = /&(?:amp;)+/gi;
const TRAILING_PUNCTUATION = '.,;:!?)}*\u0387';

/** Returns the distinct https links in `text`, in order, each with a lower-case origin. */
export function findLinks(text: string): string[] {
  const plainText = text.replace(ESCAPED_AMPERSAND, '&').replace(ESCAPED_DELIMITER, ' ');
  const linksByKey = new Map<string, string>();
  for (const match of plainText.match(LINK) ?? []) {
    const link = lowerCaseOrigin(trimTrailingPunctuation(match));
    const key = getUrlKey(link);
    if (/^https:\/\/[^/?#]/.test(link) && !linksByKey.has(key)) {
      linksByKey.set(key, link);
    }
  }
  return [...linksByKey.values()];
}

/** A loop, because a pattern anchored at the end takes quadratic time on a run of punctuation. */
function trimTrailingPunctuation(link: string): string {
  let endIndex = link.length;
  while (endIndex > 0 && TRAILING_PUNCTUATION.includes(link.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return link.slice(0, endIndex);
}
