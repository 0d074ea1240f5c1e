import { useCallback, useState } from 'react';
import type { Account } from '../../domain/account';
import {
  findIneligibility,
  type BatchAction,
  type BatchRun,
  type Ineligibility,
} from '../../domain/batch';
import type { BatchRow } from './useBatchRows';

type Exclusion = Ineligibility | 'reading' | 'unread' | 'unconfirmed';

export interface SelectableRow extends BatchRow {
  exclusion?: Exclusion;
  isSelected: boolean;
}

interface BatchSelectionState {
  action: BatchAction;
  selectableRows: SelectableRow[];
  chooseAction(action: BatchAction): void;
  toggleRow(url: string): void;
  selectAll(isSelected: boolean): void;
}

function findExclusion(
  { note, read, openDeclaration }: BatchRow,
  action: BatchAction,
  vat: string,
): Exclusion | undefined {
  if (!read) {
    return 'reading';
  }
  const isHidden = read.failure?.kind === 'notParty' && !note?.state;
  if (!note || (read.failure && !isHidden)) {
    return 'unread';
  }
  return openDeclaration ? 'unconfirmed' : findIneligibility(note, action, vat);
}

export function useBatchSelection(
  account: Account,
  rows: BatchRow[],
  source: BatchRun['source'],
): BatchSelectionState {
  const [chosenAction, setChosenAction] = useState<BatchAction>();
  // A row's tick is the default, or its opposite once the user has toggled it.
  const [ticks, setTicks] = useState<{ byDefault?: boolean; toggledUrls: string[] }>({
    toggledUrls: [],
  });

  const hasEligibleRow = (action: BatchAction): boolean =>
    rows.some(row => !findExclusion(row, action, account.vat));
  const action =
    chosenAction ?? (!hasEligibleRow('start') && hasEligibleRow('delivery') ? 'delivery' : 'start');
  // A status that a later retry reads must not turn the button into the other declaration.
  if (!chosenAction && hasEligibleRow(action) && rows.every(row => row.read && !row.isLoading)) {
    setChosenAction(action);
  }
  // A group often spans several stops, so its rows start unticked for delivery.
  const isTickedByDefault = ticks.byDefault ?? (action === 'start' || source === 'scanned');

  const toggleRow = useCallback(
    (url: string) => {
      setChosenAction(action);
      setTicks(({ byDefault, toggledUrls }) => ({
        byDefault,
        toggledUrls: toggledUrls.includes(url)
          ? toggledUrls.filter(other => other !== url)
          : [...toggledUrls, url],
      }));
    },
    [action],
  );

  return {
    action,
    selectableRows: rows.map(row => {
      const exclusion = findExclusion(row, action, account.vat);
      return {
        ...row,
        exclusion,
        isSelected: !exclusion && isTickedByDefault !== ticks.toggledUrls.includes(row.url),
      };
    }),
    chooseAction: newAction => {
      setChosenAction(newAction);
      setTicks({ toggledUrls: [] });
    },
    toggleRow,
    selectAll: isSelected => {
      setChosenAction(action);
      setTicks({ byDefault: isSelected, toggledUrls: [] });
    },
  };
}
