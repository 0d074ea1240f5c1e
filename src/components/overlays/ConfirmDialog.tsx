import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { FONT_SCALE_LIMITS, radius, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Button } from '../Button';
import { FontScaleLimit } from '../FontScaleLimit';
import { ThemedText } from '../ThemedText';
import type { ConfirmRequest } from './useOverlays';

interface ConfirmDialogProps extends ConfirmRequest {
  progress: Animated.Value;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  progress,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Animated.View
      onAccessibilityEscape={() => onAnswer(false)}
      style={[styles.dialog, { opacity: progress }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ThemedText role="heading" variant="title" isCentered>
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" isCentered style={styles.message}>
          {message}
        </ThemedText>
      </ScrollView>
      <FontScaleLimit value={FONT_SCALE_LIMITS.actionBar}>
        <Button label={confirmLabel} variant="destructive" onPress={() => onAnswer(true)} />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={() => onAnswer(false)}
        />
      </FontScaleLimit>
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    dialog: {
      margin: 'auto',
      width: '88%',
      maxWidth: 340,
      maxHeight: '90%',
      gap: spacing.sm,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: palette.divider,
      borderRadius: radius.sheet,
      backgroundColor: palette.surface,
    },
    content: { gap: spacing.sm, paddingTop: spacing.sm },
    message: { marginBottom: spacing.sm },
  });
