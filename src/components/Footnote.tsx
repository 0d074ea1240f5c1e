import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/metrics';
import type { IconName } from '../theme/noteAppearance';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface FootnoteProps {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function Footnote({ icon, text, style }: FootnoteProps): ReactElement {
  return (
    <View style={[styles.footnote, style]}>
      <Icon name={icon} size={17} color="textTertiary" />
      <ThemedText variant="caption" color="textTertiary">
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
});
