import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { Footnote } from '../../components/Footnote';
import { GoodsLineRow } from '../../components/GoodsLineRow';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { ThemedText } from '../../components/ThemedText';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { getFailure } from '../../domain/failure';
import { getVisibleContent, type StoredNote } from '../../domain/storedNote';
import { formatRetryTime } from '../../i18n/formatters';
import { findProviderLink, loadProviderContent } from '../../services/notes/providerContent';
import { spacing } from '../../theme/metrics';
import { describeContentSource } from './describeContentSource';
import type { ContentStatus } from './useNoteContent';

const SUMMARY_LINE_COUNT = 4;

interface GoodsCardProps {
  account: Account;
  note: StoredNote;
  mark: string;
  contentStatus: ContentStatus;
  /** The status read, which comes before the content, has not ended. */
  isWaiting: boolean;
  onShowAll(): void;
}

function explainMissingContent(
  t: TFunction,
  note: StoredNote,
  { isEmpty, failure }: ContentStatus,
): string {
  if (note.wasHidden) {
    return t('note.goods.partiesOnly');
  }
  if (failure?.kind === 'rateLimited') {
    return t('note.goods.rateLimited', { time: formatRetryTime(failure.retryAt) });
  }
  return t(isEmpty ? 'note.goods.notAvailable' : 'note.goods.notLoaded');
}

function MissingGoods({ account, note, mark, contentStatus }: GoodsCardProps): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const providerLink = findProviderLink(note);
  const provider = providerLink?.name;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (url: string) => loadProviderContent(core, account, url, mark),
  });
  const isOffline = error !== null && getFailure(error).kind === 'offline';
  return (
    <>
      <ThemedText variant="detail" color="textSecondary">
        {explainMissingContent(t, note, contentStatus)}
      </ThemedText>
      {error && (
        <Notice
          message={
            isOffline ? t('failure.offline.read') : t('note.goods.providerFailed', { provider })
          }
        />
      )}
      {providerLink && (
        <LinkButton
          label={t('note.goods.fromProvider', { provider })}
          icon="open-in-app"
          isBusy={isPending}
          onPress={() => mutate(providerLink.url)}
        />
      )}
    </>
  );
}

export function GoodsCard(props: GoodsCardProps): ReactElement {
  const { note, contentStatus, isWaiting, onShowAll } = props;
  const { t } = useTranslation();
  const content = getVisibleContent(note);
  const heading = { icon: 'package-variant-closed', title: t('note.goods.title') } as const;

  if (!content) {
    const isLoading = contentStatus.isLoading || (isWaiting && !note.wasHidden);
    return (
      <Card heading={heading}>
        {isLoading ? (
          <>
            <Placeholder width="80%" />
            <Placeholder width="60%" />
          </>
        ) : (
          <MissingGoods {...props} />
        )}
      </Card>
    );
  }

  const { lines } = content;
  const source = describeContentSource(t, note);
  return (
    <Card
      isList
      heading={{ ...heading, caption: t('note.goods.lineCount', { count: lines.length }) }}
    >
      <DividedList>
        {lines.slice(0, SUMMARY_LINE_COUNT).map((line, index) => (
          <GoodsLineRow key={index} line={line} />
        ))}
      </DividedList>
      {lines.length > SUMMARY_LINE_COUNT && (
        <View style={styles.footer}>
          <LinkButton
            label={t('note.goods.showAll', { total: lines.length })}
            icon="format-list-bulleted"
            onPress={onShowAll}
          />
        </View>
      )}
      {source && <Footnote icon="information-outline" text={source} style={styles.footer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
