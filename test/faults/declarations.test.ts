import fc from 'fast-check';
import { runScenario } from './runScenario';
import { scenarioArbitrary } from './scenario';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 300;

/** How often 1,000 sequences must reach each state. A pass without them would prove nothing. */
const MINIMUM_COUNTS = {
  accepted: 300,
  acceptedByReconciliation: 600,
  unconfirmed: 700,
  refused: 150,
  changed: 200,
  blocked: 250,
  offline: 80,
  timeout: 30,
  storageFailed: 10,
  repeatSent: 200,
  killedInFlight: 40,
  batchStopped: 80,
  'batchRetry:pending': 50,
  'batchRetry:failed': 20,
  'batchRetry:notRecorded': 20,
  'recorded:start': 600,
  'recorded:transfer': 120,
  'recorded:delivery': 100,
  'recorded:returnStart': 20,
  'recorded:return': 5,
  'recorded:receiptConfirm': 15,
  'recorded:reject': 60,
  'recordedWith:lostResponse': 150,
  'recordedWith:recordedLate': 250,
  'recordedWith:recordedWith502': 80,
  'recordedWith:stalledAndRecordedLate': 60,
};

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

test(
  'no sequence of faults declares twice, shows a false result or sends without a tap',
  async () => {
    const counts = {};
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        expect(await runScenario(scenario, counts)).toEqual([]);
      }),
      { numRuns: SEQUENCE_COUNT, seed: SEED },
    );

    const statesBelowMinimum = Object.entries(MINIMUM_COUNTS)
      .filter(([name, minimum]) => (counts[name] ?? 0) < (minimum * SEQUENCE_COUNT) / 1000)
      .map(([name]) => `${name}: ${counts[name] ?? 0}`);
    expect(statesBelowMinimum).toEqual([]);
  },
  TIMEOUT_MS,
);
