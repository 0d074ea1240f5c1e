import { useCallback, useMemo, useState } from 'react';
import type { Account } from '../../domain/account';
import type { NoteContent, NoteState } from '../../domain/note';
import { summarizeNote, type NoteSummary } from '../../domain/noteSummary';
import { useNoteIndex } from '../../hooks/useNoteIndex';
import { getListedLocator } from '../../services/notes/listNotes';
import type { RemoteNotes } from './useRemoteNotes';

interface RemoteSummaries {
  summaries: NoteSummary[];
  contentsByMark: Map<string, NoteContent>;
  saveState(state: NoteState): void;
}

function summarizeListedNote(
  content: NoteContent,
  state: NoteState | undefined,
  vat: string,
): NoteSummary {
  const summary = summarizeNote(
    { mark: content.mark, content, state, scannedUrls: [], scannedAt: 0 },
    vat,
  );
  return { ...summary, locator: getListedLocator(content, vat) };
}

/** Each listed note with its latest known status: from its card, its row's read, or the list. */
export function useRemoteSummaries(
  account: Account,
  { notes, updatedAt }: RemoteNotes,
): RemoteSummaries {
  const { vat } = account;
  const { index } = useNoteIndex(account);
  const [readSummaries, setReadSummaries] = useState<Record<string, NoteSummary>>({});
  const contentsByMark = useMemo(
    () => new Map(notes?.map(({ content }) => [content.mark, content])),
    [notes],
  );
  const listedSummaries = useMemo(
    () => (notes ?? []).map(({ content, state }) => summarizeListedNote(content, state, vat)),
    [notes, vat],
  );

  const saveState = useCallback(
    (state: NoteState) => {
      const content = contentsByMark.get(state.mark);
      if (content) {
        const summary = summarizeListedNote(content, state, vat);
        setReadSummaries(current => ({ ...current, [`${state.mark} ${updatedAt}`]: summary }));
      }
    },
    [contentsByMark, updatedAt, vat],
  );

  const summaries = useMemo(() => {
    const openedSinceListed = (index ?? []).filter(
      ({ scannedAt, status }) => status && scannedAt >= updatedAt,
    );
    const cardSummaries = new Map(openedSinceListed.map(summary => [summary.mark, summary]));
    return listedSummaries.map(
      summary =>
        cardSummaries.get(summary.mark) ?? readSummaries[`${summary.mark} ${updatedAt}`] ?? summary,
    );
  }, [index, listedSummaries, readSummaries, updatedAt]);

  return { summaries, contentsByMark, saveState };
}
