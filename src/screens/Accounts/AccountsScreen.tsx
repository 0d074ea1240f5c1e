import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Swipeable } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { EmptyStateView } from '../../components/EmptyStateView';
import { Footnote } from '../../components/Footnote';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppCore } from '../../context/useAppCore';
import { useAccountRemoval } from '../../hooks/useAccountRemoval';
import { useAccounts } from '../../hooks/useAccounts';
import { AccountRow } from './AccountRow';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation();
  const accounts = useAccounts();
  const removeAccount = useAccountRemoval();
  const openRow = useRef<Swipeable | null>(null);

  function closeOtherRow(row: Swipeable | null): void {
    if (openRow.current !== row) {
      openRow.current?.close();
    }
    openRow.current = row;
  }

  return (
    <ScreenLayout
      isTab
      title={t('tabs.Accounts')}
      caption={t('accounts.companyCount', { count: accounts.length })}
      actions={[
        {
          label: t('settings.title'),
          icon: 'cog-outline',
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <ScrollContent>
        {accounts.length === 0 && (
          <EmptyStateView
            icon="domain"
            title={t('accounts.empty.title')}
            message={t('accounts.empty.message')}
          />
        )}
        {accounts.map(account => (
          <AccountRow
            key={account.id}
            account={account}
            onActivate={() => core.accounts.activateAccount(account.id)}
            onEdit={() => navigation.navigate('AccountForm', { accountId: account.id })}
            onDelete={() => {
              closeOtherRow(null);
              void removeAccount(account);
            }}
            onSwipeOpen={closeOtherRow}
          />
        ))}
        <Button
          label={t('accounts.add')}
          icon="plus"
          variant={accounts.length === 0 ? 'primary' : 'outline'}
          onPress={() => navigation.navigate('AccountForm')}
        />
        <Footnote icon="lock-outline" text={t('accounts.keyStorage')} style={styles.footnote} />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footnote: { justifyContent: 'center' },
});
