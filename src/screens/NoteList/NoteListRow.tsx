import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { NoteHeadline } from '../../components/NoteHeadline';
import { NoteStatusBadge } from '../../components/NoteStatusBadge';
import { Placeholder } from '../../components/Placeholder';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { getBadgeKind, isWaitingForCompany, type NoteSummary } from '../../domain/noteSummary';
import { describeSummary } from '../../i18n/describeSummary';
import { joinParts } from '../../i18n/formatters';
import { CARD_GAP, CARD_PADDING, spacing } from '../../theme/metrics';

interface NoteListRowProps {
  summary: NoteSummary;
  /** When the note was scanned or issued. */
  timeText: string;
  isStatusLoading?: boolean;
  onOpen(summary: NoteSummary): void;
  onShowOptions?(summary: NoteSummary): void;
}

function describeStep(
  t: TFunction,
  { nextStep, isHidden, isUnconfirmed, isStateOutdated }: NoteSummary,
): string {
  if (isUnconfirmed) {
    return t('noteList.unconfirmedStep');
  }
  return nextStep
    ? t(`nextStep.${nextStep}`)
    : t(isHidden && !isStateOutdated ? 'noteList.hiddenStep' : 'noteList.unreadStep');
}

export const NoteListRow = memo(function RenderNoteListRow({
  summary,
  timeText,
  isStatusLoading,
  onOpen,
  onShowOptions,
}: NoteListRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, reference } = describeSummary(t, summary);
  const caption = joinParts([reference, timeText]);
  const badgeKind = getBadgeKind(summary);
  const step = describeStep(t, summary);
  const isOwnTurn = isWaitingForCompany(summary);
  const stateTexts = isStatusLoading ? [t('batch.reading')] : [t(`status.${badgeKind}`), step];
  return (
    <Card style={styles.card}>
      <Touchable
        label={[title, caption, ...stateTexts].join(', ')}
        onPress={() => onOpen(summary)}
        style={styles.content}
      >
        <NoteHeadline title={title} caption={caption}>
          {isStatusLoading ? (
            <Placeholder width={84} height={24} />
          ) : (
            <NoteStatusBadge kind={badgeKind} />
          )}
        </NoteHeadline>
        <View style={[styles.step, onShowOptions && styles.stepBesideOptions]}>
          {isStatusLoading ? (
            <Placeholder width="60%" />
          ) : (
            <ThemedText
              variant={isOwnTurn ? 'label' : 'caption'}
              color={isOwnTurn ? 'onPrimaryContainer' : 'textSecondary'}
            >
              {step}
            </ThemedText>
          )}
        </View>
      </Touchable>
      {onShowOptions && (
        <IconButton
          label={t('noteList.remove.options', { name: joinParts([title, reference]) })}
          icon="dots-horizontal"
          color="textTertiary"
          onPress={() => onShowOptions(summary)}
          style={styles.options}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP, padding: 0 },
  content: { gap: spacing.sm, padding: CARD_PADDING },
  step: { minHeight: 18, justifyContent: 'center' },
  stepBesideOptions: { paddingRight: 36 },
  options: { position: 'absolute', right: spacing.xs, bottom: 0 },
});
