import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import type { Declaration } from '../../domain/declaration';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import type { LiveNote } from '../../hooks/useNote';
import { describeMovement, describeRequest } from '../../i18n/describeNote';
import type { StackRoutes } from '../../navigation/routes';
import { findRecordedMovement } from '../../services/declarations/findRecordedMovement';
import type { SubmitResult } from '../../services/declarations/submitDeclaration';
import { restartNoteRead } from '../../services/notes/noteReadQuery';

interface ResultReport {
  /** `changed`: the note has moved on, so this form can no longer be sent. */
  ending?: 'accepted' | 'changed';
  /** Why the last attempt did not succeed. */
  notice?: NoticeProps;
  clearNotice(): void;
  reportResult(result: SubmitResult): Promise<void>;
}

/** Tells the user how an attempt ended, also when only a later read finds that AADE recorded it. */
export function useResultReport(
  { locator, action, seenMovementIds }: StackRoutes['DeclarationForm'],
  account: Account,
  { declarations, openDeclaration }: LiveNote,
  isSubmitting: boolean,
): ResultReport {
  const { t } = useTranslation();
  const core = useAppCore();
  const showToast = useToast();
  const getFailureNotice = useFailureNotice(account);
  const [ending, setEnding] = useState<ResultReport['ending']>();
  const [notice, setNotice] = useState<NoticeProps>();
  const unansweredIds = useRef(new Set<string>());

  if (openDeclaration?.request.action === action && openDeclaration.state !== 'accepted') {
    unansweredIds.current.add(openDeclaration.id);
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
    showToast('success', await describeAcceptance(declaration));
    core.haptics.playPulse('success');
    // The toast is drawn before the form closes, which is the slower of the two.
    await new Promise(requestAnimationFrame);
    setEnding('accepted');
  }

  const lateAcceptance = declarations.find(
    ({ id, movementId }) => movementId && unansweredIds.current.has(id),
  );
  const reportLateAcceptance = useEffectEvent(() => {
    if (lateAcceptance && ending !== 'accepted') {
      void reportAcceptance(lateAcceptance);
    }
  });
  useEffect(() => {
    if (!isSubmitting) {
      reportLateAcceptance();
    }
  }, [isSubmitting, lateAcceptance?.id]);

  function reportProblem(problem: NoticeProps, toastMessage = problem.message): void {
    const kind = problem.tone === 'amber' ? 'warning' : 'error';
    core.haptics.playPulse(kind);
    showToast(kind, toastMessage);
    setNotice(problem);
  }

  async function reportSent(declaration: Declaration): Promise<void> {
    const reread = restartNoteRead(core, account, locator);
    const { state, failure } = declaration;
    if (!failure) {
      if (!seenMovementIds) {
        await reread;
      }
      return reportAcceptance(declaration);
    }
    if (state === 'refused') {
      const problem = getFailureNotice(failure, 'send');
      return reportProblem(problem, failure.kind === 'refused' ? failure.message : problem.message);
    }
    unansweredIds.current.add(declaration.id);
    core.haptics.playPulse('warning');
    const cause = t(failure.kind === 'offline' ? 'failure.offline.read' : 'failure.timeout');
    showToast('warning', `${cause}. ${t('declaration.open.checking')}.`);
  }

  async function reportChange(): Promise<void> {
    // The read that found the change has not gone through the card's query.
    void restartNoteRead(core, account, locator);
    const ownMovements = await Promise.all(
      [...unansweredIds.current].map(id => findRecordedMovement(core, account, locator, id)),
    );
    // When the change is this form's earlier attempt, it is reported as a late acceptance.
    if (!ownMovements.some(Boolean)) {
      setEnding('changed');
      reportProblem({
        tone: 'amber',
        icon: 'update',
        message: t('declaration.changed'),
        detail: t('declaration.changedHint'),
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

  return { ending, notice, clearNotice: () => setNotice(undefined), reportResult };
}
