import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { COMPANIES } from '../../../dev/platform/samples/companies';

export const { issuer, haulier, recipient } = COMPANIES;

export function createSimulator(settings?) {
  return createFakePlatform(settings).simulator;
}

export async function sendRequest(simulator, company, path, { body, signal }: any = {}) {
  const url = path.startsWith('https:') ? path : `https://mydatapi.aade.gr/myDATA/${path}`;
  const response = await simulator.fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'aade-user-id': company.apiUser, 'ocp-apim-subscription-key': company.apiKey },
    body,
    credentials: 'omit',
    signal: signal ?? new AbortController().signal,
  });
  return { status: response.status, headers: response.headers, body: await response.text() };
}

export function requestStatus(simulator, company, note, options?) {
  const qrUrl = encodeURIComponent(decodeURIComponent(note.printedUrl));
  return sendRequest(simulator, company, `GetDeliveryNoteStatus?qrUrl=${qrUrl}`, options);
}

export function postTransfer(simulator, company, note) {
  const body =
    `<Transport><qrUrl>${note.qrUrl}</qrUrl><transportDetail>` +
    '<vehicleNumber>XNE7710</vehicleNumber><transportType>1</transportType>' +
    `<carrierVatNumber>${company.vat}</carrierVatNumber></transportDetail></Transport>`;
  return sendRequest(simulator, company, 'RegisterTransfer', { body });
}

export function readFields(response, name) {
  const matches = response.body.matchAll(new RegExp(`<${name}>([^<]*)<`, 'g'));
  return Array.from(matches, match => match[1]);
}
