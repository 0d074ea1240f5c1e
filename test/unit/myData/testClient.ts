import { MyDataClient } from '../../../src/services/platform/myData/MyDataClient';
import { createStubFetch } from './stubFetch';

export const BASE_URL = 'https://mydatapi.aade.gr/myDATA';
export const CREDENTIALS = {
  apiUser: 'agrilia-api',
  apiKey: '7f3c9a1e5b2d48c6a0e4f8b1d3c5a7e9',
  vat: '047382910',
};
export const MARK = '400007310052841';
export const NOTE = { qrUrl: `${BASE_URL}/TimologioQR/QRInfo?q=ab%2fc%2b%3d` };
export const START = {
  action: 'start',
  vehiclePlate: 'NKT7314',
  transportType: 'publicTruck',
  carrierVat: '081726354',
  packages: [],
};
export const EMPTY_DOCUMENTS = '<RequestedDoc/>';

export function createClient(...replies) {
  const fetch = createStubFetch(...replies);
  return { fetch, client: new MyDataClient({ environment: 'production', fetch }) };
}

export function buildErrorXml(statusCode, code, message = 'Refused') {
  const codeXml = code ? `<code>${code}</code>` : '';
  return `<ResponseDoc><response><errors><error><message>${message}</message>${codeXml}</error>
    </errors><statusCode>${statusCode}</statusCode></response></ResponseDoc>`;
}
