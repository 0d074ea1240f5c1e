import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyStateView } from '../../components/EmptyStateView';
import { FailureStateView } from '../../components/FailureStateView';
import { Footnote } from '../../components/Footnote';
import { LoadingCard } from '../../components/LoadingCard';
import { Notice } from '../../components/Notice';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import type { NoteSummary } from '../../domain/noteSummary';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { useNow } from '../../hooks/useNow';
import { useOpenNote } from '../../hooks/useOpenNote';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { formatRetryTime, formatTime, joinParts } from '../../i18n/formatters';
import { CARD_GAP } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { RemoteNoteRow } from './RemoteNoteRow';
import { SummaryList, type FilterProps } from './SummaryList';
import type { RemoteNotes } from './useRemoteNotes';
import { useRemoteSummaries } from './useRemoteSummaries';

interface RemoteNoteListProps extends FilterProps {
  account: Account;
  list: RemoteNotes;
  onShowWeek?(): void;
}

/** The company's incoming or outgoing notes, as AADE lists them. */
export function RemoteNoteList({
  account,
  list,
  onShowWeek,
  controls,
  ...filterProps
}: RemoteNoteListProps): ReactElement {
  const { t } = useTranslation();
  const { platform } = useAppCore();
  const palette = usePalette();
  const openNote = useOpenNote(account);
  const getFailureNotice = useFailureNotice(account);
  const { summaries, contentsByMark, saveState } = useRemoteSummaries(account, list);
  const [isPulling, runPull] = useSingleFlight();
  const openSummary = useCallback((summary: NoteSummary) => openNote(summary.locator), [openNote]);
  const { notes, failure, direction } = list;
  const retryAt = platform.getDocumentRetryAt(account.apiUser);
  useNow(1000, retryAt);

  const header = (
    <>
      {controls}
      {notes && (
        <View style={styles.status}>
          {failure && <Notice {...getFailureNotice(failure, 'read')} tone="amber" />}
          <Footnote
            icon="clock-outline"
            text={joinParts([
              t('noteList.updated', { time: formatTime(list.updatedAt) }),
              retryAt !== undefined &&
                t('noteList.nextRefresh', { time: formatRetryTime(retryAt) }),
            ])}
          />
        </View>
      )}
    </>
  );

  function renderEmptyView(): ReactElement {
    if (notes) {
      // A page can hold ordinary invoices alone, with delivery notes on the next.
      return list.hasMore ? (
        <View />
      ) : (
        <EmptyStateView
          icon={direction === 'incoming' ? 'inbox-arrow-down-outline' : 'inbox-arrow-up-outline'}
          title={t(`noteList.empty.${direction}.title`)}
          message={t(`noteList.empty.${direction}.message`)}
          action={onShowWeek && { label: t('noteList.empty.lastWeek'), onPress: onShowWeek }}
        />
      );
    }
    return failure ? (
      <FailureStateView
        account={account}
        title={t('noteList.failed')}
        failure={failure}
        onRetry={list.refresh}
      />
    ) : (
      <View style={styles.stack}>
        {[1, 2, 3].map(key => (
          <LoadingCard key={key} />
        ))}
      </View>
    );
  }

  function renderRow({ item }: { item: NoteSummary }): ReactElement | null {
    const content = contentsByMark.get(item.ids[0]);
    return content ? (
      <RemoteNoteRow
        account={account}
        content={content}
        summary={item}
        listUpdatedAt={list.updatedAt}
        onStateRead={saveState}
        onOpen={openSummary}
      />
    ) : null;
  }

  return (
    <SummaryList
      {...filterProps}
      controls={header}
      summaries={summaries}
      renderItem={renderRow}
      emptyView={renderEmptyView()}
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          onRefresh={() => runPull(list.refresh)}
          colors={[palette.primary]}
          tintColor={palette.textTertiary}
        />
      }
      ListFooterComponent={
        list.hasMore ? (
          <Button
            label={t('noteList.loadMore')}
            icon="chevron-down"
            variant="outline"
            isCompact
            isBusy={list.isFetching}
            onPress={list.loadMore}
            style={styles.more}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { gap: 6, marginBottom: 6 },
  stack: { gap: CARD_GAP },
  more: { marginTop: CARD_GAP },
});
