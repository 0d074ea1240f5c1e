import fc from 'fast-check';
import { CHECK_PERIOD_MS } from '../../src/domain/declaration';

/** A step picks from what the screen offers with `choice` modulo the number of options. */
const choice = fc.nat(59);

function pickWeighted(...entries) {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function createKind(kind, fields = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
}

const delayMs = fc.constantFrom(0, 40, 40, 300, 300, 1500, 4000);
const delays = { requestDelayMs: delayMs, responseDelayMs: delayMs };

const postBehaviour = pickWeighted(
  [5, createKind('none', delays)],
  [2, createKind('lostResponse', delays)],
  [2, createKind('lostRequest', delays)],
  [1, createKind('recordedWith502', delays)],
  [4, createKind('recordedLate', { ...delays, lateMs: fc.nat(CHECK_PERIOD_MS - 1) })],
  [1, createKind('stalledAndRecordedLate', { lateMs: fc.nat(CHECK_PERIOD_MS - 1) })],
  [1, createKind('stall')],
  [2, createKind('httpError', { ...delays, status: fc.constantFrom(401, 429, 500, 503, 504) })],
);

const readBehaviour = pickWeighted(
  [24, createKind('none', delays)],
  [1, createKind('lostResponse', delays)],
  [1, createKind('stall')],
  [1, createKind('httpError', { ...delays, status: fc.constantFrom(429, 500, 503) })],
);

const target = {
  phoneIndex: fc.constantFrom(0, 0, 0, 1),
  noteIndex: fc.constantFrom(0, 0, 0, 1, 2),
  code: fc.constantFrom('printedUrl', 'printedUrl', 'qrUrl'),
  choice,
  /** The time until the next step. A short one makes the two overlap. */
  pauseMs: fc.constantFrom(0, 20, 500, 3000, 3000, 9000, 9000, 30_000, 65_000, 85_000),
};

const durationMs = fc.constantFrom(5, 50, 1000, 10_000);

/** When the user taps Stop, if at all. */
const stopDelayMs = fc.constantFrom(undefined, undefined, 10, 1000);

const step = pickWeighted(
  [12, createKind('declareFromCard', target)],
  [7, createKind('resubmitForm', target)],
  [3, createKind('startBatch', { ...target, stopDelayMs })],
  [3, createKind('retryBatch', { ...target, stopDelayMs })],
  [2, createKind('actAsOtherCompany', target)],
  [1, createKind('removeNote', target)],
  [1, createKind('goOffline', { ...target, durationMs })],
  [2, createKind('failStorage', { ...target, durationMs, delayMs })],
  [1, createKind('killNow', target)],
  [3, createKind('killLater', { ...target, operationCount: fc.integer({ min: 1, max: 24 }) })],
);

/** Two phones of one company, three notes, and what the network does to each request in turn. */
export const scenarioArbitrary = fc.record({
  company: fc.constantFrom('issuer', 'haulier', 'haulier', 'recipient'),
  acceptsProviderLinks: fc.boolean(),
  storageDelayMs: fc.constantFrom(0, 0, 3),
  postBehaviours: fc.array(postBehaviour, { minLength: 1, maxLength: 8, size: 'max' }),
  readBehaviours: fc.array(readBehaviour, { minLength: 1, maxLength: 11, size: 'max' }),
  steps: fc.array(step, { minLength: 1, maxLength: 24, size: 'max' }),
});
