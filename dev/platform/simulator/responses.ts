import { SCHEMA_NAMESPACES, writeDocument, writeElement, writeField } from './xml/elements';

const XML_CONTENT_TYPE = 'application/xml; charset=utf-8';

export interface SimulatedResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface ErrorDetails {
  code?: string | number;
  message: string;
  statusCode?: 'ValidationError' | 'XMLSyntaxError' | 'TechnicalError';
}

export function createXmlResponse(body: string): SimulatedResponse {
  return { status: 200, headers: { 'content-type': XML_CONTENT_TYPE }, body };
}

export function createTextResponse(status: number, body: string): SimulatedResponse {
  return { status, headers: { 'content-type': 'text/plain; charset=utf-8' }, body };
}

export function createHtmlResponse(status: number, content: string): SimulatedResponse {
  return {
    status,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: `<!DOCTYPE html><html><head><meta charset="utf-8"></head><body>${content}</body></html>`,
  };
}

/** Each item of `responses` holds the children of one `response` element. */
export function createResponseDoc(responses: string[][]): SimulatedResponse {
  const elements = responses.map(children => writeElement('response', children));
  return createXmlResponse(writeDocument('ResponseDoc', SCHEMA_NAMESPACES, elements));
}

export function createBusinessErrorResponse(error: ErrorDetails): SimulatedResponse {
  const fields = [writeField('message', error.message), writeField('code', error.code)];
  return createResponseDoc([
    [
      writeField('statusCode', error.statusCode ?? 'ValidationError'),
      writeElement('errors', [writeElement('error', fields)]),
    ],
  ]);
}

export function createRateLimitResponse(retryAfterSeconds: number): SimulatedResponse {
  const message = `Rate limit is exceeded. Try again in ${retryAfterSeconds} seconds.`;
  return {
    status: 429,
    headers: { 'content-type': 'application/json', 'retry-after': String(retryAfterSeconds) },
    body: JSON.stringify({ statusCode: 429, message }),
  };
}

export function createHttpErrorResponse(status: number): SimulatedResponse {
  switch (status) {
    case 400:
      return createTextResponse(400, 'General Exception Error');
    case 401:
      return createTextResponse(401, 'Access Key does not correspond to given User Id');
    case 403:
      return createTextResponse(403, '');
    default:
      return createHtmlResponse(status, `<h1>Error ${status}</h1>`);
  }
}
