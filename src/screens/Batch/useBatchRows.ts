import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { CHECK_INTERVAL_MS, findOpenDeclaration, type Declaration } from '../../domain/declaration';
import { getNoteIds } from '../../domain/storedNote';
import { useStoredNotes, type NoteWithDeclarations } from '../../hooks/useStoredNotes';
import {
  getNoteReadQuery,
  getRereadDelay,
  type ReadResult,
} from '../../services/notes/noteReadQuery';

export interface BatchRow extends NoteWithDeclarations {
  url: string;
  /** 1-based. It names a note whose MARK is hidden. */
  position: number;
  /** Absent until a read that began on this screen has ended. */
  read?: ReadResult;
  openDeclaration?: Declaration;
}

/** Drops each row that is the same note as an earlier one. */
export function mergeDuplicateRows<Row extends BatchRow>(rows: Row[]): Row[] {
  const ids = rows.map(row => (row.note ? getNoteIds(row.note)[0] : row.url));
  return rows.filter((_row, index) => ids.indexOf(ids[index] ?? '') === index);
}

/**
 * The notes behind `urls`. Statuses are read four at a time: all of them first if `readsAll`, and
 * then those with a failed read or a declaration that is still being checked.
 */
export function useBatchRows(
  account: Account,
  urls: string[],
  readsAll: boolean,
): { rows: BatchRow[]; rereadAll(): void } {
  const core = useAppCore();
  const isFocused = useIsFocused();
  const [openedAt, setOpenedAt] = useState(Date.now);
  const locators = useMemo(() => urls.map(url => ({ url })), [urls]);
  const storedNotes = useStoredNotes(account, locators);
  const queries = useMemo(
    () =>
      locators.map(locator => ({ ...getNoteReadQuery(core, account, locator), enabled: false })),
    [account, core, locators],
  );
  const reads = useQueries({ queries });
  const queuedUrls = useRef(new Set<string>());

  const rows = urls.map((url, index): BatchRow => {
    const { note, declarations = [], isLoading = true } = storedNotes[index] ?? {};
    const read = reads[index]?.data;
    return {
      url,
      position: index + 1,
      note,
      declarations,
      isLoading,
      read: read && read.startedAt >= openedAt ? read : undefined,
      openDeclaration: note && findOpenDeclaration(declarations, note, Date.now()),
    };
  });

  function queueRead(url: string): void {
    const queue = queuedUrls.current;
    if (!queue.has(url)) {
      queue.add(url);
      void core.limitBackgroundRead(async () => {
        // The screen empties the queue when it closes.
        if (queue.has(url)) {
          await core.queryClient.prefetchQuery(getNoteReadQuery(core, account, { url }));
          queue.delete(url);
        }
      });
    }
  }

  const readDueRows = useEffectEvent(() => {
    for (const { url, read, openDeclaration } of rows) {
      const isUnanswered =
        openDeclaration && !core.declarations.inFlightIds.has(openDeclaration.id);
      const delay = getRereadDelay(read, isUnanswered ? openDeclaration : undefined);
      const isDue =
        delay !== undefined &&
        (delay <= CHECK_INTERVAL_MS || Date.now() >= (read?.startedAt ?? 0) + delay);
      if (isDue || (readsAll && !read)) {
        queueRead(url);
      }
    }
  });

  const isStorageRead = rows.every(row => !row.isLoading);
  const [hasLoaded, setHasLoaded] = useState(readsAll);
  if (isStorageRead && !hasLoaded) {
    setHasLoaded(true);
  }

  useEffect(() => {
    if (!isFocused || !hasLoaded) {
      return undefined;
    }
    readDueRows();
    const timer = setInterval(readDueRows, CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      queuedUrls.current.clear();
      queuedUrls.current = new Set();
    };
  }, [hasLoaded, isFocused, openedAt, urls]);

  return { rows, rereadAll: () => setOpenedAt(Date.now()) };
}
