import { useCallback, useMemo, useState } from 'react';
import type { Account } from '../../domain/account';
import type { NoteContent, NoteState } from '../../domain/note';
import { summarizeNote, type NoteSummary } from '../../domain/noteSummary';
import { useNoteIndex } from '../../hooks/useNoteIndex';
import { useStoredNotes } from '../../hooks/useStoredNotes';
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

/** By MARK, the notes whose card has read a status since `time`. An older saved copy is left out. */
function useCardSummaries(account: Account, time: number): Map<string | undefined, NoteSummary> {
  const { index } = useNoteIndex(account);
  const openedSummaries = useMemo(
    () => (index ?? []).filter(({ scannedAt }) => scannedAt >= time),
    [index, time],
  );
  const locators = useMemo(() => openedSummaries.map(({ locator }) => locator), [openedSummaries]);
  const storedNotes = useStoredNotes(account, locators);
  return new Map(
    openedSummaries
      .filter((_summary, position) => (storedNotes[position]?.note?.fetchedAt ?? 0) >= time)
      .map(summary => [summary.mark, summary]),
  );
}

/** Each listed note with its latest known status: from its card, its row's read, or the list. */
export function useRemoteSummaries(
  account: Account,
  { notes, updatedAt }: RemoteNotes,
): RemoteSummaries {
  const { vat } = account;
  const cardSummaries = useCardSummaries(account, notes ? updatedAt : Infinity);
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

  const summaries = listedSummaries.map(
    summary =>
      cardSummaries.get(summary.mark) ?? readSummaries[`${summary.mark} ${updatedAt}`] ?? summary,
  );

  return { summaries, contentsByMark, saveState };
}
