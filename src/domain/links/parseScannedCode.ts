import type { Environment } from '../environment';
import { isGroupUrl, parseAadeLink } from './aadeLinks';
import { findLinks } from './findLinks';
import { findProviderName } from './providers';
import { parseHttpsUrl } from './url';

export const MAX_SCANNED_TEXT_LENGTH = 4096;

export type InvalidCodeCause = 'notALink' | 'tooLong' | 'otherEnvironment' | 'severalLinks';

export type ScannedCode =
  | { kind: 'note'; qrUrl: string }
  | { kind: 'group'; groupId: string }
  | { kind: 'provider'; qrUrl: string; providerName: string }
  /** An https link that only AADE can identify. */
  | { kind: 'unknownLink'; qrUrl: string }
  | { kind: 'mark'; mark: string }
  | { kind: 'invalid'; cause: InvalidCodeCause };

/** `MARK`, `ΜΑΡΚ` or `Μ.ΑΡ.Κ.` as an optional label, then 15 digits, once spaces are removed. */
const MARK = /^(?:[MΜ]\.?[AΑ]\.?[RΡ]\.?[KΚ]\.?[:#]?)?(\d{15})\.?$/i;
const SPACES_AND_INVISIBLE_MARKS = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Classifies the text of a QR code or of a pasted message. */
export function parseScannedCode(text: string, environment: Environment): ScannedCode {
  if (text.length > MAX_SCANNED_TEXT_LENGTH) {
    return { kind: 'invalid', cause: 'tooLong' };
  }
  const mark = MARK.exec(text.replace(SPACES_AND_INVISIBLE_MARKS, ''))?.[1];
  if (mark !== undefined) {
    return { kind: 'mark', mark };
  }
  return selectCode(findLinks(text).map(link => classifyLink(link, environment)));
}

function classifyLink(url: string, environment: Environment): ScannedCode {
  const aadeLink = parseAadeLink(url);
  if (aadeLink && aadeLink.environment !== environment) {
    return { kind: 'invalid', cause: 'otherEnvironment' };
  }
  if (aadeLink?.kind === 'group') {
    return { kind: 'group', groupId: aadeLink.groupId };
  }
  if (aadeLink?.kind === 'note') {
    return { kind: 'note', qrUrl: url };
  }
  if (isGroupUrl(url)) {
    return { kind: 'invalid', cause: 'notALink' };
  }
  const providerName = findProviderName(url);
  return providerName !== undefined && !isHomePage(url)
    ? { kind: 'provider', qrUrl: url, providerName }
    : { kind: 'unknownLink', qrUrl: url };
}

function isHomePage(url: string): boolean {
  const parts = parseHttpsUrl(url);
  return parts !== undefined && parts.path.length <= 1 && parts.query === '';
}

/** Prefers a recognised link to the others in a message. Several of equal priority are invalid. */
function selectCode(codes: ScannedCode[]): ScannedCode {
  const recognizedCodes = codes.filter(
    code => code.kind === 'note' || code.kind === 'group' || code.kind === 'provider',
  );
  const otherEnvironmentCode = codes.find(
    code => code.kind === 'invalid' && code.cause === 'otherEnvironment',
  );
  const unknownCodes = codes.filter(code => code.kind === 'unknownLink');
  return (
    getOnlyCode(recognizedCodes) ??
    otherEnvironmentCode ??
    getOnlyCode(unknownCodes) ?? { kind: 'invalid', cause: 'notALink' }
  );
}

function getOnlyCode(codes: ScannedCode[]): ScannedCode | undefined {
  return codes.length > 1 ? { kind: 'invalid', cause: 'severalLinks' } : codes[0];
}
