import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DividedList } from '../../components/DividedList';
import { Footnote } from '../../components/Footnote';
import { LinkButton } from '../../components/LinkButton';
import { NoteHeadline } from '../../components/NoteHeadline';
import { NoteStatusBadge } from '../../components/NoteStatusBadge';
import { SplitRow } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import type { Account } from '../../domain/account';
import { getBadgeKind } from '../../domain/noteSummary';
import { useNoteIndex } from '../../hooks/useNoteIndex';
import { useNow } from '../../hooks/useNow';
import { useOpenNote } from '../../hooks/useOpenNote';
import { describeSummary } from '../../i18n/describeSummary';
import { formatAge, joinParts } from '../../i18n/formatters';
import { FONT_SCALE_LIMITS, spacing } from '../../theme/metrics';
import { OpenBatchRow } from './OpenBatchRow';

/** As many rows as leave the camera its room, at the phone's height and text size. */
function getRowCount(height: number, fontScale: number): number {
  const heightInText = height / Math.min(fontScale, FONT_SCALE_LIMITS.fixedBar);
  if (heightInText < 520) {
    return 0;
  }
  return heightInText < 720 ? 1 : 2;
}

interface RecentNotesProps {
  account: Account;
  hasOpenBatch: boolean;
  /** Keeps the rows as they are, so that a note being read does not flash as "Not read yet". */
  isFrozen: boolean;
}

export function RecentNotes({ account, hasOpenBatch, isFrozen }: RecentNotesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNote = useOpenNote(account);
  const { index: currentIndex, hasFailed } = useNoteIndex(account, !isFrozen);
  const shownIndex = useRef(currentIndex);
  shownIndex.current = isFrozen ? shownIndex.current : currentIndex;
  const index = shownIndex.current;
  const now = useNow(60_000, Infinity);
  const { height, fontScale } = useWindowDimensions();
  const rowCount = getRowCount(height, fontScale) - (hasOpenBatch ? 1 : 0);

  return (
    <>
      <SplitRow style={styles.header}>
        <ThemedText role="heading" variant="heading">
          {t('scan.recent.title')}
        </ThemedText>
        <LinkButton
          label={t('scan.recent.seeAll')}
          onPress={() => navigation.navigate('NoteList', { accountId: account.id })}
        />
      </SplitRow>
      <DividedList>
        {hasOpenBatch && <OpenBatchRow account={account} />}
        {index?.slice(0, Math.max(rowCount, 0)).map(summary => {
          const { title, reference } = describeSummary(t, summary);
          const caption = joinParts([reference, formatAge(t, summary.scannedAt, now)]);
          const badgeKind = getBadgeKind(summary);
          return (
            <Touchable
              key={summary.ids[0]}
              label={[title, caption, t(`status.${badgeKind}`)].join(', ')}
              onPress={() => openNote(summary.locator)}
              style={styles.row}
            >
              <NoteHeadline title={title} caption={caption} isSingleLine>
                <NoteStatusBadge kind={badgeKind} />
              </NoteHeadline>
            </Touchable>
          );
        })}
      </DividedList>
      {hasFailed && <Footnote icon="alert-circle-outline" text={t('failure.storageFailed')} />}
      {index?.length === 0 && rowCount > 0 && (
        <Footnote icon="history" text={t('scan.recent.empty')} style={styles.row} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  row: { paddingVertical: spacing.sm },
});
