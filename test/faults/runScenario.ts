import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { seedAccount } from '../../dev/seedAccount';
import { FailureError } from '../../src/domain/failure';
import { readNote } from '../../src/services/notes/readNote';
import { FaultyNetwork } from './FaultyNetwork';
import {
  findDoubleDeclarations,
  findFalseResults,
  findLeakedKey,
  findWrongDeclarations,
} from './invariants';
import { ActivityLog } from './ActivityLog';
import { Phone } from './Phone';
import { readStoredView, STEPS } from './steps';

/** Longer than a batch run in which every request times out, plus a late recording. */
const SETTLE_MS = 10 * 60_000;

async function awaitWithTimers(promise) {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(1000)]);
  return result;
}

async function createFixture(scenario, counts) {
  const { acceptsProviderLinks, storageDelayMs } = scenario;
  const { simulator, companies } = createFakePlatform({ acceptsProviderLinks, requestLogLimit: 0 });
  const company = companies[scenario.company];
  const notes = [
    simulator.addNote({ provider: 'xml' }),
    simulator.addNote({ isReverse: true }),
    simulator.addNote(),
  ];
  const network = new FaultyNetwork(simulator, scenario);
  const activityLog = new ActivityLog(notes, counts);
  const phones = ['phone A', 'phone B'].map(
    name => new Phone(name, network, activityLog, storageDelayMs),
  );
  for (const phone of phones) {
    phone.account = await awaitWithTimers(seedAccount(phone.core, company));
  }
  return { simulator, company, notes, network, activityLog, phones };
}

/** Does not await the step: it overlaps the following ones, and never settles after a kill. */
function beginStep(fixture, step) {
  const phone = fixture.phones[step.phoneIndex];
  const note = fixture.notes[step.noteIndex];
  const app = { core: phone.core, account: phone.account };
  STEPS[step.kind]({ ...fixture, phone, app, note, url: note[step.code] }, step).catch(error => {
    if (!(error instanceof FailureError && error.failure.kind === 'storageFailed')) {
      fixture.activityLog.violations.push(`${step.kind} threw ${error.stack}`);
    }
  });
}

/** Reads each note by both of its codes, and compares the phone's declarations with the log. */
async function auditPhone({ notes, activityLog }, phone) {
  const violations = [];
  for (const note of notes.filter(other =>
    activityLog.posts.some(post => post.phone === phone && post.note === other),
  )) {
    for (const url of new Set([note.printedUrl, note.qrUrl])) {
      await readNote(phone.core, phone.account, { url });
    }
    const { declarations } = await readStoredView(phone, note.qrUrl);
    violations.push(...findWrongDeclarations(activityLog, phone, note, declarations));
    declarations
      .filter(({ state, eventMark }) => state === 'accepted' && !eventMark)
      .forEach(() => activityLog.countState('acceptedByReconciliation'));
  }
  return violations;
}

/** Runs `scenario`, adds the states that it reached to `counts`, and returns its violations. */
export async function runScenario(scenario, counts) {
  const fixture = await createFixture(scenario, counts);
  const { activityLog, network, phones, company } = fixture;
  for (const step of scenario.steps) {
    beginStep(fixture, step);
    await jest.advanceTimersByTimeAsync(step.pauseMs);
  }
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  network.isReliable = true;
  const violations = [...findDoubleDeclarations(activityLog), ...findFalseResults(activityLog)];
  for (const phone of phones) {
    phone.killApp();
    violations.push(...(await awaitWithTimers(auditPhone(fixture, phone))));
    violations.push(...findLeakedKey(phone, company.apiKey));
  }
  for (const { request, fault } of activityLog.posts.filter(post => post.eventMark)) {
    activityLog.countState(`recorded:${request.action}`);
    activityLog.countState(`recordedWith:${fault}`);
  }
  jest.clearAllTimers();
  return [...activityLog.violations, ...violations];
}
