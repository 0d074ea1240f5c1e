import type { Failure } from '../../../domain/failure';

export const MAX_FAILURE_TEXT_LENGTH = 1000;

/** Makes the texts that come from a response safe to store and show: no API key, bounded length. */
export function sanitiseFailure(failure: Failure, apiKey: string): Failure {
  if ('detail' in failure) {
    return { ...failure, detail: sanitiseText(failure.detail, apiKey) };
  }
  if ('message' in failure) {
    const code = failure.code && sanitiseText(failure.code, apiKey);
    return { ...failure, code, message: sanitiseText(failure.message, apiKey) };
  }
  return failure;
}

/** Redacts before it truncates, so that no prefix of the key is left at the end. */
function sanitiseText(text: string, apiKey: string): string {
  const keyPattern = new RegExp(apiKey.replace(/\W/g, '\\$&'), 'gi');
  const redactedText = apiKey === '' ? text : text.replace(keyPattern, '[redacted]');
  return redactedText.slice(0, MAX_FAILURE_TEXT_LENGTH);
}
