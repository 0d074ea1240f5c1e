import { MAX_BATCH_SIZE, type BatchRun } from '../../domain/batch';
import { getUrlKey } from '../../domain/links/urlKey';
import { records } from './records';
import type { RecordStore } from './RecordStore';

/** Adds a link to the codes of "Scan several". */
export function collectUrl(
  store: RecordStore,
  accountId: string,
  url: string,
): Promise<'added' | 'repeat' | 'full'> {
  return store.runExclusive(async () => {
    const work = await store.read(records.getBatchWorkRecord(accountId));
    if (work.collectedUrls.map(getUrlKey).includes(getUrlKey(url))) {
      return 'repeat';
    }
    if (work.collectedUrls.length >= MAX_BATCH_SIZE) {
      return 'full';
    }
    store.put(records.getBatchWorkRecord(accountId), {
      ...work,
      collectedUrls: [...work.collectedUrls, url],
    });
    return 'added';
  });
}

export function clearCollectedUrls(store: RecordStore, accountId: string): Promise<void> {
  return store.update(records.getBatchWorkRecord(accountId), work => ({
    ...work,
    collectedUrls: [],
  }));
}

/** Replaces the account's run. Collected codes become the run's items, so they are cleared. */
export function saveBatchRun(store: RecordStore, accountId: string, run: BatchRun): Promise<void> {
  return store.runExclusive(async () => {
    const { collectedUrls } = await store.read(records.getBatchWorkRecord(accountId));
    await store.commit(records.getBatchWorkRecord(accountId), {
      collectedUrls: run.source === 'scanned' ? [] : collectedUrls,
      run,
    });
  });
}

/** The results are on the Declarations, so a failed update here loses no record of a request. */
export function updateBatchRun(
  store: RecordStore,
  accountId: string,
  change: (run: BatchRun) => BatchRun | undefined,
): Promise<void> {
  return store
    .update(records.getBatchWorkRecord(accountId), work => ({
      ...work,
      run: work.run && change(work.run),
    }))
    .catch(() => undefined);
}
