import { FailureError } from '../../domain/failure';
import type { HttpFetch, HttpRequest, HttpResponse } from './HttpFetch';
import { REQUEST_TIMEOUT_MS } from './PlatformClient';

/** Applies to the Content-Length header in bytes, and to the body in characters. */
export const MAX_RESPONSE_SIZE = 20 * 1024 * 1024;

export interface OutgoingRequest extends Pick<HttpRequest, 'method' | 'headers' | 'body'> {
  url: string;
}

export interface ReceivedResponse extends Omit<HttpResponse, 'text'> {
  body: string;
}

/**
 * Makes one request without cookies and reads the whole body. Rejects with `offline`, `timeout`
 * or `responseTooLarge`. The timeout holds even if `fetch` ignores the abort signal.
 */
export async function sendRequest(
  fetch: HttpFetch,
  request: OutgoingRequest,
): Promise<ReceivedResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new FailureError({ kind: 'timeout' }));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([timeout, fetchResponse(fetch, request, controller.signal)]);
  } catch (error) {
    // The error of fetch is dropped, because its message can quote a header and so the API key.
    throw error instanceof FailureError ? error : new FailureError({ kind: 'offline' });
  } finally {
    clearTimeout(timer);
  }
}

async function fetchResponse(
  fetch: HttpFetch,
  { url, ...options }: OutgoingRequest,
  signal: AbortSignal,
): Promise<ReceivedResponse> {
  const response = await fetch(url, { ...options, credentials: 'omit', signal });
  checkResponseSize(Number(response.headers.get('content-length')));
  const body = await response.text();
  checkResponseSize(body.length);
  return { status: response.status, url: response.url, headers: response.headers, body };
}

export function checkResponseSize(size: number): void {
  if (size > MAX_RESPONSE_SIZE) {
    throw new FailureError({ kind: 'responseTooLarge' });
  }
}
