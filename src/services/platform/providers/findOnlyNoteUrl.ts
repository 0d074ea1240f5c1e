import type { Environment } from '../../../domain/environment';
import { isAadeNoteUrl } from '../../../domain/links/aadeLinks';
import { findLinks } from '../../../domain/links/findLinks';
import { MAX_SCANNED_TEXT_LENGTH } from '../../../domain/links/parseScannedCode';

/** Returns the note URL on AADE's host in a page or text, unless it has none or several. */
export function findOnlyNoteUrl(page: string, environment: Environment): string | undefined {
  const noteUrls = findLinks(unescapePage(page)).filter(
    link => link.length <= MAX_SCANNED_TEXT_LENGTH && isAadeNoteUrl(link, environment),
  );
  return noteUrls.length === 1 ? noteUrls[0] : undefined;
}

/** Undoes the escapes that HTML attributes and inline JSON apply to the characters of a URL. */
function unescapePage(page: string): string {
  return page
    .replace(/\\\//g, '/')
    .replace(/\\u([\da-f]{4})/gi, (_, digits) => String.fromCharCode(parseInt(digits, 16)))
    .replace(/&#x([\da-f]{1,4});/gi, (_, digits) => String.fromCharCode(parseInt(digits, 16)))
    .replace(/&#(\d{1,4});/g, (_, digits) => String.fromCharCode(Number(digits)));
}
