import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { EmptyStateView } from '../../components/EmptyStateView';
import { LoadingCard } from '../../components/LoadingCard';
import type { Account } from '../../domain/account';
import { isWaitingForCompany, type NoteSummary } from '../../domain/noteSummary';
import { useNoteIndex } from '../../hooks/useNoteIndex';
import { useNow } from '../../hooks/useNow';
import { useOpenNote } from '../../hooks/useOpenNote';
import { useReturnToScan } from '../../hooks/useReturnToScan';
import { formatAge } from '../../i18n/formatters';
import { NoteListRow } from './NoteListRow';
import { SummaryList, type FilterProps } from './SummaryList';
import { useNoteOptions } from './useNoteOptions';

/** The notes on this phone. Those that wait for the company come first. */
export function ScannedNoteList({
  account,
  ...filterProps
}: FilterProps & { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { index, hasFailed } = useNoteIndex(account);
  const returnToScan = useReturnToScan();
  const openNote = useOpenNote(account);
  const showOptions = useNoteOptions(account);
  const now = useNow(60_000, Infinity);
  const summaries = useMemo(
    () => [
      ...(index ?? []).filter(isWaitingForCompany),
      ...(index ?? []).filter(summary => !isWaitingForCompany(summary)),
    ],
    [index],
  );
  const openSummary = useCallback((summary: NoteSummary) => openNote(summary.locator), [openNote]);
  const renderRow: ListRenderItem<NoteSummary> = ({ item }) => (
    <NoteListRow
      summary={item}
      timeText={formatAge(t, item.scannedAt, now)}
      onOpen={openSummary}
      onShowOptions={showOptions}
    />
  );

  function renderEmptyView(): ReactElement {
    if (hasFailed) {
      return (
        <EmptyStateView
          icon="alert-circle-outline"
          tone="red"
          title={t('noteList.failed')}
          message={t('failure.storageFailed')}
        />
      );
    }
    return index ? (
      <EmptyStateView
        icon="qrcode-scan"
        title={t('noteList.empty.scanned.title')}
        message={t('noteList.empty.scanned.message')}
        action={{ label: t('noteList.empty.scan'), onPress: returnToScan }}
      />
    ) : (
      <LoadingCard />
    );
  }

  return (
    <SummaryList
      {...filterProps}
      summaries={summaries}
      renderItem={renderRow}
      emptyView={renderEmptyView()}
    />
  );
}
