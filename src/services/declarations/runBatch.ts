import type { Account } from '../../domain/account';
import { stopsBatchRun, type BatchItem, type BatchRun, type BatchSkip } from '../../domain/batch';
import type { Failure } from '../../domain/failure';
import type { AppCore } from '../AppCore';
import { getNoteReadQuery } from '../notes/noteReadQuery';
import { updateBatchRun } from '../storage/batchWork';
import { getBatchProgress, setBatchProgress } from './batchProgress';
import { submitDeclaration, type SubmitResult } from './submitDeclaration';

/** A note to declare. `resendOfId` names the unanswered declaration that the user was warned about. */
export interface BatchTarget {
  item: BatchItem;
  resendOfId?: string;
}

function getSkip(result: SubmitResult): BatchSkip | undefined {
  if (result.kind === 'sent') {
    return undefined;
  }
  return result.kind === 'failed' ? result.failure : result;
}

function getResultFailure(result: SubmitResult): Failure | undefined {
  if (result.kind === 'sent') {
    return result.declaration.failure;
  }
  return result.kind === 'failed' ? result.failure : undefined;
}

async function declareTarget(
  core: AppCore,
  account: Account,
  run: BatchRun,
  { item, resendOfId }: BatchTarget,
): Promise<SubmitResult> {
  const locator = { url: item.url };
  const result = await submitDeclaration(core, {
    account,
    locator,
    role: 'carrier',
    request: run.request,
    seenMovementIds: item.seenMovementIds,
    resendOfId,
    batchId: run.id,
  });
  await updateBatchRun(core.store, account.id, current => ({
    ...current,
    items: current.items.map(other =>
      other.url === item.url ? { ...other, skip: getSkip(result) } : other,
    ),
  }));
  if (result.kind === 'sent') {
    void core.limitBackgroundRead(() =>
      core.queryClient.prefetchQuery(getNoteReadQuery(core, account, locator)),
    );
  }
  return result;
}

async function declareTargets(
  core: AppCore,
  account: Account,
  run: BatchRun,
  targets: BatchTarget[],
): Promise<Failure | undefined> {
  for (const target of targets) {
    if (getBatchProgress(core, account.id)?.isStopRequested) {
      return undefined;
    }
    setBatchProgress(core, account.id, { isRunning: true, currentUrl: target.item.url });
    const failure = getResultFailure(await declareTarget(core, account, run, target));
    if (failure && stopsBatchRun(failure)) {
      return failure;
    }
  }
  return undefined;
}

/**
 * Declares `targets` of the account's saved run one after another. It continues when its screen
 * closes, and does nothing while the account has a run in progress.
 */
export async function runBatch(
  core: AppCore,
  account: Account,
  run: BatchRun,
  targets: BatchTarget[],
): Promise<void> {
  if (getBatchProgress(core, account.id)?.isRunning) {
    return;
  }
  setBatchProgress(core, account.id, { isRunning: true });
  await updateBatchRun(core.store, account.id, current => ({ ...current, isRunning: true }));
  const stopFailure = await declareTargets(core, account, run, targets);
  await updateBatchRun(core.store, account.id, current => ({ ...current, isRunning: false }));
  setBatchProgress(core, account.id, { isRunning: false, stopFailure });
}
