import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { seedAccount } from '../../dev/seedSampleAccounts';
import { FailureError } from '../../src/domain/failure';
import { readNote } from '../../src/services/notes/readNote';
import { FaultyNetwork } from './FaultyNetwork';
import {
  findDoubleDeclarations,
  findFalseResults,
  findLeakedKey,
  findWrongDeclarations,
} from './invariants';
import { Ledger } from './Ledger';
import { Phone } from './Phone';
import { readStoredView, STEPS } from './steps';

/** Longer than a batch run in which every request times out, plus a late recording. */
const SETTLE_MS = 10 * 60_000;

async function awaitWithTimers(promise) {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(1000)]);
  return result;
}

async function createWorld(scenario, counts) {
  const { acceptsProviderLinks, storageDelayMs } = scenario;
  const { simulator, companies } = createFakePlatform({ acceptsProviderLinks, requestLogLimit: 0 });
  const company = companies[scenario.company];
  const notes = [
    simulator.addNote({ provider: 'xml' }),
    simulator.addNote({ isReverse: true }),
    simulator.addNote(),
  ];
  const network = new FaultyNetwork(simulator, scenario);
  const ledger = new Ledger(notes, counts);
  const phones = ['phone A', 'phone B'].map(
    name => new Phone(name, network, ledger, storageDelayMs),
  );
  for (const phone of phones) {
    phone.account = await awaitWithTimers(seedAccount(phone.core, company));
  }
  return { simulator, company, notes, network, ledger, phones };
}

/** Does not await the step: it runs on beside the following ones, and for ever after a kill. */
function beginStep(world, step) {
  const phone = world.phones[step.phoneIndex];
  const note = world.notes[step.noteIndex];
  const app = { core: phone.core, account: phone.account };
  STEPS[step.kind]({ ...world, phone, app, note, url: note[step.code] }, step).catch(error => {
    if (!(error instanceof FailureError && error.failure.kind === 'storageFailed')) {
      world.ledger.violations.push(`${step.kind} threw ${error.stack}`);
    }
  });
}

/** Reads each note by both of its codes, and compares the phone's declarations with the ledger. */
async function auditPhone({ notes, ledger }, phone) {
  const violations = [];
  for (const note of notes.filter(other =>
    ledger.posts.some(post => post.phone === phone && post.note === other),
  )) {
    for (const url of new Set([note.printedUrl, note.qrUrl])) {
      await readNote(phone.core, phone.account, { url });
    }
    const { declarations } = await readStoredView(phone, note.qrUrl);
    violations.push(...findWrongDeclarations(ledger, phone, note, declarations));
    declarations
      .filter(({ state, eventMark }) => state === 'accepted' && !eventMark)
      .forEach(() => ledger.countState('acceptedByReconciliation'));
  }
  return violations;
}

/** Plays `scenario`, adds the states that it reached to `counts`, and returns its violations. */
export async function runScenario(scenario, counts) {
  const world = await createWorld(scenario, counts);
  const { ledger, network, phones, company } = world;
  for (const step of scenario.steps) {
    beginStep(world, step);
    await jest.advanceTimersByTimeAsync(step.pauseMs);
  }
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  network.isReliable = true;
  const violations = [...findDoubleDeclarations(ledger), ...findFalseResults(ledger)];
  for (const phone of phones) {
    phone.killApp();
    violations.push(...(await awaitWithTimers(auditPhone(world, phone))));
    violations.push(...findLeakedKey(phone, company.apiKey));
  }
  for (const { request, fault } of ledger.posts.filter(post => post.eventMark)) {
    ledger.countState(`recorded:${request.action}`);
    ledger.countState(`recordedWith:${fault}`);
  }
  jest.clearAllTimers();
  return [...ledger.violations, ...violations];
}
