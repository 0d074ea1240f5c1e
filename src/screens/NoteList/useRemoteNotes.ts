import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppCore } from '../../context/useAppCore';
import type { Account, NoteDirection } from '../../domain/account';
import { getFailure, type Failure } from '../../domain/failure';
import { listNotes } from '../../services/notes/listNotes';
import type {
  ListedNote,
  NoteListPage,
  NoteListQuery,
} from '../../services/platform/PlatformClient';
import { queryKeys } from '../../services/queryKeys';

/** Document calls are scarce, so a list opened again within this time is not fetched again. */
const LIST_LIFETIME_MS = 5 * 60_000;

export interface RemoteNotes {
  direction: NoteDirection;
  /** Newest first. Undefined until the first page has arrived. */
  notes?: ListedNote[];
  /** Such as `12`, or `12+` while AADE has more pages. */
  countText?: string;
  updatedAt: number;
  failure?: Failure;
  isFetching: boolean;
  hasMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

/** A cancellation can arrive on another page than its note. */
function joinPages(pages: NoteListPage[]): ListedNote[] {
  const cancelledMarks = new Set(pages.flatMap(page => page.cancelledMarks));
  const notesByMark = new Map(
    pages.flatMap(page => page.notes).map(note => [note.content.mark, note]),
  );
  return [...notesByMark]
    .sort(([firstMark], [secondMark]) => Number(secondMark) - Number(firstMark))
    .map(([mark, note]) =>
      cancelledMarks.has(mark)
        ? { ...note, state: { mark, status: 'cancelled', statusText: '', movements: [] } }
        : note,
    );
}

/** The company's notes at AADE. Nothing is fetched unless `isOpen`, and each page takes a tap. */
export function useRemoteNotes(
  account: Account,
  query: NoteListQuery,
  isOpen: boolean,
): RemoteNotes {
  const core = useAppCore();
  const queryKey = queryKeys.noteList(account.id, query);
  const { data, dataUpdatedAt, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => listNotes(core, account, { ...query, pageToken: pageParam }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.nextPageToken,
      enabled: isOpen,
      // React Query would fetch every loaded page of a stale list again.
      staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? Infinity : LIST_LIFETIME_MS),
      gcTime: LIST_LIFETIME_MS,
    });
  const notes = useMemo(() => data && joinPages(data.pages), [data]);

  /** A refresh is one call: it starts again from the first page. */
  function refresh(): Promise<unknown> {
    if (core.platform.getDocumentRetryAt(account.apiUser) === undefined) {
      core.queryClient.setQueryData<InfiniteData<NoteListPage>>(
        queryKey,
        current =>
          current && {
            pages: current.pages.slice(0, 1),
            pageParams: current.pageParams.slice(0, 1),
          },
        { updatedAt: dataUpdatedAt },
      );
    }
    return refetch({ cancelRefetch: false });
  }

  return {
    direction: query.direction,
    notes,
    countText: notes && `${notes.length}${hasNextPage ? '+' : ''}`,
    updatedAt: dataUpdatedAt,
    failure: error && !isFetching ? getFailure(error) : undefined,
    isFetching,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
    refresh,
  };
}
