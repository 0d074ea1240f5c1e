import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import type { Palette, Tone } from '../theme/palette';
import { usePalette, useThemedStyles } from '../theme/usePalette';

/** `fraction` runs from 0 to 1. The text beside the bar gives screen readers the same figures. */
export function ProgressBar({
  segments,
}: {
  segments: Array<{ tone: Tone; fraction: number }>;
}): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ tone, fraction }) => (
          <View
            key={tone}
            style={[
              styles.segment,
              { width: `${fraction * 100}%`, backgroundColor: palette.tones[tone].text },
            ]}
          />
        ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    segment: { flexShrink: 1, borderRadius: radius.pill },
    track: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      gap: 3,
      height: 8,
      borderRadius: radius.pill,
      overflow: 'hidden',
      backgroundColor: palette.divider,
    },
  });
