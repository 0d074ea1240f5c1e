import { useTranslation } from 'react-i18next';
import { useOverlays } from '../components/overlays/useOverlays';

/** Returns the function that warns before a transport declaration without an answer is repeated. */
export function useResendConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  return () =>
    askConfirmation({
      title: t('declaration.resend.title'),
      message: t('declaration.resend.message'),
      confirmLabel: t('declaration.resend.confirm'),
    });
}
