import { useState } from 'react';
import type { Account } from '../../domain/account';
import {
  getBatchResult,
  type BatchItem,
  type BatchResult,
  type BatchRun,
} from '../../domain/batch';
import type { Movement } from '../../domain/movement';
import { useNow } from '../../hooks/useNow';
import { mergeDuplicateRows, useBatchRows, type BatchRow } from './useBatchRows';

export interface RunRow extends BatchRow {
  item: BatchItem;
  result: BatchResult;
  /** The event of an accepted result, once a read has shown it. */
  movement?: Movement;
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
    if (!item) {
      return [];
    }
    const result = getBatchResult(run.id, item, row.declarations, now);
    const movementId = result.state === 'accepted' ? result.declaration.movementId : undefined;
    const movement = row.note?.state?.movements.find(({ id }) => id === movementId);
    return [{ ...row, item, result, movement }];
  });
  return mergeDuplicateRows([
    ...runRows.filter(row => row.item.isSelected),
    ...runRows.filter(row => !row.item.isSelected),
  ]);
}
