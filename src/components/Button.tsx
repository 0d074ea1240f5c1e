import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import type { IconName } from '../theme/noteAppearance';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export const BUTTON_COLORS = {
  primary: { fill: 'primary', border: 'primary', text: 'onFill' },
  success: { fill: 'success', border: 'success', text: 'onFill' },
  destructive: { fill: 'destructive', border: 'destructive', text: 'onFill' },
  outline: { fill: 'surface', border: 'primary', text: 'onPrimaryContainer' },
  neutral: { fill: 'surface', border: 'outline', text: 'textPrimary' },
  scanner: { fill: 'scannerControl', border: 'scannerOutline', text: 'onFill' },
  disabled: { fill: 'divider', border: 'divider', text: 'textSecondary' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

export type ButtonVariant = Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner beside the label and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without a change of look. */
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isLocked = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, border, text } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy || isLocked}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <ThemedText variant={isCompact ? 'action' : 'button'} color={text} isCentered>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  fullHeight: { minHeight: 56 },
});
