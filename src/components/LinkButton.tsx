import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import type { IconName } from '../theme/noteAppearance';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
  isBusy?: boolean;
}

export function LinkButton({
  label,
  onPress,
  icon,
  tone,
  isBusy = false,
}: LinkButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.link, icon && styles.withIcon]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.onPrimaryContainer} />
      ) : (
        icon && <Icon name={icon} size={18} color="onPrimaryContainer" tone={tone} />
      )}
      <ThemedText variant="action" color="onPrimaryContainer" tone={tone}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the 48 pt target overlap the spacing around the text.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    marginVertical: -spacing.sm,
  },
  withIcon: { justifyContent: 'flex-start' },
});
