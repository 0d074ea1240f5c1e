import type { Call } from './classifyRequest';
import type { ErrorDetails } from './responses';

export type Fault =
  /** Nothing is processed. `retryAfterSeconds` applies to 429 and defaults to 60. */
  | {
      kind: 'httpError';
      status: 400 | 401 | 403 | 429 | 500 | 502 | 503 | 504;
      retryAfterSeconds?: number;
    }
  /** Nothing is processed. The answer is HTTP 200 with a `ResponseDoc` error. */
  | ({ kind: 'businessError' } & ErrorDetails)
  /** Nothing is processed. The answer is HTTP 200 with an HTML page. */
  | { kind: 'maintenancePage' }
  /** Nothing is processed, and `fetch` stays pending until it is aborted. */
  | { kind: 'stall' }
  /** Nothing is processed, and `fetch` rejects at once. */
  | { kind: 'offline' }
  /** The request is processed, and then the connection drops. */
  | { kind: 'lostResponse' }
  /** The request is processed, and the answer is HTTP 502. */
  | { kind: 'recordedWith502' }
  /** The connection drops, and the request is processed `delayMs` later. */
  | { kind: 'recordedLate'; delayMs: number };

export interface FaultScope {
  /** Without it every request matches, those to providers included. */
  call?: Call;
  /** Only requests that address this note. */
  note?: { mark: string };
  /** The number of matching requests that fail. Without it the fault applies until it is removed. */
  count?: number;
}

interface FaultRule {
  fault: Fault;
  scope: FaultScope;
  remainingCount: number;
}

/** The active faults. When several match a request, the one added first applies. */
export class FaultList {
  private readonly rules = new Set<FaultRule>();

  /** Returns a function that removes the fault. */
  addFault(fault: Fault, scope: FaultScope): () => void {
    const rule = { fault, scope, remainingCount: scope.count ?? Infinity };
    if (rule.remainingCount > 0) {
      this.rules.add(rule);
    }
    return () => {
      this.rules.delete(rule);
    };
  }

  clearFaults(): void {
    this.rules.clear();
  }

  get size(): number {
    return this.rules.size;
  }

  /** Returns the fault that applies to a request, and counts the request against it. */
  takeFault(call: Call, noteMark: string | undefined): Fault | undefined {
    const rule = Array.from(this.rules).find(
      ({ scope }) =>
        (!scope.call || scope.call === call) && (!scope.note || scope.note.mark === noteMark),
    );
    if (rule && --rule.remainingCount === 0) {
      this.rules.delete(rule);
    }
    return rule?.fault;
  }
}
