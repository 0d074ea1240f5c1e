import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { FONT_SCALE_LIMITS, radius, shadows, TAB_BAR_HEIGHT } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import type { TabRoutes } from './routes';

export function CapsuleTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const bottom = useTabBarClearance() - TAB_BAR_HEIGHT;
  return (
    <View role="tablist" style={[styles.capsule, { bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {name === 'Scan' ? (
              <View style={styles.scanTile}>
                <Icon name="scan-helper" size={16} color="onFill" />
              </View>
            ) : (
              <Icon name="domain" size={24} color={color} />
            )}
            <ThemedText
              variant="action"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FONT_SCALE_LIMITS.fixedBar}
            >
              {t(`tabs.${name}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    capsule: {
      position: 'absolute',
      alignSelf: 'center',
      flexDirection: 'row',
      maxWidth: '98%',
      height: TAB_BAR_HEIGHT,
      padding: 5,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
      boxShadow: shadows.floating,
    },
    tab: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: 6,
      minWidth: 128,
      paddingHorizontal: 10,
      borderRadius: radius.pill,
    },
    selectedTab: { backgroundColor: palette.primaryContainer },
    scanTile: {
      width: 34,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: palette.primary,
    },
  });
