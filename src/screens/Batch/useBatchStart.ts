import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import type { BatchRun } from '../../domain/batch';
import type { DeclarationInput } from '../../domain/forms/declarationSchema';
import { createId } from '../../domain/id';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { ScreenProps } from '../../navigation/routes';
import { countUnfinishedItems } from '../../services/declarations/countUnfinishedItems';
import { runBatch } from '../../services/declarations/runBatch';
import { saveBatchRun } from '../../services/storage/batchWork';
import type { SelectableRow } from './useBatchSelection';

/** Saves the selection as the account's run, starts it, and shows its results. */
export function useBatchStart(
  account: Account,
  source: BatchRun['source'],
  rows: SelectableRow[],
  form: DeclarationForm,
): { isStarting: boolean; startRun(): Promise<void> } {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation<ScreenProps<'Batch'>['navigation']>();
  const showToast = useToast();
  const { askConfirmation } = useOverlays();
  const allowLeave = useDiscardPrompt(form.formState.isDirty);
  const [isStarting, runStart] = useSingleFlight();

  /** An account has one run, so a new one ends the previous one's Resume and Retry. */
  async function confirmReplacement(): Promise<boolean> {
    const count = await countUnfinishedItems(core, account);
    return (
      count === 0 ||
      askConfirmation({
        title: t('batch.replace.title'),
        message: t('batch.finish.message', { count }),
        confirmLabel: t('batch.replace.confirm'),
      })
    );
  }

  async function saveAndRun({ request }: DeclarationInput): Promise<void> {
    if (!('packages' in request)) {
      throw new Error(`A batch cannot declare ${request.action}`);
    }
    const items = rows.map(({ url, isSelected, note }) => ({
      url,
      isSelected,
      seenMovementIds: note?.state?.movements.map(movement => movement.id),
    }));
    const run: BatchRun = { id: createId(), source, request, items, isRunning: false };
    try {
      if (!(await confirmReplacement())) {
        return;
      }
      await saveBatchRun(core.store, account.id, run);
    } catch {
      return showToast('error', t('failure.storageFailed'));
    }
    const targets = items.filter(item => item.isSelected).map(item => ({ item }));
    void runBatch(core, account, run, targets);
    allowLeave();
    navigation.replace('BatchRun', { accountId: account.id });
  }

  return { isStarting, startRun: () => runStart(form.handleSubmit(saveAndRun)) };
}
