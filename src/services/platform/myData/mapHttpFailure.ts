import type { Failure } from '../../../domain/failure';
import { parseXml } from '../../xml/parseXml';
import type { ReceivedResponse } from '../sendRequest';
import { findResponseFailure } from './responseRoot';

const DEFAULT_RETRY_DELAY_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 3_600_000;

/** Returns the failure for a response whose HTTP status is not 200. */
export function mapHttpFailure(response: ReceivedResponse): Failure {
  switch (response.status) {
    case 400:
      return mapBadRequest(response.body);
    case 401:
    case 403:
      return { kind: 'unauthorized' };
    case 429:
      return { kind: 'rateLimited', retryAt: Date.now() + getRetryDelayMs(response) };
    case 503:
      return { kind: 'unavailable' };
    default:
      return { kind: 'invalidResponse', detail: `HTTP status ${response.status}` };
  }
}

/** The body is a `ResponseDoc`, or a message as plain text, as JSON or inside `<string>`. */
function mapBadRequest(body: string): Failure {
  const text = body.trim();
  if (!text.startsWith('<')) {
    return createBadRequestFailure(findJsonMessage(text) ?? text);
  }
  try {
    const root = parseXml(text);
    return findResponseFailure(root) ?? createBadRequestFailure(root.text.trim());
  } catch {
    return createBadRequestFailure('');
  }
}

function createBadRequestFailure(message: string): Failure {
  return { kind: 'platformError', message: message || 'HTTP status 400' };
}

function findJsonMessage(text: string): string | undefined {
  try {
    const value = JSON.parse(text);
    const message: unknown = value?.message ?? value?.Message ?? value;
    return typeof message === 'string' ? message : undefined;
  } catch {
    return undefined;
  }
}

function getRetryDelayMs({ headers, body }: ReceivedResponse): number {
  const seconds =
    /^\s*(\d+)\s*$/.exec(headers.get('retry-after') ?? '')?.[1] ??
    /try again in (\d+) second/i.exec(body)?.[1];
  const delayMs = seconds === undefined ? DEFAULT_RETRY_DELAY_MS : Number(seconds) * 1000;
  return Math.min(Math.max(delayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
}
