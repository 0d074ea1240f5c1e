import type { HttpRequest } from '../../../src/services/platform/HttpFetch';
import { MYDATA_BASE_URL, parseQuery } from './urls';
import { isDeclarationMethod } from './xml/parseDeclaration';

/** `provider` is a request to any host but AADE's. `unknown` is a path that AADE does not serve. */
export type Call = 'status' | 'declaration' | 'documents' | 'group' | 'provider' | 'unknown';

export interface SimulatedRequest {
  call: Call;
  /** The last path segment of a myDATA call, such as `RegisterTransfer`. */
  endpoint: string;
  method: HttpRequest['method'];
  url: string;
  /** Decoded once. */
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
  /** Epoch milliseconds. */
  sentAt: number;
}

const READ_CALLS: Record<string, Call> = {
  GetDeliveryNoteStatus: 'status',
  RequestDocs: 'documents',
  RequestTransmittedDocs: 'documents',
  RequestGroupQRDetails: 'group',
};

function getMyDataCall(method: HttpRequest['method'], endpoint: string): Call {
  if (method === 'POST') {
    return isDeclarationMethod(endpoint) ? 'declaration' : 'unknown';
  }
  return READ_CALLS[endpoint] ?? 'unknown';
}

export function classifyRequest(url: string, request: HttpRequest): SimulatedRequest {
  const prefix = `${MYDATA_BASE_URL}/`;
  const isMyData = url.startsWith(prefix);
  const endpoint = isMyData ? url.slice(prefix.length).replace(/\?.*/, '') : '';
  return {
    call: isMyData ? getMyDataCall(request.method, endpoint) : 'provider',
    endpoint,
    method: request.method,
    url,
    query: parseQuery(url),
    headers: Object.fromEntries(
      Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
    ),
    body: request.body ?? '',
    sentAt: Date.now(),
  };
}
