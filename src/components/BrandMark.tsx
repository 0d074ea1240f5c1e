import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { Icon } from './Icon';

export function BrandMark(): ReactElement {
  return (
    <View style={useThemedStyles(createStyles).mark}>
      <Icon name="truck-check-outline" size={50} color="onFill" />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    mark: {
      alignSelf: 'center',
      width: 92,
      height: 92,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 28,
      backgroundColor: palette.primary,
    },
  });
