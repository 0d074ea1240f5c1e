import type { Fault } from './faults';
import {
  createBusinessErrorResponse,
  createHtmlResponse,
  createHttpErrorResponse,
  createRateLimitResponse,
  type SimulatedResponse,
} from './responses';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export interface Transmission {
  latencyMs: number;
  fault: Fault | undefined;
  signal: AbortSignal;
  processRequest(): SimulatedResponse;
}

/** Simulates the network: half of the latency passes before the server has the request, half after. */
export async function transmitRequest(transmission: Transmission): Promise<SimulatedResponse> {
  const { latencyMs, fault, signal, processRequest } = transmission;
  if (fault?.kind === 'offline') {
    throw createNetworkError();
  }
  await waitForDelay(fault?.kind === 'stall' ? Infinity : latencyMs / 2, signal);
  const response = getServerResponse(fault, processRequest);
  await waitForDelay(latencyMs / 2, signal);
  if (!response) {
    throw createNetworkError();
  }
  return response;
}

/** Returns undefined when the connection drops. */
function getServerResponse(
  fault: Fault | undefined,
  processRequest: () => SimulatedResponse,
): SimulatedResponse | undefined {
  switch (fault?.kind) {
    case 'httpError':
      return fault.status === 429
        ? createRateLimitResponse(fault.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS)
        : createHttpErrorResponse(fault.status);
    case 'businessError':
      return createBusinessErrorResponse(fault);
    case 'maintenancePage':
      return createHtmlResponse(200, '<h1>The service is under maintenance</h1>');
    case 'lostResponse':
      processRequest();
      return undefined;
    case 'recordedWith502':
      processRequest();
      return createHttpErrorResponse(502);
    case 'recordedLate':
      setTimeout(processRequest, fault.delayMs);
      return undefined;
    default:
      return processRequest();
  }
}

/** Sets no timer for a `delayMs` of 0 or Infinity. Rejects as `fetch` does when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) {
    return Promise.reject(createAbortError());
  }
  if (delayMs === 0) {
    return Promise.resolve();
  }
  return new Promise((resolve, reject) => {
    const timer = delayMs === Infinity ? undefined : setTimeout(handleTimeout, delayMs);
    function handleTimeout(): void {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }
    function handleAbort(): void {
      clearTimeout(timer);
      reject(createAbortError());
    }
    signal.addEventListener('abort', handleAbort);
  });
}

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

function createAbortError(): Error {
  return Object.assign(new Error('Aborted'), { name: 'AbortError' });
}
