import fc from 'fast-check';
import { CHECK_PERIOD_MS } from '../../src/domain/declaration';

/** A step picks from what the screen offers with `choice` modulo the number of options. */
const choice = fc.nat(59);

function pickWeighted(...entries) {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function buildVariant(kind, fields = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
}

const delayMs = fc.constantFrom(0, 40, 40, 300, 300, 1500, 4000);
const delays = { requestDelayMs: delayMs, responseDelayMs: delayMs };

const postBehavior = pickWeighted(
  [5, buildVariant('none', delays)],
  [2, buildVariant('lostResponse', delays)],
  [2, buildVariant('lostRequest', delays)],
  [1, buildVariant('recordedWith502', delays)],
  [4, buildVariant('recordedLate', { ...delays, lateMs: fc.nat(CHECK_PERIOD_MS - 1) })],
  [1, buildVariant('stalledAndRecordedLate', { lateMs: fc.nat(CHECK_PERIOD_MS - 1) })],
  [1, buildVariant('stall')],
  [2, buildVariant('httpError', { ...delays, status: fc.constantFrom(401, 429, 500, 503, 504) })],
);

const readBehavior = pickWeighted(
  [24, buildVariant('none', delays)],
  [1, buildVariant('lostResponse', delays)],
  [1, buildVariant('stall')],
  [1, buildVariant('httpError', { ...delays, status: fc.constantFrom(429, 500, 503) })],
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
  [12, buildVariant('declareFromCard', target)],
  [7, buildVariant('resubmitForm', target)],
  [3, buildVariant('startBatch', { ...target, stopDelayMs })],
  [3, buildVariant('retryBatch', { ...target, stopDelayMs })],
  [2, buildVariant('actAsOtherCompany', target)],
  [1, buildVariant('removeNote', target)],
  [1, buildVariant('goOffline', { ...target, durationMs })],
  [2, buildVariant('failStorage', { ...target, durationMs, delayMs })],
  [1, buildVariant('killNow', target)],
  [3, buildVariant('killLater', { ...target, operationCount: fc.integer({ min: 1, max: 24 }) })],
);

/** Two phones of one company, three notes, and what the network does to each request in turn. */
export const scenarioArbitrary = fc.record({
  company: fc.constantFrom('issuer', 'haulier', 'haulier', 'recipient'),
  acceptsProviderLinks: fc.boolean(),
  storageDelayMs: fc.constantFrom(0, 0, 3),
  postBehaviors: fc.array(postBehavior, { minLength: 1, maxLength: 8, size: 'max' }),
  readBehaviors: fc.array(readBehavior, { minLength: 1, maxLength: 11, size: 'max' }),
  steps: fc.array(step, { minLength: 1, maxLength: 24, size: 'max' }),
});
