import { COMPANIES } from '../../dev/platform/samples/companies';
import { BusinessError } from '../../dev/platform/simulator/BusinessError';
import { getAllowedActions } from '../../src/domain/allowedActions';
import { findIneligibility, getBatchResult, isRetryable } from '../../src/domain/batch';
import { createId } from '../../src/domain/id';
import { isTransportAction, OUTCOMES } from '../../src/domain/movement';
import { findOpenDeclaration, needsResendWarning } from '../../src/domain/openDeclaration';
import { getSelectableRoles } from '../../src/domain/roles';
import { getNoteIds } from '../../src/domain/storedNote';
import { getBatchProgress, stopBatch } from '../../src/services/declarations/batchProgress';
import { runBatch } from '../../src/services/declarations/runBatch';
import { submitDeclaration } from '../../src/services/declarations/submitDeclaration';
import { loadContent } from '../../src/services/notes/loadContent';
import { markNoteScanned, restartNoteRead } from '../../src/services/notes/noteReadQuery';
import { saveBatchRun } from '../../src/services/storage/batchWork';
import { records } from '../../src/services/storage/records';
import { waitForDelay } from './FaultyNetwork';

/** Few plates, so that the two phones often declare the same vehicle. */
const PLATES = ['HKP4821', 'XNE7710'];

function pickOption(options, choice) {
  return options[choice % options.length];
}

function createRequest(action, vat, choice) {
  if (isTransportAction(action)) {
    const vehiclePlate = pickOption(PLATES, Math.floor(choice / 4));
    return { action, vehiclePlate, transportType: 'privateTruck', carrierVat: vat, packages: [] };
  }
  if (action === 'delivery') {
    const outcome = pickOption(OUTCOMES, Math.floor(choice / 4));
    const packages = outcome === 'partial' ? [{ kind: 'box', count: 1 + (choice % 2) }] : [];
    return { action, outcome, isRecipientAbsent: false, packages };
  }
  return action === 'reject' ? { action, reason: 'Damaged' } : { action };
}

/** What a screen shows of the note at `url`. */
export async function readStoredView({ core, account }, url) {
  const note = await core.notes.readNote(account, { url });
  const declarations = await core.declarations.readDeclarations(account.id, note);
  return {
    url,
    note,
    declarations,
    open: findOpenDeclaration(declarations, note, Date.now()),
    seenMovementIds: note.state?.movements.map(({ id }) => id),
  };
}

/** Resolves to undefined when the read leaves the screen without actions. */
async function scanNote(app, url) {
  markNoteScanned(app.core, app.account, { url });
  const { failure } = await restartNoteRead(app.core, app.account, { url });
  const view = await readStoredView(app, url);
  const isHidden = failure?.kind === 'notParty' && !view.note.state;
  return !failure || isHidden ? view : undefined;
}

/** The user confirms every warning, and ignores the countdown on the button. */
function getResendOfId({ open }, action) {
  return open && needsResendWarning(open, action) ? open.id : undefined;
}

async function submitForm({ activityLog, phone, app }, form) {
  const { url, role, seenMovementIds } = form;
  const request = { ...form.request };
  const resendOfId = getResendOfId(await readStoredView(app, url), request.action);
  const tap = activityLog.recordTap(phone, request, [url], seenMovementIds);
  const intent = { account: app.account, locator: { url }, role, request, seenMovementIds };
  tap.result = await submitDeclaration(app.core, { ...intent, resendOfId });
  tap.isActive = false;
  activityLog.countState(
    tap.result.declaration?.state ?? tap.result.failure?.kind ?? tap.result.kind,
  );
  if (tap.result.kind === 'sent') {
    await restartNoteRead(app.core, app.account, { url });
  }
}

function listOfferedActions(note, vat) {
  if (!note.state) {
    return [{ role: 'carrier', action: 'start' }];
  }
  return getSelectableRoles(note, vat).flatMap(role =>
    getAllowedActions(note, role, vat).map(action => ({ role, action })),
  );
}

/** After Stop, only the note in progress may still be sent. */
function tapStop({ activityLog, app }, runTap) {
  if (runTap.isActive) {
    stopBatch(app.core, app.account.id);
    runTap.remainingPostCount = 1;
    activityLog.countState('batchStopped');
  }
}

