import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import type { IconName } from '../theme/noteAppearance';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'radio',
  isSelected,
}: ChipProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <ThemedText variant="action" color={color}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useThemedStyles(createStyles).group}>{children}</View>;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
      marginVertical: -spacing.xs,
    },
    target: { maxWidth: '100%', paddingVertical: spacing.xs },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    selected: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  });
