import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which a gloved thumb can hit. */
export function SwitchRow({ title, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.success },
    thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.onFill },
  });
