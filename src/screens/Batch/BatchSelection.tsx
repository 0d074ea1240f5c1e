import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { ACTION_BUTTONS } from '../../components/actionButtons';
import { DeclareButton } from '../../components/DeclareButton';
import { Notice } from '../../components/Notice';
import { PillTabs } from '../../components/PillTabs';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import type { Account } from '../../domain/account';
import { BATCH_ACTIONS, type BatchRun } from '../../domain/batch';
import { isKeyFailure, isTransientFailure } from '../../domain/failure';
import { getDefaultValues } from '../../domain/forms/declarationValues';
import type { Vehicle } from '../../domain/movement';
import { useBatchProgress } from '../../hooks/useBatchProgress';
import { useDeclarationForm } from '../../hooks/useDeclarationForm';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { BatchVehicleCard } from './BatchVehicleCard';
import { SelectionList } from './SelectionList';
import { mergeDuplicateRows, useBatchRows } from './useBatchRows';
import { useBatchSelection } from './useBatchSelection';
import { useBatchStart } from './useBatchStart';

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
  const { isStarting, startRun } = useBatchStart(account, source, selectableRows, form);
  const isOtherRunning = useBatchProgress(account)?.isRunning === true && !isStarting;

  const isReading = rows.some(row => !row.read);
  const selectedCount = selectableRows.filter(row => row.isSelected).length;
  const readFailure = rows
    .map(row => row.read?.failure)
    .find(failure => failure && (isTransientFailure(failure) || isKeyFailure(failure)));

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
            onPress={startRun}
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
