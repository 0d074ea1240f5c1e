import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeclareButton } from '../../components/DeclareButton';
import { Notice } from '../../components/Notice';
import { useOverlays } from '../../components/overlays/useOverlays';
import { ProgressBar } from '../../components/ProgressBar';
import { SplitRow } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { getBatchAction, isRetryable, type BatchResult, type BatchRun } from '../../domain/batch';
import { needsResendWarning } from '../../domain/openDeclaration';
import { useBatchProgress } from '../../hooks/useBatchProgress';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { useResendConfirmation } from '../../hooks/useResendConfirmation';
import { useReturnToScan } from '../../hooks/useReturnToScan';
import { stopBatch } from '../../services/declarations/batchProgress';
import { runBatch } from '../../services/declarations/runBatch';
import { updateBatchRun } from '../../services/storage/batchWork';
import { RunResults } from './RunResults';
import { useRunRows } from './useRunRows';

export function BatchRunView({ account, run }: { account: Account; run: BatchRun }): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const returnToScan = useReturnToScan();
  const { askConfirmation } = useOverlays();
  const confirmResend = useResendConfirmation();
  const getFailureNotice = useFailureNotice(account);
  const {
    isRunning = false,
    currentUrl,
    isStopRequested,
    stopFailure,
  } = useBatchProgress(account) ?? {};
  const rows = useRunRows(account, run);
  const action = getBatchAction(run);

  const selectedRows = rows.filter(row => row.item.isSelected);
  const countRows = (...states: Array<BatchResult['state']>): number =>
    selectedRows.filter(row => states.includes(row.result.state)).length;
  const total = selectedRows.length;
  const acceptedCount = countRows('accepted');
  const isPaused = !isRunning && countRows('pending') > 0 && rows.every(row => !row.isLoading);
  const dueRows = selectedRows.filter(
    ({ result, isLoading }) => !isLoading && (result.state === 'pending' || isRetryable(result)),
  );
  // AADE can record the start of a hidden note as a transfer or a return leg.
  const isMixed = selectedRows.some(({ movement }) => movement && movement.type !== action);
  const progressText = t(`batch.progress.${isMixed ? 'mixed' : action}`, {
    done: acceptedCount,
    total,
  });

  useEffect(() => {
    if (!isRunning) {
      AccessibilityInfo.announceForAccessibility(progressText);
    }
  }, [isRunning, progressText]);

  async function sendDueRows(): Promise<void> {
    const targets = dueRows.map(({ item, openDeclaration }) => ({
      item,
      resendOfId:
        openDeclaration && needsResendWarning(openDeclaration, action)
          ? openDeclaration.id
          : undefined,
    }));
    if (targets.every(target => !target.resendOfId) || (await confirmResend())) {
      await runBatch(core, account, run, targets);
    }
  }

  async function closeRun(): Promise<void> {
    const isConfirmed =
      acceptedCount === total ||
      (await askConfirmation({
        title: t('batch.finish.title'),
        message: t('batch.finish.message', { count: total - acceptedCount }),
        confirmLabel: t('batch.finish.confirm'),
      }));
    if (isConfirmed) {
      returnToScan();
      await updateBatchRun(core.store, account.id, () => undefined);
    }
  }

  function renderFooter(): ReactElement {
    if (isRunning) {
      return (
        <ActionBar declaringAccount={account}>
          <Button
            key="stop"
            label={t('batch.stop')}
            icon="stop"
            variant="neutral"
            isBusy={isStopRequested}
            onPress={() => stopBatch(core, account.id)}
          />
        </ActionBar>
      );
    }
    const doneButton = (
      <Button
        label={t('common.done')}
        icon="check"
        variant={dueRows.length > 0 ? 'neutral' : 'primary'}
        onPress={closeRun}
      />
    );
    return dueRows.length === 0 ? (
      <ActionBar>{doneButton}</ActionBar>
    ) : (
      <ActionBar declaringAccount={account} secondary={doneButton}>
        <DeclareButton
          label={t(isPaused ? 'batch.resume' : 'batch.retry', { total: dueRows.length })}
          icon={isPaused ? 'play' : 'refresh'}
          onPress={sendDueRows}
        />
      </ActionBar>
    );
  }

  return (
    <ScreenLayout
      title={t(`batch.title.${run.source}`, { count: rows.length })}
      caption={t(`action.${action}`)}
      footer={renderFooter()}
    >
      <ScrollContent>
        <Card>
          <SplitRow>
            <ThemedText role="heading" variant="title">
              {progressText}
            </ThemedText>
            {'vehiclePlate' in run.request && (
              <ThemedText variant="caption" color="textTertiary">
                {run.request.vehiclePlate}
              </ThemedText>
            )}
          </SplitRow>
          <ProgressBar
            segments={[
              { tone: 'green', fraction: acceptedCount / total },
              { tone: 'amber', fraction: countRows('checking', 'notRecorded') / total },
              { tone: 'red', fraction: countRows('failed') / total },
            ]}
          />
        </Card>
        {isPaused &&
          (stopFailure ? (
            <Notice {...getFailureNotice(stopFailure, 'send')} detail={t('batch.stopped')} />
          ) : (
            <Notice tone="amber" icon="pause-circle-outline" message={t('batch.stopped')} />
          ))}
        <RunResults
          account={account}
          action={action}
          rows={rows}
          isRunning={isRunning}
          currentUrl={currentUrl}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
