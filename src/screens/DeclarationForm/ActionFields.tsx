import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { VehicleFormCard } from '../../components/VehicleFormCard';
import type { Account } from '../../domain/account';
import type { MeasuredLine } from '../../domain/forms/declarationValues';
import { findLatestTransport } from '../../domain/history';
import type { Action, Vehicle } from '../../domain/movement';
import type { StoredNote } from '../../domain/storedNote';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { DeclarationSummary } from './DeclarationSummary';
import { DeliveryFields } from './DeliveryFields';
import { PackagesFormCard } from './PackagesFormCard';
import { ReasonFormCard } from './ReasonFormCard';

interface ActionFieldsProps {
  action: Action;
  form: DeclarationForm;
  account: Account;
  note: StoredNote;
  lines: MeasuredLine[];
  recentVehicles: Vehicle[];
}

/** The cards of the form that belong to `action`. */
export const ActionFields = memo(function RenderActionFields({
  action,
  form,
  account,
  note,
  lines,
  recentVehicles,
}: ActionFieldsProps): ReactElement {
  const { t } = useTranslation();
  switch (action) {
    case 'start':
    case 'transfer':
    case 'returnStart': {
      const plate =
        action === 'transfer' && findLatestTransport(note.state?.movements ?? [])?.vehiclePlate;
      return (
        <>
          <VehicleFormCard
            form={form}
            account={account}
            recentVehicles={recentVehicles}
            title={t(action === 'transfer' ? 'declaration.newVehicle' : 'declaration.vehicle')}
            caption={plate ? t('declaration.currentVehicle', { plate }) : undefined}
          />
          <PackagesFormCard form={form} isPartialDelivery={false} />
        </>
      );
    }
    case 'delivery':
      return <DeliveryFields form={form} note={note} lines={lines} />;
    case 'receiptConfirm':
      return <DeclarationSummary action={action} note={note} />;
    case 'reject':
      return (
        <>
          <Notice
            tone="amber"
            icon="alert-outline"
            message={t('declaration.rejectWarning')}
            detail={t('declaration.rejectHint')}
          />
          <ReasonFormCard form={form} action={action} />
        </>
      );
    case 'return':
      return (
        <>
          <DeclarationSummary action={action} note={note} />
          <ReasonFormCard form={form} action={action} />
        </>
      );
  }
});
