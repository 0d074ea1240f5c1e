import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, radius, shadows, spacing } from '../theme/metrics';
import type { IconName } from '../theme/noteAppearance';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

interface CardProps {
  heading?: { icon: IconName; title: string; caption?: string };
  /** For rows that bring their own vertical padding. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ heading, isList = false, style, children }: CardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.card, isList && styles.list, style]}>
      {heading && (
        <View style={[styles.heading, isList && styles.listHeading]}>
          <IconTile icon={heading.icon} />
          <ThemedText role="heading" variant="heading" style={styles.title}>
            {heading.title}
          </ThemedText>
          {heading.caption !== undefined && (
            <ThemedText variant="caption" color="textTertiary">
              {heading.caption}
            </ThemedText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: CARD_PADDING,
      borderRadius: radius.card,
      backgroundColor: palette.surface,
      boxShadow: shadows.card,
    },
    list: { gap: 0, paddingVertical: spacing.xs },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    listHeading: { paddingTop: 10, paddingBottom: spacing.xs },
    title: { flexGrow: 1 },
  });
