import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPlainUpperCase } from '../domain/greekLetters';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { ThemedText } from './ThemedText';

function abbreviateLabel(label: string): string {
  const initials = label.split(' ', 2).map(word => [...word][0] ?? '');
  return toPlainUpperCase(initials.join(''));
}

export function AccountAvatar({ label }: { label: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.avatar}>
      <ThemedText variant="heading" color="onPrimaryContainer" maxFontSizeMultiplier={1}>
        {abbreviateLabel(label)}
      </ThemedText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    avatar: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      backgroundColor: palette.primaryContainer,
    },
  });
