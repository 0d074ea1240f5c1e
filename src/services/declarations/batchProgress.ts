import type { Failure } from '../../domain/failure';
import type { AppCore } from '../AppCore';
import { queryKeys } from '../queryKeys';
import { setSessionValue } from '../sessionValues';

/** What the run is doing in this process. Its results are in storage. */
export interface BatchProgress {
  isRunning: boolean;
  currentUrl?: string;
  isStopRequested?: boolean;
  /** The failure that stopped the run by itself. */
  stopFailure?: Failure;
}

export function getBatchProgress(core: AppCore, accountId: string): BatchProgress | undefined {
  return core.queryClient.getQueryData(queryKeys.batchProgress(accountId));
}

export function setBatchProgress(core: AppCore, accountId: string, progress: BatchProgress): void {
  setSessionValue(core.queryClient, queryKeys.batchProgress(accountId), progress);
}

/** Stops before the next note. A request in flight is never aborted. */
export function stopBatch(core: AppCore, accountId: string): void {
  const progress = getBatchProgress(core, accountId);
  if (progress?.isRunning) {
    setBatchProgress(core, accountId, { ...progress, isStopRequested: true });
  }
}
