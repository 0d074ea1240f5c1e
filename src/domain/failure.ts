/** Why an operation gave no result. Plain data without credentials, so it can be stored and shown. */
export type Failure =
  /** The request or its response was lost: offline, DNS, TLS or a dropped connection. */
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** HTTP 401 or 403. On a status read it can mean a wrong key or a wrong company. */
  | { kind: 'unauthorized' }
  /** AADE hides the note from this company. */
  | { kind: 'notParty' }
  /** HTTP 429, or the app's own limit on document calls. `retryAt` is in epoch milliseconds. */
  | { kind: 'rateLimited'; retryAt: number }
  /** HTTP 503: the request was not processed. */
  | { kind: 'unavailable' }
  /** Another 5xx, or a body that is empty, truncated or not the expected document. */
  | { kind: 'invalidResponse'; detail: string }
  | { kind: 'responseTooLarge' }
  /** AADE validated the request and refused it. Nothing was recorded. */
  | { kind: 'refused'; code?: string; message: string }
  /** AADE reported an error of its own, or HTTP 400 with text. A POST may have been recorded. */
  | { kind: 'platformError'; code?: string; message: string }
  /** The credentials belong to a company with another VAT number. */
  | { kind: 'vatMismatch'; ownVat?: string }
  /** AADE does not know the QR URL of a status read: codes 806 to 808, or HTTP 400. */
  | { kind: 'unknownQr'; code?: string; message: string }
  /** The provider's site did not return the note. */
  | { kind: 'providerUnavailable' }
  /** The keychain entry of the account is missing or unreadable. */
  | { kind: 'keyUnreadable' }
  /** The phone's storage or keychain refused a read or a write. */
  | { kind: 'storageFailed' };

export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(`Operation failed: ${JSON.stringify(failure)}`);
    this.name = 'FailureError';
  }
}

/** Returns the Failure that `error` carries. Any other error counts as an invalid response. */
export function getFailure(error: unknown): Failure {
  return error instanceof FailureError
    ? error.failure
    : { kind: 'invalidResponse', detail: error instanceof Error ? error.name : 'Unknown error' };
}

/** Whether the same request may succeed a moment later without the user changing anything. */
export function isTransientFailure({ kind }: Failure): boolean {
  return ['offline', 'timeout', 'unavailable', 'invalidResponse', 'rateLimited'].includes(kind);
}

/** Whether the user has to enter the account's key again. */
export function isKeyFailure({ kind }: Failure): boolean {
  return kind === 'unauthorized' || kind === 'keyUnreadable';
}

/** Whether a status read shows that its reference is not a delivery note that AADE knows. */
export function isNoNoteFailure({ kind }: Failure): boolean {
  return kind === 'unknownQr' || kind === 'refused';
}
