import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT_SCALE_LIMITS, MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { IconButton, type IconButtonProps } from './IconButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  title: string;
  caption?: string;
  onBack?(): void;
  actions?: IconButtonProps[];
}

export function ScreenHeader({
  title,
  caption,
  onBack,
  actions = [],
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < 360;
  // Equal side slots keep the title centred. The left one gives way to a long title.
  const sideWidth = Math.max(actions.length, 1) * MIN_TOUCH_SIZE;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.backSlot, { maxWidth: sideWidth }]}>
        {onBack && (
          <IconButton label={t('common.back')} icon="arrow-left" color="onFill" onPress={onBack} />
        )}
      </View>
      <View style={styles.titles}>
        <ThemedText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          color="onFill"
          numberOfLines={1}
          adjustsFontSizeToFit
          ellipsizeMode="middle"
          maxFontSizeMultiplier={FONT_SCALE_LIMITS.fixedBar}
          isCentered
        >
          {title}
        </ThemedText>
        {caption !== undefined && (
          <ThemedText
            variant="small"
            color="onHeaderSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={FONT_SCALE_LIMITS.fixedBar}
            isCentered
          >
            {caption}
          </ThemedText>
        )}
      </View>
      <View style={[styles.actionSlot, { width: sideWidth }]}>
        {actions.map(action => (
          <IconButton key={action.icon} {...action} color="onFill" />
        ))}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderBottomWidth: 3,
      borderBottomColor: palette.primary,
      backgroundColor: palette.headerBackground,
    },
    backSlot: { flexDirection: 'row', flexGrow: 1000, flexBasis: MIN_TOUCH_SIZE },
    titles: { flexGrow: 1, flexShrink: 1, minHeight: 54, justifyContent: 'center' },
    actionSlot: { flexDirection: 'row' },
  });
