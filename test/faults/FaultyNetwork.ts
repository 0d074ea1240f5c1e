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
  async transmitRequest(url, request, post?) {
    const behavior = this.takeBehavior(post);
    const { kind, requestDelayMs, responseDelayMs, lateMs, status } = behavior;
    const deliverRequest = () => this.deliverRequest(url, request, post);
    if (post) {
      post.fault = kind;
    }
    if (kind === 'stalledAndRecordedLate') {
      setTimeout(deliverRequest, REQUEST_TIMEOUT_MS + lateMs);
    }
    if (kind === 'stall' || kind === 'stalledAndRecordedLate') {
      return new Promise(() => {});
    }

    await waitForDelay(requestDelayMs);
    if (kind === 'recordedLate') {
      setTimeout(deliverRequest, responseDelayMs + lateMs);
    } else if (kind === 'httpError') {
      this.simulator.addFault({ kind, status }, { count: 1 });
    }
    const isDelivered = kind !== 'recordedLate' && kind !== 'lostRequest';
    const response = isDelivered ? await deliverRequest() : undefined;
    await waitForDelay(responseDelayMs);
    if (!response || kind === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return kind === 'recordedWith502' ? { ...response, status: 502 } : response;
  }

  private takeBehavior(post) {
    const { postBehaviors, readBehaviors } = this.scenario;
    if (this.isReliable) {
      return NO_FAULT;
    }
    return post
      ? postBehaviors[this.postCount++ % postBehaviors.length]
      : readBehaviors[this.readCount++ % readBehaviors.length];
  }

  /** A request that has left the phone arrives even after the phone has aborted it. */
  private async deliverRequest(url, request, post) {
    const signal = { aborted: false };
    const response = await this.simulator.fetch(url, { ...request, signal });
    if (post) {
      post.eventMark = /Mark>(\d+)</.exec(await response.text())?.[1];
    }
    return response;
  }
}
