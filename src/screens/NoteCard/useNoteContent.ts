import { useQuery } from '@tanstack/react-query';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { getFailure, isTransientFailure, type Failure } from '../../domain/failure';
import type { StoredNote } from '../../domain/storedNote';
import { loadContent } from '../../services/notes/loadContent';
import { queryKeys } from '../../services/queryKeys';

/** A new document takes this long to appear, and document calls are too scarce to ask sooner. */
const EMPTY_RESULT_LIFETIME_MS = 120_000;
/** Slow enough to stay within the account's limit on document calls. */
const RETRY_INTERVAL_MS = 60_000;

export interface ContentStatus {
  /** The first attempt is in progress. */
  isLoading: boolean;
  /** AADE answered that it has no document for this company. */
  isEmpty: boolean;
  failure?: Failure;
  reload(): void;
}

/** Milliseconds from `failedAt` until the next attempt, or false when only the user can retry. */
function getRetryDelay(failure: Failure, failedAt: number): number | false {
  if (failure.kind === 'rateLimited') {
    return Math.max(failure.retryAt - failedAt, 1000);
  }
  return isTransientFailure(failure) && RETRY_INTERVAL_MS;
}

/** Fetches the note's document into the note store once its status has been read. */
export function useNoteContent(
  account: Account,
  note: StoredNote,
  mark: string,
  isStatusRead: boolean,
): ContentStatus {
  const core = useAppCore();
  const isMissing = !note.content && !note.wasHidden;
  const { data, error, errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: queryKeys.noteContent(account.id, mark),
    queryFn: () => loadContent(core, account, mark),
    enabled: isMissing && isStatusRead,
    staleTime: query => (query.state.data === false ? EMPTY_RESULT_LIFETIME_MS : 0),
    gcTime: EMPTY_RESULT_LIFETIME_MS,
    refetchInterval: ({ state }) =>
      state.error !== null && getRetryDelay(getFailure(state.error), state.errorUpdatedAt),
  });
  return {
    isLoading: isMissing && isFetching && data !== false && errorUpdateCount === 0,
    isEmpty: data === false,
    failure: error ? getFailure(error) : undefined,
    reload: () => isMissing && refetch({ cancelRefetch: false }),
  };
}
