import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { radius } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';

/** One block of a loading skeleton. */
export function Placeholder({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[styles.block, { width, height, backgroundColor: usePalette().skeleton }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.control },
});
