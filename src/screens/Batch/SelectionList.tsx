import type { TFunction } from 'i18next';
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { LinkButton } from '../../components/LinkButton';
import { SplitRow } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { Account } from '../../domain/account';
import { useOpenNote } from '../../hooks/useOpenNote';
import { joinParts } from '../../i18n/formatters';
import { spacing } from '../../theme/metrics';
import { BatchRowView, type RowMarker } from './BatchRowView';
import { describeBatchRow } from './describeBatchRow';
import type { SelectableRow } from './useBatchSelection';

interface SelectionListProps {
  account: Account;
  rows: SelectableRow[];
  onToggle(url: string): void;
  onSelectAll(isSelected: boolean): void;
}

function describeEligibility(
  t: TFunction,
  { exclusion, isSelected, note }: SelectableRow,
): { marker: RowMarker; text?: string } {
  if (exclusion === 'reading') {
    return { marker: 'pending', text: t('batch.reading') };
  }
  if (exclusion) {
    return {
      marker: 'excluded',
      text: t('batch.notEligible', { reason: t(`batch.reason.${exclusion}`) }),
    };
  }
  return {
    marker: isSelected ? 'checked' : 'unchecked',
    text: note?.state ? undefined : t('batch.hidden'),
  };
}

/** A tap ticks an eligible row, and opens the card of any other. */
const SelectionRows = memo(function RenderSelectionRows({
  account,
  rows,
  onToggle,
}: Omit<SelectionListProps, 'onSelectAll'>): ReactElement {
  const { t } = useTranslation();
  const openNote = useOpenNote(account);
  const openUrl = useCallback((url: string) => openNote({ url }), [openNote]);
  return (
    <DividedList>
      {rows.map(row => {
        const { title, number, badge } = describeBatchRow(t, row, account.vat);
        const { marker, text } = describeEligibility(t, row);
        return (
          <BatchRowView
            key={row.url}
            url={row.url}
            marker={marker}
            title={title}
            caption={joinParts([number, text])}
            badge={row.read && !row.read.failure ? badge : undefined}
            onPress={row.exclusion ? openUrl : onToggle}
          />
        );
      })}
    </DividedList>
  );
});

export function SelectionList({
  account,
  rows,
  onToggle,
  onSelectAll,
}: SelectionListProps): ReactElement {
  const { t } = useTranslation();
  // Drawing 50 rows must not hold up the status requests, so it yields to them.
  const deferredRows = useDeferredValue(rows, []);
  const readCount = rows.filter(row => row.read).length;
  const eligibleCount = rows.filter(row => !row.exclusion).length;
  const selectedCount = rows.filter(row => row.isSelected).length;
  const isAllSelected = selectedCount === eligibleCount;

  return (
    <Card isList>
      <DividedList>
        <SplitRow style={styles.header}>
          <ThemedText variant="heading">
            {readCount < rows.length
              ? t('batch.readingCount', { done: readCount, total: rows.length })
              : t(eligibleCount > 0 ? 'batch.selectedCount' : 'batch.noneEligible', {
                  selected: selectedCount,
                  total: eligibleCount,
                })}
          </ThemedText>
          {eligibleCount > 0 && (
            <LinkButton
              label={t(isAllSelected ? 'batch.clear' : 'batch.selectAll')}
              onPress={() => onSelectAll(!isAllSelected)}
            />
          )}
        </SplitRow>
        <SelectionRows account={account} rows={deferredRows} onToggle={onToggle} />
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, alignContent: 'center', paddingVertical: spacing.sm },
});
