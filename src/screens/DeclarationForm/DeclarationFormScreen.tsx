import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingCard } from '../../components/LoadingCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccount } from '../../hooks/useAccounts';
import { useNote } from '../../hooks/useNote';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { records } from '../../services/storage/records';
import { DeclarationFormView, type FormSource } from './DeclarationFormView';

/** Waits for the stored data from which the form takes its defaults. */
export function DeclarationFormScreen({
  route: { params },
}: ScreenProps<'DeclarationForm'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount(params.accountId);
  const live = useNote(account, params.locator);
  const defaults = useRecord(records.getDefaultsRecord(account.id));
  // What arrives while the form is open changes neither its fields nor its values.
  const [source, setSource] = useState<FormSource>();
  if (!source && live.note && !live.isLoading && defaults) {
    setSource({ note: live.note, recentVehicles: defaults.recentVehicles });
  }

  if (!source) {
    return (
      <ScreenLayout title={t(`action.${params.action}`)}>
        <ScrollContent>
          <LoadingCard />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return <DeclarationFormView params={params} account={account} live={live} {...source} />;
}
