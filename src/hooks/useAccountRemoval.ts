import { useTranslation } from 'react-i18next';
import { useToast } from '../components/overlays/ToastProvider';
import { useOverlays } from '../components/overlays/useOverlays';
import { useAppCore } from '../context/useAppCore';
import type { Account } from '../domain/account';

/** Returns the function that asks, then deletes an account. It resolves to true once that is done. */
export function useAccountRemoval(): (account: Account) => Promise<boolean> {
  const { t } = useTranslation();
  const { accounts } = useAppCore();
  const { askConfirmation } = useOverlays();
  const showToast = useToast();

  return async account => {
    const isConfirmed = await askConfirmation({
      title: t('accounts.remove.title', { label: account.label }),
      message: t('accounts.remove.message'),
      confirmLabel: t('accounts.remove.confirm'),
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await accounts.removeAccount(account);
      showToast('success', t('accounts.remove.done'));
      return true;
    } catch {
      showToast('error', t('accounts.remove.failed'));
      return false;
    }
  };
}
