import type { Environment } from '../environment';
import { decodePercent, getQueryValues, parseHttpsUrl } from './url';

export const AADE_BASE_URLS: Record<Environment, string> = {
  production: 'https://mydatapi.aade.gr/myDATA',
  test: 'https://mydataapidev.aade.gr',
};

export type AadeLink =
  | { kind: 'note'; environment: Environment }
  | { kind: 'group'; environment: Environment; groupId: string };

const ENVIRONMENTS: readonly Environment[] = ['production', 'test'];
const NOTE_PATH = /^(?:\/myDATA)?\/TimologioQR\/(?:QRInfo|ViewTimologioAade)\/?$/i;
const NOTE_TOKEN = /^[\w%+/=.~-]+$/;
const GROUP_ID = /^[\w-]+$/;
const GROUP_MARKER = /groupId=|GroupQRInfo/i;

/** Returns the environment when `url` is https on one of AADE's two hosts. */
export function findAadeEnvironment(url: string): Environment | undefined {
  const host = parseHttpsUrl(url)?.host;
  return ENVIRONMENTS.find(
    environment => parseHttpsUrl(AADE_BASE_URLS[environment])?.host === host,
  );
}

/**
 * Tells whether AADE could take `url` for a group, and so apply one declaration to all its
 * notes. How AADE reads a posted URL is undocumented, so any host and any encoding count.
 */
export function isGroupUrl(url: string): boolean {
  return GROUP_MARKER.test(decodePercent(decodePercent(url)).replace(/[^!-~]/g, ''));
}

export function parseAadeLink(url: string): AadeLink | undefined {
  const environment = findAadeEnvironment(url);
  const parts = parseHttpsUrl(url);
  if (!environment || !parts) {
    return undefined;
  }
  if (NOTE_PATH.test(parts.path)) {
    const token = getSingleValue(parts.query, 'q');
    return NOTE_TOKEN.test(token) && !isGroupUrl(url) ? { kind: 'note', environment } : undefined;
  }
  // The path of a production group URL is undocumented, so the parameter alone identifies it.
  const groupId = getSingleValue(parts.query, 'groupId');
  return GROUP_ID.test(groupId) ? { kind: 'group', environment, groupId } : undefined;
}

export function isAadeNoteUrl(url: string, environment: Environment): boolean {
  const link = parseAadeLink(url);
  return link?.kind === 'note' && link.environment === environment;
}

/** Returns an empty string when parameter `name` is absent or repeated. */
function getSingleValue(query: string, name: string): string {
  const [value = '', ...repeats] = getQueryValues(query, name);
  return repeats.length === 0 ? value : '';
}
