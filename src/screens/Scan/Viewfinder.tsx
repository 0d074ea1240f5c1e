import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { radius, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { usePalette, useThemedStyles } from '../../theme/usePalette';
import { ScanLine } from './ScanLine';
import type { ScanFeedback } from './useCodeReader';

const MAX_WINDOW_SIZE = 240;
const MIN_WINDOW_SIZE = 100;
const CAPTION_HEIGHT = 44;
/** Past the edge of any phone screen. */
const SURROUND_SIZE = 1000;
const BRACKET_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export function Viewfinder({
  feedback,
  isActive,
}: {
  feedback: ScanFeedback;
  isActive: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const [size, setSize] = useState(MAX_WINDOW_SIZE);
  const isRead = feedback !== 'idle' && feedback !== 'checking';
  const isRepeat = feedback === 'repeat';

  return (
    <View
      style={styles.area}
      // A hidden screen can report a height of 0.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 &&
        setSize(
          Math.max(MIN_WINDOW_SIZE, Math.min(MAX_WINDOW_SIZE, layout.height - CAPTION_HEIGHT)),
        )
      }
    >
      <View style={[styles.window, { width: size, height: size }]}>
        <View style={styles.surround} />
        {isRead && (
          <View
            testID={isRepeat ? 'repeat-overlay' : 'green-overlay'}
            style={[styles.overlay, isRepeat && styles.repeatOverlay]}
          />
        )}
        {BRACKET_CORNERS.map(corner => (
          <View key={corner} style={[styles.bracket, styles[corner]]} />
        ))}
        {feedback === 'idle' && isActive && <ScanLine travel={size / 2 - spacing.xl} />}
        {feedback === 'checking' && <ActivityIndicator size="large" color={palette.onFill} />}
        {isRead && (
          <View style={styles.tick}>
            <Icon
              name={isRepeat ? 'repeat' : 'check-bold'}
              size={52}
              color={isRepeat ? 'repeat' : 'success'}
            />
          </View>
        )}
      </View>
      <ThemedText variant="strong" color="onFill" isCentered style={styles.caption}>
        {t(`scan.feedback.${feedback}`)}
      </ThemedText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    area: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    window: { alignItems: 'center', justifyContent: 'center' },
    // A huge border leaves a rounded hole. With `overflow: hidden`, iOS draws it without a bitmap.
    surround: {
      position: 'absolute',
      inset: -SURROUND_SIZE,
      borderWidth: SURROUND_SIZE,
      borderRadius: SURROUND_SIZE + radius.card,
      borderColor: palette.scannerScrim,
      overflow: 'hidden',
    },
    overlay: {
      position: 'absolute',
      inset: -SURROUND_SIZE,
      backgroundColor: palette.scannerSuccess,
    },
    repeatOverlay: { backgroundColor: palette.scannerRepeat },
    bracket: { position: 'absolute', width: 40, height: 40, borderColor: palette.onFill },
    topLeft: { top: -2, left: -2, borderTopWidth: 4, borderLeftWidth: 4, borderTopLeftRadius: 18 },
    topRight: {
      top: -2,
      right: -2,
      borderTopWidth: 4,
      borderRightWidth: 4,
      borderTopRightRadius: 18,
    },
    bottomLeft: {
      bottom: -2,
      left: -2,
      borderBottomWidth: 4,
      borderLeftWidth: 4,
      borderBottomLeftRadius: 18,
    },
    bottomRight: {
      bottom: -2,
      right: -2,
      borderBottomWidth: 4,
      borderRightWidth: 4,
      borderBottomRightRadius: 18,
    },
    tick: {
      width: 92,
      height: 92,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: palette.onFill,
    },
    caption: { flexShrink: 0, marginTop: spacing.lg, paddingHorizontal: spacing.sm },
  });
