import { REQUEST_TIMEOUT_MS } from '../../src/services/platform/PlatformClient';

const NO_FAULT = { kind: 'none' };

export function waitForDelay(delayMs = 0) {
  return delayMs === 0 ? Promise.resolve() : new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Carries requests to the simulator, each with the next of the scenario's behaviours. */
export class FaultyNetwork {
  isReliable = false;
  private postCount = 0;
  private readCount = 0;

  constructor(
    private readonly simulator,
    private readonly scenario,
  ) {}

  /** For a declaration, `post` receives its `fault` and the `eventMark` that AADE gave it. */
  async transmit(url, request, post?) {
    const behaviour = this.takeBehaviour(post);
    const { kind, requestDelayMs, responseDelayMs, lateMs, status } = behaviour;
    const deliver = () => this.deliver(url, request, post);
    if (post) {
      post.fault = kind;
    }
    if (kind === 'stalledAndRecordedLate') {
      setTimeout(deliver, REQUEST_TIMEOUT_MS + lateMs);
    }
    if (kind === 'stall' || kind === 'stalledAndRecordedLate') {
      return new Promise(() => {});
    }

    await waitForDelay(requestDelayMs);
    if (kind === 'recordedLate') {
      setTimeout(deliver, responseDelayMs + lateMs);
    } else if (kind === 'httpError') {
      this.simulator.addFault({ kind, status }, { count: 1 });
    }
    const isDelivered = kind !== 'recordedLate' && kind !== 'lostRequest';
    const response = isDelivered ? await deliver() : undefined;
    await waitForDelay(responseDelayMs);
    if (!response || kind === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return kind === 'recordedWith502' ? { ...response, status: 502 } : response;
  }

  private takeBehaviour(post) {
    const { postBehaviours, readBehaviours } = this.scenario;
    if (this.isReliable) {
      return NO_FAULT;
    }
    return post
      ? postBehaviours[this.postCount++ % postBehaviours.length]
      : readBehaviours[this.readCount++ % readBehaviours.length];
  }

  /** A request that has left the phone arrives even after the phone has aborted it. */
  private async deliver(url, request, post) {
    const signal = { aborted: false };
    const response = await this.simulator.fetch(url, { ...request, signal });
    if (post) {
      post.eventMark = /Mark>(\d+)</.exec(await response.text())?.[1];
    }
    return response;
  }
}
