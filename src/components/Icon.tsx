import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import type { IconName } from '../theme/noteAppearance';
import type { ColorName, Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces `color`. */
  tone?: Tone;
}

/** Icons only decorate: the control or text beside one carries the label. */
export const Icon = memo(function RenderIcon({
  name,
  size = 20,
  color = 'textSecondary',
  tone,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? palette.tones[tone].text : palette[color]}
    />
  );
});
