import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../theme/noteAppearance';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** A tile with a tone is a disc. Without one it is the brand's rounded square. */
  tone?: Tone;
}

export const IconTile = memo(function RenderIconTile({
  icon,
  size = 28,
  tone,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const shape = {
    width: size,
    height: size,
    borderRadius: tone ? size / 2 : size * 0.32,
    backgroundColor: tone ? palette.tones[tone].fill : palette.primaryContainer,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color="onPrimaryContainer" tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
