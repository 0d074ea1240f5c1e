import { useState } from 'react';
import type { Account } from '../../domain/account';
import {
  getBatchResult,
  type BatchItem,
  type BatchResult,
  type BatchRun,
} from '../../domain/batch';
import { useNow } from '../../hooks/useNow';
import { mergeDuplicateRows, useBatchRows, type BatchRow } from './useBatchRows';

export interface RunRow extends BatchRow {
  item: BatchItem;
  result: BatchResult;
}

/** The run's notes with their results: the selected ones first, each note once. */
export function useRunRows(account: Account, run: BatchRun): RunRow[] {
  const [urls] = useState(() => run.items.map(item => item.url));
  const { rows } = useBatchRows(account, urls, false);
  const unanswered = rows.flatMap(row =>
    row.openDeclaration?.state === 'unconfirmed' ? [row.openDeclaration.checkUntil] : [],
  );
  const now = useNow(1000, Math.max(0, ...unanswered));

  const runRows = rows.flatMap((row, index) => {
    const item = run.items[index];
    return item
      ? [{ ...row, item, result: getBatchResult(run.id, item, row.declarations, now) }]
      : [];
  });
  return mergeDuplicateRows([
    ...runRows.filter(row => row.item.isSelected),
    ...runRows.filter(row => !row.item.isSelected),
  ]);
}
