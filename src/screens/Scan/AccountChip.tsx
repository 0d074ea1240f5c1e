import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountAvatar } from '../../components/AccountAvatar';
import { Icon } from '../../components/Icon';
import { useOverlays } from '../../components/overlays/useOverlays';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { useAccounts } from '../../hooks/useAccounts';
import { radius, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';

export function AccountChip({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const accounts = useAccounts();
  const { showChoices } = useOverlays();

  function showAccounts(): void {
    showChoices({
      title: t('scan.chooseAccount'),
      choices: accounts.map(({ id, label, vat }) => ({
        value: id,
        title: label,
        caption: t('common.vatValue', { vat }),
        leading: <AccountAvatar label={label} />,
      })),
      selectedValue: account.id,
      onSelect: accountId => core.accounts.activateAccount(accountId),
    });
  }

  return (
    <Touchable
      label={t('scan.activeAccount', { label: account.label })}
      onPress={showAccounts}
      style={useThemedStyles(createStyles).chip}
    >
      <Icon name="domain" size={18} color="onFill" />
      <ThemedText variant="strong" color="onFill" numberOfLines={1}>
        {account.label}
      </ThemedText>
      <Icon name="chevron-down" color="onFill" />
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.scannerOutline,
      backgroundColor: palette.scannerControl,
    },
  });
