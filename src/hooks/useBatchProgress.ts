import type { Account } from '../domain/account';
import type { BatchProgress } from '../services/declarations/batchProgress';
import { queryKeys } from '../services/queryKeys';
import { useSessionValue } from './useRecord';

/** Undefined until the account has run a batch in this process. */
export function useBatchProgress(account: Account): BatchProgress | undefined {
  return useSessionValue(queryKeys.batchProgress(account.id));
}
