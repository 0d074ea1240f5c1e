import type { TFunction } from 'i18next';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { Notice } from '../../components/Notice';
import type { Account } from '../../domain/account';
import { findIneligibility, type BatchAction, type BatchSkip } from '../../domain/batch';
import { useOpenNote } from '../../hooks/useOpenNote';
import { describeFailure, type FailureText } from '../../i18n/describeFailure';
import { describeMovement } from '../../i18n/describeNote';
import { formatTime, joinParts } from '../../i18n/formatters';
import { CARD_PADDING } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { BatchRowView, type RowMarker } from './BatchRowView';
import { describeBatchRow } from './describeBatchRow';
import type { RunRow } from './useRunRows';

interface RunResultsProps {
  account: Account;
  action: BatchAction;
  rows: RunRow[];
  isRunning: boolean;
  currentUrl?: string;
}

interface RowState {
  marker: RowMarker;
  text: string;
  /** The stored status predates the declaration. */
  isStatusOld?: boolean;
}

function describeResult(t: TFunction, { result, movement }: RunRow): RowState {
  switch (result.state) {
    case 'pending':
      return { marker: 'pending', text: t('batch.result.pending') };
    case 'checking':
      return { marker: 'unanswered', text: t('declaration.open.checking'), isStatusOld: true };
    case 'notRecorded':
      return { marker: 'unanswered', text: t('batch.result.unanswered'), isStatusOld: true };
    case 'failed':
      return { marker: 'failed', text: t('batch.result.failed') };
    case 'accepted':
      return movement
        ? {
            marker: 'accepted',
            text: `${describeMovement(t, movement)} ${formatTime(movement.at)}`,
          }
        : { marker: 'accepted', text: t('batch.result.accepted'), isStatusOld: true };
  }
}

function describeSkip(t: TFunction, cause: BatchSkip): FailureText {
  if (cause.kind === 'changed') {
    return { message: t('declaration.changed'), detail: t('declaration.changedHint') };
  }
  return cause.kind === 'blocked'
    ? { message: t('declaration.blocked') }
    : describeFailure(t, cause, 'send');
}

/** Rows keep their order during the run. Afterwards the failed ones come first, with their cause. */
export function RunResults({
  account,
  action,
  rows,
  isRunning,
  currentUrl,
}: RunResultsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const openNote = useOpenNote(account);
  const openUrl = useCallback((url: string) => openNote({ url }), [openNote]);

  function getRowState(row: RunRow): RowState {
    if (!row.item.isSelected) {
      const { note } = row;
      const reason =
        (note?.state || note?.wasHidden) && findIneligibility(note, action, account.vat);
      return {
        marker: 'excluded',
        text: reason
          ? t('batch.notEligible', { reason: t(`batch.reason.${reason}`) })
          : t('batch.result.notSelected'),
      };
    }
    const isSending = row.url === currentUrl && row.result.state !== 'accepted';
    return isSending ? { marker: 'busy', text: t('batch.result.sending') } : describeResult(t, row);
  }

  function renderRow(row: RunRow): ReactElement {
    const { title, number, badge } = describeBatchRow(t, row, account.vat);
    const { marker, text, isStatusOld } = getRowState(row);
    return (
      <BatchRowView
        key={row.url}
        url={row.url}
        marker={marker}
        title={title}
        caption={joinParts([text, number])}
        badge={isStatusOld ? undefined : badge}
        onPress={openUrl}
      />
    );
  }

  const failedRows = isRunning ? [] : rows.filter(row => row.result.state === 'failed');
  const otherRows = rows.filter(row => !failedRows.includes(row));
  const groups = [
    otherRows.filter(row => row.item.isSelected),
    otherRows.filter(row => !row.item.isSelected),
  ];
  return (
    <>
      {failedRows.map(row => (
        <Card key={row.url} isList style={styles.failedCard}>
          {renderRow(row)}
          {row.result.state === 'failed' && <Notice {...describeSkip(t, row.result.cause)} />}
        </Card>
      ))}
      {groups.map(
        (group, index) =>
          group.length > 0 && (
            <Card key={index} isList>
              <DividedList>{group.map(renderRow)}</DividedList>
            </Card>
          ),
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    failedCard: { paddingBottom: CARD_PADDING, borderWidth: 1, borderColor: palette.primary },
  });
