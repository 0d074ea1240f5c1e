/** AADE allows 11. The rest is left to the company's ERP, which may use the same key. */
const MAX_DOCUMENT_CALL_COUNT = 8;
const DOCUMENT_CALL_WINDOW_MS = 300_000;

/** A sliding window over the document calls of each API user, joined with AADE's Retry-After. */
export class DocumentRateLimiter {
  /** The times of the latest calls, at most MAX_DOCUMENT_CALL_COUNT of them, oldest first. */
  private readonly callTimesByUser = new Map<string, number[]>();
  private readonly retryAtByUser = new Map<string, number>();

  /** Epoch milliseconds of the next possible call, or undefined if one is possible now. */
  getRetryAt(apiUser: string): number | undefined {
    const limitingCallTime = this.callTimesByUser.get(apiUser)?.at(-MAX_DOCUMENT_CALL_COUNT);
    const windowEnd =
      limitingCallTime === undefined ? 0 : limitingCallTime + DOCUMENT_CALL_WINDOW_MS;
    const retryAt = Math.max(windowEnd, this.retryAtByUser.get(apiUser) ?? 0);
    return retryAt > Date.now() ? retryAt : undefined;
  }

  recordCall(apiUser: string): void {
    const callTimes = [...(this.callTimesByUser.get(apiUser) ?? []), Date.now()];
    this.callTimesByUser.set(apiUser, callTimes.slice(-MAX_DOCUMENT_CALL_COUNT));
  }

  recordRetryAt(apiUser: string, retryAt: number): void {
    this.retryAtByUser.set(apiUser, Math.max(retryAt, this.retryAtByUser.get(apiUser) ?? 0));
  }
}
