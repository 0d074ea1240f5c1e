const CALL_LIMIT = 11;
const WINDOW_MS = 300_000;

/** The two document calls share 11 calls per 300 s for each API user. */
export class DocumentRateLimit {
  private readonly callTimesByUser = new Map<string, number[]>();

  /** Counts one call and returns 0, or returns the seconds until a call is possible. */
  acquireCall(apiUser: string): number {
    const now = Date.now();
    const callTimes = (this.callTimesByUser.get(apiUser) ?? []).filter(
      time => time > now - WINDOW_MS,
    );
    if (callTimes.length >= CALL_LIMIT) {
      return Math.ceil((Math.min(...callTimes) + WINDOW_MS - now) / 1000);
    }
    this.callTimesByUser.set(apiUser, [...callTimes, now]);
    return 0;
  }

  exhaustCalls(apiUser: string): void {
    this.callTimesByUser.set(apiUser, Array<number>(CALL_LIMIT).fill(Date.now()));
  }

  resetCalls(): void {
    this.callTimesByUser.clear();
  }
}
