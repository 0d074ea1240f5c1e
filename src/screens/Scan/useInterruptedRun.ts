import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppCore } from '../../context/useAppCore';
import type { BatchRun } from '../../domain/batch';
import { getBatchProgress } from '../../services/declarations/batchProgress';
import { updateBatchRun } from '../../services/storage/batchWork';

/** Reopens, once, the run that an app kill interrupted. It resumes only on a tap. */
export function useInterruptedRun(accountId: string, run: BatchRun | undefined): void {
  const core = useAppCore();
  const navigation = useNavigation();
  const isMarkedRunning = run?.isRunning;

  useEffect(() => {
    if (isMarkedRunning && !getBatchProgress(core, accountId) && navigation.isFocused()) {
      void updateBatchRun(core.store, accountId, current => ({ ...current, isRunning: false }));
      navigation.navigate('BatchRun', { accountId });
    }
  }, [accountId, core, isMarkedRunning, navigation]);
}
