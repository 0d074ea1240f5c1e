import { useContext, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { BottomClearance } from '../../components/BottomClearance';
import { EmptyStateView } from '../../components/EmptyStateView';
import { isClosedStatus } from '../../domain/note';
import type { NoteSummary } from '../../domain/noteSummary';
import { createSearchMatcher } from '../../domain/search';
import { spacing } from '../../theme/metrics';

export interface FilterProps {
  /** The tabs, search field and filters. They scroll with the rows, which small screens need. */
  controls: ReactElement;
  query: string;
  isOpenOnly: boolean;
  onClearFilter(): void;
}

interface SummaryListProps
  extends
    FilterProps,
    Pick<FlatListProps<NoteSummary>, 'renderItem' | 'refreshControl' | 'ListFooterComponent'> {
  summaries: NoteSummary[];
  /** Shown when there is no note even without a filter. */
  emptyView: ReactElement;
}

function getSummaryKey(summary: NoteSummary): string {
  return summary.ids[0];
}

/** A virtualised list that mounts little more than the visible rows. */
export function SummaryList(props: SummaryListProps): ReactElement {
  const { summaries, controls, query, isOpenOnly, onClearFilter, emptyView, ...listProps } = props;
  const { t } = useTranslation();
  const paddingBottom = useContext(BottomClearance) + spacing.md;
  const matchingSummaries = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return summaries.filter(
      summary =>
        matchesQuery(summary.searchText) && !(isOpenOnly && isClosedStatus(summary.status)),
    );
  }, [isOpenOnly, query, summaries]);

  return (
    <FlatList
      {...listProps}
      data={matchingSummaries}
      keyExtractor={getSummaryKey}
      ListHeaderComponent={controls}
      ListEmptyComponent={
        summaries.length === 0 ? (
          emptyView
        ) : (
          <EmptyStateView
            icon="magnify"
            title={t('noteList.empty.filtered.title')}
            message={t('noteList.empty.filtered.message')}
            action={{ label: t('noteList.empty.showAll'), onPress: onClearFilter }}
          />
        )
      }
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      // Android would detach the search field in the header, and drop its focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
});
