import type { Failure } from '../../../domain/failure';

const MAX_FAILURE_TEXT_LENGTH = 1000;

/** Makes the texts that come from a response safe to store and show: no API key, bounded length. */
export function sanitizeFailure(failure: Failure, apiKey: string): Failure {
  if ('detail' in failure) {
    return { ...failure, detail: sanitizeText(failure.detail, apiKey) };
  }
  if ('message' in failure) {
    const code = failure.code && sanitizeText(failure.code, apiKey);
    return { ...failure, code, message: sanitizeText(failure.message, apiKey) };
  }
  return failure;
}

/** Redacts before it truncates, so that no prefix of the key is left at the end. */
function sanitizeText(text: string, apiKey: string): string {
  const keyPattern = new RegExp(apiKey.replace(/\W/g, '\\$&'), 'gi');
  const redactedText = apiKey === '' ? text : text.replace(keyPattern, '[redacted]');
  return redactedText.slice(0, MAX_FAILURE_TEXT_LENGTH);
}
