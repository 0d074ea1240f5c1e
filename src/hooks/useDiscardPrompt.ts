import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../components/overlays/useOverlays';

/**
 * Asks before the screen closes with changed input. Returns the function to call before the form
 * closes itself, after which nothing is asked.
 */
export function useDiscardPrompt(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { askConfirmation } = useOverlays();
  const isLeaveAllowed = useRef(false);

  // A screen above closes this one only on purpose, as when the account is deleted or switched.
  usePreventRemove(hasChanges && isFocused, async ({ data }) => {
    if (isLeaveAllowed.current) {
      return navigation.dispatch(data.action);
    }
    const isConfirmed = await askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    // The form can close itself while the dialog is open. The action would then close another screen.
    if (isConfirmed && navigation.isFocused()) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeaveAllowed.current = true;
  };
}
