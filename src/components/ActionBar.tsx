import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../domain/account';
import { FONT_SCALE_LIMITS, spacing } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { FontScaleLimit } from './FontScaleLimit';
import { ThemedText } from './ThemedText';

interface ActionBarProps {
  /** Names the company in whose name the main button declares. */
  declaringAccount?: Account;
  /** Left of the main button, or above it when the two do not fit on one line. */
  secondary?: ReactNode;
  children: ReactNode;
}

export function ActionBar({ declaringAccount, secondary, children }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bar}>
      {declaringAccount && (
        <ThemedText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={FONT_SCALE_LIMITS.fixedBar}
          isCentered
        >
          {t('common.declaringAs')}{' '}
          <ThemedText variant="label" maxFontSizeMultiplier={FONT_SCALE_LIMITS.fixedBar}>
            {declaringAccount.label}
          </ThemedText>
          {` · ${declaringAccount.vat}`}
        </ThemedText>
      )}
      <FontScaleLimit value={FONT_SCALE_LIMITS.actionBar}>
        <View style={styles.buttons}>
          {Boolean(secondary) && <View style={styles.secondary}>{secondary}</View>}
          <View style={styles.main}>{children}</View>
        </View>
      </FontScaleLimit>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.surface,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    secondary: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
    main: { flexGrow: 3, maxWidth: '100%' },
  });
