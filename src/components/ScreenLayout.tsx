import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarClearance } from '../hooks/useTabBarClearance';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { BottomClearance } from './BottomClearance';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends Omit<ScreenHeaderProps, 'onBack'> {
  /** A tab has no back button, and its content runs under the floating tab bar. */
  isTab?: boolean;
  /** An ActionBar. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenLayout({
  isTab = false,
  footer,
  children,
  ...header
}: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const edgeClearance = isTab ? tabBarClearance : bottom;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    // The keyboard covers the bottom inset, which the offset gives back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <ScreenHeader {...header} onBack={isTab ? undefined : navigation.goBack} />
      <BottomClearance value={footer ? 0 : edgeClearance}>{children}</BottomClearance>
      {Boolean(footer) && <View style={[styles.footer, { paddingBottom: bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    footer: { backgroundColor: palette.surface },
  });
