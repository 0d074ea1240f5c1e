import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import type { NoteState } from '../../domain/note';
import { getProgressTrack } from '../../domain/progressTrack';
import { radius, spacing } from '../../theme/metrics';
import { STATUS_APPEARANCE } from '../../theme/noteAppearance';
import { usePalette } from '../../theme/usePalette';

/** A picture of the status and history that the card also gives in words, at any text size. */
export const StatusTrack = memo(function RenderStatusTrack({
  state,
}: {
  state: NoteState;
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const track = getProgressTrack(state);
  const { tone } = STATUS_APPEARANCE[state.status];
  if (!track) {
    return null;
  }
  return (
    <View aria-hidden style={styles.track}>
      {track.steps.map(({ step, isReached }) => {
        const isCurrent = step === track.currentStep;
        return (
          <View key={step} style={styles.step}>
            <View
              style={[
                styles.bar,
                { backgroundColor: isReached ? palette.tones[tone].text : palette.divider },
              ]}
            />
            <ThemedText
              variant={isCurrent ? 'smallLabel' : 'small'}
              color="textTertiary"
              tone={isCurrent ? tone : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
            >
              {t(`track.${step}`)}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 5, borderRadius: radius.pill },
});
