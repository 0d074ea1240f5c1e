import type { ProviderBehavior } from './model';
import { createRandom } from './random';

export const MYDATA_BASE_URL = 'https://mydatapi.aade.gr/myDATA';
export const NOTE_URL_PREFIX = `${MYDATA_BASE_URL}/TimologioQR/QRInfo?q=`;

const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const HEX = '0123456789ABCDEF';

/** The token has 108 base64 characters, percent-encoded in lower case as AADE does. */
export function createNoteUrl(mark: string): string {
  const token = `${createRandom(Number(mark)).nextString(BASE64, 107)}=`;
  return NOTE_URL_PREFIX + encodeURIComponent(token).replace(/%../g, code => code.toLowerCase());
}

export function createHexId(seed: number, length: number): string {
  return createRandom(seed).nextString(HEX, length);
}

export function createGroupUrl(groupId: string): string {
  return `${MYDATA_BASE_URL}/TimologioQR/GroupQRInfo?groupId=${groupId}`;
}

export function createProviderUrl(
  behavior: ProviderBehavior,
  mark: string,
  issuerVat: string,
): string {
  const id = createHexId(Number(mark), 72);
  switch (behavior) {
    case 'xml':
      return `https://einvoice.impact.gr/p/EL${issuerVat}/${id.slice(0, 40)}/${id.slice(40)}`;
    case 'html':
      return `https://e-invoicing.gr/edocuments/ViewInvoice/-1/${id.slice(0, 32).toLowerCase()}`;
    case 'down':
      return `https://www.iview.gr/EL${issuerVat}-${id.slice(0, 40)}`;
  }
}

/** Percent-decodes `text` once. Text with a malformed escape is returned unchanged. */
export function decodePercent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Decodes the query of `url` as a web server does: `+` is a space. */
export function parseQuery(url: string): Record<string, string> {
  const query = /\?(.*)$/.exec(url)?.[1] ?? '';
  const entries = query.split('&').map(pair => {
    const [name = '', ...valueParts] = pair.split('=');
    return [name, decodePercent(valueParts.join('=').replace(/\+/g, ' '))];
  });
  return Object.fromEntries(entries);
}
