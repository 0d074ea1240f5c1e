import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { CHECK_INTERVAL_MS, type Declaration } from '../../domain/declaration';
import { findOpenDeclaration } from '../../domain/openDeclaration';
import { getNoteIds } from '../../domain/storedNote';
import { useStoredNotes, type NoteWithDeclarations } from '../../hooks/useStoredNotes';
import {
  getNoteReadQuery,
  getRereadDelay,
  type ReadResult,
} from '../../services/notes/noteReadQuery';
import { useStatusReads } from './useStatusReads';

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

/** Whether a failed read or a declaration without an answer calls for another read. */
function isRereadDue(read: ReadResult | undefined, unanswered: Declaration | undefined): boolean {
  const delay = getRereadDelay(read, unanswered);
  const elapsedMs = Date.now() - (read?.startedAt ?? 0);
  return delay !== undefined && elapsedMs >= Math.max(delay, CHECK_INTERVAL_MS);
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
  const [readsValidFrom, setReadsValidFrom] = useState(Date.now);
  const locators = useMemo(() => urls.map(url => ({ url })), [urls]);
  const storedNotes = useStoredNotes(account, locators);
  const queries = useMemo(
    () =>
      locators.map(locator => ({ ...getNoteReadQuery(core, account, locator), enabled: false })),
    [account, core, locators],
  );
  const reads = useQueries({ queries });

  const rows = urls.map((url, index): BatchRow => {
    const { note, declarations = [], isLoading = true } = storedNotes[index] ?? {};
    const read = reads[index]?.data;
    return {
      url,
      position: index + 1,
      note,
      declarations,
      isLoading,
      read: read && read.startedAt >= readsValidFrom ? read : undefined,
      openDeclaration: note && findOpenDeclaration(declarations, note, Date.now()),
    };
  });

  function needsRead({ read, openDeclaration }: BatchRow): boolean {
    const isInFlight = openDeclaration && core.declarations.inFlightIds.has(openDeclaration.id);
    return (readsAll && !read) || isRereadDue(read, isInFlight ? undefined : openDeclaration);
  }

  useStatusReads(account, () => rows.filter(needsRead).map(row => row.url), readsValidFrom);

  return { rows, rereadAll: () => setReadsValidFrom(Date.now()) };
}