async function runBatchTargets(context, run, targets, stopDelayMs) {
  const { activityLog, phone, app } = context;
  if (getBatchProgress(app.core, app.account.id)?.isRunning) {
    return;
  }
  const request = { ...run.request };
  const urls = targets.map(({ item }) => item.url);
  const tap = activityLog.recordTap(phone, request, urls);
  if (stopDelayMs !== undefined) {
    setTimeout(() => tapStop(context, tap), stopDelayMs);
  }
  await runBatch(app.core, app.account, { ...run, request }, targets);
  tap.isActive = false;
}

/** What users, other companies and the phone itself do. Each follows the logic of its screen. */
export const STEPS = {
  async declareFromCard(context, { choice }) {
    const { phone, app, url } = context;
    const view = await scanNote(app, url);
    const offer = view && pickOption(listOfferedActions(view.note, app.account.vat), choice);
    if (!offer) {
      return;
    }
    if (view.note.state && !view.note.content && !view.note.wasHidden) {
      loadContent(app.core, app.account, view.note.mark).catch(() => undefined);
    }
    const request = createRequest(offer.action, app.account.vat, choice);
    phone.form = { url, role: offer.role, request, seenMovementIds: view.seenMovementIds };
    await submitForm(context, phone.form);
  },

  async resubmitForm(context) {
    if (context.phone.form) {
      await submitForm(context, context.phone.form);
    }
  },

  async startBatch(context, { choice, stopDelayMs }) {
    const { app, notes } = context;
    const urls = [...notes.map(note => note.printedUrl), notes[0].qrUrl];
    const views = (await Promise.all(urls.map(url => scanNote(app, url)))).filter(Boolean);
    const ids = views.map(view => getNoteIds(view.note)[0]);
    const action = pickOption(['start', 'start', 'delivery'], choice);
    const items = views
      .filter((_view, index) => ids.indexOf(ids[index]) === index)
      .filter(({ note, open }) => !open && !findIneligibility(note, action, app.account.vat))
      .map(({ url, seenMovementIds }) => ({ url, isSelected: true, seenMovementIds }));
    if (items.length === 0 || getBatchProgress(app.core, app.account.id)?.isRunning) {
      return;
    }
    const request = createRequest(action, app.account.vat, 0);
    const run = { id: createId(), source: 'scanned', request, items, isRunning: false };
    await saveBatchRun(app.core.store, app.account.id, run);
    const targets = items.map(item => ({ item }));
    await runBatchTargets(context, run, targets, stopDelayMs);
  },

  /** "Resume" and "Retry failed". */
  async retryBatch(context, { stopDelayMs }) {
    const { activityLog, app } = context;
    const { run } = await app.core.store.read(records.getBatchWorkRecord(app.account.id));
    const targets = [];
    for (const item of run?.items ?? []) {
      const view = await readStoredView(app, item.url);
      const result = getBatchResult(run.id, item, view.declarations, Date.now());
      if (result.state === 'pending' || isRetryable(result)) {
        activityLog.countState(`batchRetry:${result.state}`);
        targets.push({ item, resendOfId: getResendOfId(view, run.request.action) });
      }
    }
    if (targets.length > 0) {
      await runBatchTargets(context, run, targets, stopDelayMs);
    }
  },

  async actAsOtherCompany({ simulator, note, app }, { choice }) {
    const { issuer, haulier, recipient } = COMPANIES;
    const carrier = app.account.vat === haulier.vat ? issuer : haulier;
    const [actor, method, details] = pickOption(
      [
        [carrier, 'registerTransfer'],
        [carrier, 'registerTransfer'],
        [carrier, 'confirmOutcome', { outcome: 'NONE' }],
        [recipient, 'rejectNote'],
      ],
      choice,
    );
    try {
      if (actor.vat !== app.account.vat) {
        simulator[method](note, actor, details);
      }
    } catch (error) {
      if (!(error instanceof BusinessError)) {
        throw error;
      }
    }
  },

  removeNote: ({ app, url }) => app.core.notes.removeNote(app.account, { url }),

  async goOffline({ phone }, { durationMs }) {
    phone.offlineUntil = Date.now() + durationMs;
  },

  async failStorage({ phone }, { choice, delayMs, durationMs }) {
    const flag = pickOption(['failsWrites', 'failsWrites', 'failsReads'], choice);
    await waitForDelay(delayMs);
    phone.storage[flag] = true;
    await waitForDelay(durationMs);
    phone.storage[flag] = false;
  },

  killNow: async ({ phone }) => phone.killApp(),

  async killLater({ phone }, { operationCount }) {
    phone.remainingOperationCount = operationCount;
  },
};
