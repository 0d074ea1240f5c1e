import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import type { NoteContent, NoteState } from '../../domain/note';
import type { NoteSummary } from '../../domain/noteSummary';
import { formatDay } from '../../i18n/formatters';
import { readListedState } from '../../services/notes/listNotes';
import { queryKeys } from '../../services/queryKeys';
import { NoteListRow } from './NoteListRow';

interface RemoteNoteRowProps {
  account: Account;
  content: NoteContent;
  summary: NoteSummary;
  /** A refreshed list reads each status again. */
  listUpdatedAt: number;
  onStateRead(state: NoteState): void;
  onOpen(summary: NoteSummary): void;
}

/** Reads the status that the list lacks while the row is mounted, which is while it is near view. */
export function RemoteNoteRow({
  account,
  content,
  summary,
  listUpdatedAt,
  onStateRead,
  onOpen,
}: RemoteNoteRowProps): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const { data: state, isError } = useQuery({
    queryKey: queryKeys.listedState(account.id, content.mark, listUpdatedAt),
    queryFn: ({ signal }) => readListedState(core, account, content, signal),
    enabled: summary.status === undefined,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (state) {
      onStateRead(state);
    }
  }, [onStateRead, state]);

  return (
    <NoteListRow
      summary={summary}
      timeText={formatDay(t, content.issueDate)}
      isStatusLoading={!summary.status && !isError}
      onOpen={onOpen}
    />
  );
}
