import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

interface EntryBadgeProps {
  label: string;
  onPress?(): void;
}

/** A tab on the screen's edge, so that nobody takes a development build for production. */
export function EntryBadge({ label, onPress }: EntryBadgeProps): ReactElement {
  return (
    <Pressable
      accessibilityRole={onPress ? 'button' : 'text'}
      hitSlop={12}
      onPress={onPress}
      pointerEvents={onPress ? 'auto' : 'none'}
      style={styles.badge}
    >
      <Text allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const BADGE_LENGTH = 96;
const BADGE_THICKNESS = 20;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: '35%',
    // The rotation is about the centre, so this offset puts the rotated tab against the edge.
    right: (BADGE_THICKNESS - BADGE_LENGTH) / 2,
    width: BADGE_LENGTH,
    height: BADGE_THICKNESS,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: 'gold',
    transform: [{ rotate: '-90deg' }],
  },
  label: { color: 'black', fontSize: 12, fontWeight: '700' },
});
