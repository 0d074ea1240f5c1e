import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/overlays/ToastProvider';
import { useAppCore } from '../context/useAppCore';
import { useIsForeground } from '../hooks/useIsForeground';

/** Listing the keychain is slow on Android, so it waits until the first screen is up. */
const KEY_CLEANUP_DELAY_MS = 2000;

/** App-wide effects that belong to no screen. */
export function useAppEffects(isStorageOpen: boolean): void {
  const { t } = useTranslation();
  const { store, accounts } = useAppCore();
  const showToast = useToast();
  const isForeground = useIsForeground();

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(
    () => store.subscribeToWriteErrors(() => showToast('error', t('startup.writeFailed'))),
    [showToast, store, t],
  );

  useEffect(() => {
    const timer = isStorageOpen
      ? setTimeout(() => accounts.removeOrphanedKeys(), KEY_CLEANUP_DELAY_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [accounts, isStorageOpen]);
}
