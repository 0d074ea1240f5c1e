import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { NoticeProps } from '../../components/Notice';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import type { DeclarationInput } from '../../domain/forms/declarationSchema';
import { needsResendWarning } from '../../domain/openDeclaration';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { LiveNote } from '../../hooks/useNote';
import { useResendConfirmation } from '../../hooks/useResendConfirmation';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { StackRoutes } from '../../navigation/routes';
import { submitDeclaration } from '../../services/declarations/submitDeclaration';
import { useResultReport } from './useResultReport';

interface Submission {
  /** Stays true after an acceptance, while the form closes. */
  isSending: boolean;
  hasNoteChanged: boolean;
  notice?: NoticeProps;
  submitForm(): Promise<void>;
}

/** Validates, confirms and submits. The rules against a double declaration are in `submitDeclaration`. */
export function useSubmission(
  params: StackRoutes['DeclarationForm'],
  account: Account,
  live: LiveNote,
  form: DeclarationForm,
): Submission {
  const { locator, action, role, seenMovementIds } = params;
  const { openDeclaration } = live;
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { askConfirmation } = useOverlays();
  const confirmResend = useResendConfirmation();
  const [isSubmitting, runSubmit] = useSingleFlight();
  const [isInFlight, setIsInFlight] = useState(false);
  const { ending, notice, clearNotice, reportResult } = useResultReport(
    params,
    account,
    live,
    isSubmitting,
  );
  const isAccepted = ending === 'accepted';
  const isSending = isInFlight || isAccepted;
  // Leaving does not stop a submission, so "Discard" would be untrue. The input of an unanswered
  // declaration is saved with it.
  useDiscardPrompt(form.formState.isDirty && !isInFlight && !ending && !openDeclaration);

  useEffect(() => {
    if (isAccepted && isFocused) {
      navigation.goBack();
    }
  }, [isAccepted, isFocused, navigation]);

  function confirmRejection(): Promise<boolean> {
    return askConfirmation({
      title: t('declaration.rejectConfirm.title'),
      message: t('declaration.rejectConfirm.message', { label: account.label }),
      confirmLabel: t('declaration.rejectConfirm.confirm'),
    });
  }

  async function sendInput(input: DeclarationInput): Promise<void> {
    const isResend = openDeclaration !== undefined && needsResendWarning(openDeclaration, action);
    if (
      (isResend && !(await confirmResend())) ||
      (action === 'reject' && !(await confirmRejection()))
    ) {
      return;
    }
    Keyboard.dismiss();
    clearNotice();
    setIsInFlight(true);
    const resendOfId = isResend ? openDeclaration.id : undefined;
    const intent = { ...input, account, locator, role, seenMovementIds, resendOfId };
    await reportResult(await submitDeclaration(core, intent));
    setIsInFlight(false);
  }

  return {
    isSending,
    hasNoteChanged: ending === 'changed',
    notice,
    submitForm: () => runSubmit(form.handleSubmit(sendInput)),
  };
}
