import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../theme/noteAppearance';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'textSecondary',
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[styles.button, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <Icon name={icon} size={24} color={isDisabled ? 'outline' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
