import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { ACTION_BUTTONS } from '../../components/actionButtons';
import { DeclareButton } from '../../components/DeclareButton';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { PillTabs } from '../../components/PillTabs';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { BATCH_ACTIONS, type BatchRun } from '../../domain/batch';
import { isKeyFailure, isTransientFailure } from '../../domain/failure';
import type { DeclarationInput } from '../../domain/forms/declarationSchema';
import { getDefaultValues } from '../../domain/forms/declarationValues';
import { createId } from '../../domain/id';
import type { Vehicle } from '../../domain/movement';
import { useBatchProgress } from '../../hooks/useBatchProgress';
import { useDeclarationForm } from '../../hooks/useDeclarationForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { ScreenProps } from '../../navigation/routes';
import { runBatch } from '../../services/declarations/runBatch';
import { saveBatchRun } from '../../services/storage/batchWork';
import { BatchVehicleCard } from './BatchVehicleCard';
import { SelectionList } from './SelectionList';
import { mergeDuplicateRows, useBatchRows } from './useBatchRows';
import { useBatchSelection } from './useBatchSelection';

interface BatchSelectionProps {
  account: Account;
  recentVehicles: Vehicle[];
  source: BatchRun['source'];
  urls: string[];
}

/** The step before a run: the action, the vehicle, and which notes to declare. */
export function BatchSelection({
  account,
  recentVehicles,
  source,
  urls,
}: BatchSelectionProps): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation<ScreenProps<'Batch'>['navigation']>();
  const showToast = useToast();
  const getFailureNotice = useFailureNotice(account);
  const { rows, rereadAll } = useBatchRows(account, urls, true);
  const selection = useBatchSelection(account, mergeDuplicateRows(rows), source);
  const { action, selectableRows } = selection;
  const [defaultValues] = useState(() =>
    getDefaultValues({
      action: 'start',
      role: 'carrier',
      account,
      recentVehicles,
      decimalSeparator: '',
    }),
  );
  const form = useDeclarationForm(action, defaultValues, []);
  const allowLeave = useDiscardPrompt(form.formState.isDirty);
  const [isStarting, runStart] = useSingleFlight();
  const isOtherRunning = useBatchProgress(account)?.isRunning === true && !isStarting;

  const isReading = rows.some(row => !row.read);
  const selectedCount = selectableRows.filter(row => row.isSelected).length;
  const readFailure = rows
    .map(row => row.read?.failure)
    .find(failure => failure && (isTransientFailure(failure) || isKeyFailure(failure)));

  async function startRun({ request }: DeclarationInput): Promise<void> {
    if (!('packages' in request)) {
      throw new Error(`A batch cannot declare ${request.action}`);
    }
    const items = selectableRows.map(({ url, isSelected, note }) => ({
      url,
      isSelected,
      seenMovementIds: note?.state?.movements.map(movement => movement.id),
    }));
    const run: BatchRun = { id: createId(), source, request, items, isRunning: false };
    try {
      await saveBatchRun(core.store, account.id, run);
    } catch {
      return showToast('error', t('failure.storageFailed'));
    }
    void runBatch(
      core,
      account,
      run,
      items.filter(item => item.isSelected).map(item => ({ item })),
    );
    allowLeave();
    navigation.replace('BatchRun', { accountId: account.id });
  }

  return (
    <ScreenLayout
      title={t(`batch.title.${source}`, { count: selectableRows.length })}
      caption={account.label}
      actions={[
        { label: t('common.refresh'), icon: 'refresh', onPress: rereadAll, isBusy: isReading },
      ]}
      footer={
        <ActionBar declaringAccount={account}>
          <DeclareButton
            {...ACTION_BUTTONS[action]}
            label={t(`batch.submit.${action}`, { count: selectedCount })}
            isDisabled={isReading || selectedCount === 0 || isOtherRunning}
            isBusy={isStarting}
            onPress={() => runStart(form.handleSubmit(startRun))}
          />
        </ActionBar>
      }
    >
      <ScrollContent>
        {readFailure && <Notice {...getFailureNotice(readFailure, 'read')} />}
        {isOtherRunning && (
          <Notice tone="amber" icon="timer-sand" message={t('batch.otherRunning')} />
        )}
        <PillTabs
          tabs={BATCH_ACTIONS.map(value => ({ value, label: t(`batch.action.${value}`) }))}
          selectedValue={action}
          onSelect={selection.chooseAction}
        />
        {action === 'start' && (
          <BatchVehicleCard form={form} account={account} recentVehicles={recentVehicles} />
        )}
        <SelectionList
          account={account}
          rows={selectableRows}
          onToggle={selection.toggleRow}
          onSelectAll={selection.selectAll}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
