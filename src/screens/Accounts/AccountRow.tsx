import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import { AccountAvatar } from '../../components/AccountAvatar';
import { Icon } from '../../components/Icon';
import { RowBody } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { Account } from '../../domain/account';
import {
  CARD_PADDING,
  FONT_SCALE_LIMITS,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';

interface AccountRowProps {
  account: Account;
  onActivate(): void;
  onEdit(): void;
  onDelete(): void;
  onSwipeOpen(row: Swipeable | null): void;
}

/** Its buttons are RectButtons, because a Pressable inside a Swipeable also fires on a swipe. */
export function AccountRow({
  account,
  onActivate,
  onEdit,
  onDelete,
  onSwipeOpen,
}: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const rowRef = useRef<Swipeable>(null);
  const { label, isActive } = account;
  const vatText = t('common.vatValue', { vat: account.vat });

  function renderDeleteButton(): ReactElement {
    return (
      <RectButton
        accessible
        role="button"
        accessibilityLabel={t('accounts.deleteNamed', { label })}
        onPress={onDelete}
        style={styles.deleteButton}
      >
        <Icon name="trash-can-outline" size={24} color="onFill" />
        <ThemedText
          variant="smallLabel"
          color="onFill"
          maxFontSizeMultiplier={FONT_SCALE_LIMITS.fixedBar}
        >
          {t('accounts.delete')}
        </ThemedText>
      </RectButton>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => onSwipeOpen(rowRef.current)}
      containerStyle={styles.container}
    >
      <View style={[styles.card, isActive && styles.activeCard]}>
        <RectButton
          accessible
          role="radio"
          accessibilityLabel={`${label}, ${vatText}`}
          // On iOS a RectButton passes `selected` to VoiceOver, but not `checked`.
          accessibilityState={{ checked: isActive, selected: isActive }}
          aria-checked={isActive}
          onPress={onActivate}
          style={styles.mainButton}
        >
          <AccountAvatar label={label} />
          <RowBody>
            <ThemedText variant="strong">{label}</ThemedText>
            <ThemedText variant="caption" color="textTertiary">
              {vatText}
            </ThemedText>
          </RowBody>
          {isActive && <Icon name="check-circle" size={24} color="primary" />}
        </RectButton>
        <RectButton
          accessible
          role="button"
          accessibilityLabel={t('accounts.editNamed', { label })}
          onPress={onEdit}
          style={styles.editButton}
        >
          <Icon name="pencil-outline" size={22} />
        </RectButton>
      </View>
    </Swipeable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { overflow: 'visible' },
    card: {
      flexDirection: 'row',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: palette.surface,
      overflow: 'hidden',
      backgroundColor: palette.surface,
    },
    activeCard: { borderColor: palette.primary },
    mainButton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: CARD_PADDING,
      paddingVertical: CARD_PADDING,
    },
    editButton: {
      width: MIN_TOUCH_SIZE + spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
    },
    // The 1 pt margin keeps the red from showing at the corners of the closed row.
    deleteButton: {
      width: 88,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      margin: 1,
      marginLeft: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: palette.destructive,
    },
  });
