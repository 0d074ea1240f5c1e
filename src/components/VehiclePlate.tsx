import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasPlate } from '../domain/input/vehicle';
import type { TransportType } from '../domain/movement';
import { spacing } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { ThemedText } from './ThemedText';

/** A road vehicle's number drawn as its plate. The name of a ship or a train stays plain text. */
export function VehiclePlate({
  plate,
  transportType,
}: {
  plate: string;
  transportType?: TransportType;
}): ReactElement {
  const styles = useThemedStyles(createStyles);
  if (!hasPlate(transportType)) {
    return <ThemedText variant="strong">{plate}</ThemedText>;
  }
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <ThemedText variant="heading" color="plateText" style={styles.text}>
        {plate}
      </ThemedText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    plate: {
      flexDirection: 'row',
      maxWidth: '100%',
      borderRadius: 5,
      borderWidth: 1,
      borderColor: palette.plateText,
      overflow: 'hidden',
      backgroundColor: palette.plateFill,
    },
    band: { width: 8, backgroundColor: palette.plateBand },
    text: { paddingHorizontal: spacing.sm, paddingVertical: 1, letterSpacing: 1 },
  });
