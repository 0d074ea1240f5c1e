import { useQuery } from '@tanstack/react-query';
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
  /** A further page does not change it, so the rows keep the statuses that they have read. */
  updatedAt: number;
  failure?: Failure;
  isFetching: boolean;
  hasMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

interface LoadedPages {
  pages: NoteListPage[];
  /** When the first page arrived. */
  updatedAt: number;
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

/**
 * The company's notes at AADE. Nothing is fetched unless `isOpen`, and each page takes a tap. It is
 * not an infinite query, because that would spend a document call on every page at each refresh.
 */
export function useRemoteNotes(
  account: Account,
  query: NoteListQuery,
  isOpen: boolean,
): RemoteNotes {
  const core = useAppCore();
  const queryKey = queryKeys.noteList(account.id, query);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: async (): Promise<LoadedPages> => {
      const firstPage = await listNotes(core, account, query);
      return { pages: [firstPage], updatedAt: Date.now() };
    },
    enabled: isOpen,
    staleTime: LIST_LIFETIME_MS,
    gcTime: LIST_LIFETIME_MS,
  });
  const notes = useMemo(() => data && joinPages(data.pages), [data]);
  const pageToken = data?.pages.at(-1)?.nextPageToken;

  function loadMore(): void {
    if (data && pageToken) {
      void core.queryClient.prefetchQuery({
        queryKey,
        queryFn: async (): Promise<LoadedPages> => {
          const nextPage = await listNotes(core, account, { ...query, pageToken });
          return { ...data, pages: [...data.pages, nextPage] };
        },
      });
    }
  }

  return {
    direction: query.direction,
    notes,
    countText: notes && `${notes.length}${pageToken ? '+' : ''}`,
    updatedAt: data?.updatedAt ?? 0,
    failure: error && !isFetching ? getFailure(error) : undefined,
    isFetching,
    hasMore: pageToken !== undefined,
    loadMore,
    refresh: () => refetch({ cancelRefetch: false }),
  };
}
