import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { NoticeProps } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { needsResendWarning, type Declaration } from '../../domain/declaration';
import type { Failure } from '../../domain/failure';
import type { DeclarationInput } from '../../domain/forms/declarationSchema';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import type { LiveNote } from '../../hooks/useNote';
import { useResendConfirmation } from '../../hooks/useResendConfirmation';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { describeMovement, describeRequest } from '../../i18n/describeNote';
import type { StackRoutes } from '../../navigation/routes';
import { findRecordedMovement } from '../../services/declarations/findRecordedMovement';
import {
  submitDeclaration,
  type SubmitResult,
} from '../../services/declarations/submitDeclaration';
import { restartNoteRead } from '../../services/notes/noteReadQuery';

interface Submission {
  isSending: boolean;
  /** Why the last attempt did not succeed. */
  notice?: NoticeProps;
  submitForm(): Promise<void>;
}

/** Confirms, submits and reports. The rules against a double declaration are in `submitDeclaration`. */
export function useSubmission(
  { locator, action, role, seenMovementIds }: StackRoutes['DeclarationForm'],
  account: Account,
  { declarations, openDeclaration }: LiveNote,
  form: DeclarationForm,
): Submission {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation();
  const showToast = useToast();
  const { askConfirmation } = useOverlays();
  const confirmResend = useResendConfirmation();
  const getFailureNotice = useFailureNotice(account);
  const [isBusy, runSubmit] = useSingleFlight();
  const [isSending, setIsSending] = useState(false);
  const [notice, setNotice] = useState<NoticeProps>();
  // Leaving does not stop a submission, so "Discard" would be untrue. The input of an unanswered
  // declaration is saved with it.
  const allowLeave = useDiscardPrompt(form.formState.isDirty && !isSending && !openDeclaration);
  const isFinished = useRef(false);
  const awaitedIds = useRef(new Set<string>());

  if (openDeclaration?.request.action === action && openDeclaration.state !== 'accepted') {
    awaitedIds.current.add(openDeclaration.id);
  }

  function closeForm(): void {
    allowLeave();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  /** An unread note, or a late answer, is worded from the event that AADE recorded. */
  async function describeAcceptance(declaration: Declaration): Promise<string> {
    if (seenMovementIds && !declaration.movementId) {
      return t('declaration.accepted', { event: describeRequest(t, declaration.request) });
    }
    const movement = await findRecordedMovement(core, account, locator, declaration.id);
    return movement
      ? t('declaration.accepted', { event: describeMovement(t, movement) })
      : t('declaration.acceptedUnread');
  }

  async function reportAcceptance(declaration: Declaration): Promise<void> {
    if (!isFinished.current) {
      isFinished.current = true;
      showToast('success', await describeAcceptance(declaration));
      core.haptics.playPulse('success');
      closeForm();
    }
  }

  // A read can find the event of a declaration whose answer was lost.
  const lateAcceptance = declarations.find(
    ({ id, movementId }) => movementId && awaitedIds.current.has(id),
  );
  const onLateAcceptance = useEffectEvent(reportAcceptance);
  useEffect(() => {
    if (lateAcceptance && !isBusy) {
      void onLateAcceptance(lateAcceptance);
    }
  }, [isBusy, lateAcceptance]);

  function reportProblem(problem: NoticeProps, toastMessage = problem.message): void {
    core.haptics.playPulse('error');
    showToast('error', toastMessage);
    setNotice(problem);
  }

  function reportRefusal(failure: Failure): void {
    const problem = getFailureNotice(failure, 'send');
    reportProblem(problem, failure.kind === 'refused' ? failure.message : problem.message);
  }

  async function reportSent(declaration: Declaration): Promise<void> {
    const reread = restartNoteRead(core, account, locator);
    const { state, failure } = declaration;
    if (!failure) {
      await (seenMovementIds ? undefined : reread);
      return reportAcceptance(declaration);
    }
    if (state === 'refused') {
      return reportRefusal(failure);
    }
    awaitedIds.current.add(declaration.id);
    core.haptics.playPulse('warning');
    const cause = t(failure.kind === 'offline' ? 'failure.offline.read' : 'failure.timeout');
    showToast('warning', `${cause}. ${t('declaration.open.checking')}.`);
  }

  async function reportChange(): Promise<void> {
    // The read that found the change has not gone through the card's query.
    void restartNoteRead(core, account, locator);
    const ownMovements = await Promise.all(
      [...awaitedIds.current].map(id => findRecordedMovement(core, account, locator, id)),
    );
    // When the change is this form's earlier attempt, it is reported as a late acceptance.
    if (!ownMovements.some(Boolean)) {
      reportProblem({
        tone: 'amber',
        icon: 'update',
        message: t('declaration.changed'),
        detail: t('declaration.changedHint'),
        action: { label: t('declaration.viewNote'), onPress: closeForm },
      });
    }
  }

  async function reportResult(result: SubmitResult): Promise<void> {
    switch (result.kind) {
      case 'sent':
        return reportSent(result.declaration);
      case 'failed': {
        const problem = getFailureNotice(result.failure, 'send');
        return reportProblem({
          ...problem,
          detail: problem.detail ?? t('declaration.nothingSent'),
        });
      }
      case 'blocked':
        return reportProblem({
          tone: 'amber',
          icon: 'timer-sand',
          message: t('declaration.blocked'),
        });
      case 'changed':
        return reportChange();
    }
  }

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
      isFinished.current ||
      (isResend && !(await confirmResend())) ||
      (action === 'reject' && !(await confirmRejection()))
    ) {
      return;
    }
    Keyboard.dismiss();
    setNotice(undefined);
    setIsSending(true);
    const resendOfId = isResend ? openDeclaration.id : undefined;
    await reportResult(
      await submitDeclaration(core, {
        ...input,
        account,
        locator,
        role,
        seenMovementIds,
        resendOfId,
      }),
    );
    setIsSending(isFinished.current);
  }

  return { isSending, notice, submitForm: () => runSubmit(form.handleSubmit(sendInput)) };
}
