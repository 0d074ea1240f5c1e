import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingCard } from '../../components/LoadingCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccount } from '../../hooks/useAccounts';
import { useNote } from '../../hooks/useNote';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { records } from '../../services/storage/records';
import { DeclarationFormView } from './DeclarationFormView';

/** Waits for the stored data from which the form takes its defaults. */
export function DeclarationFormScreen({
  route: { params },
}: ScreenProps<'DeclarationForm'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount(params.accountId);
  const live = useNote(account, params.locator);
  const defaults = useRecord(records.defaults(account.id));
  // A note's record moves when its MARK becomes known. The form must not lose its input then.
  const loadedNote = useRef<typeof live.note>(undefined);
  loadedNote.current = (live.isLoading ? undefined : live.note) ?? loadedNote.current;

  if (!loadedNote.current || !defaults) {
    return (
      <ScreenLayout title={t(`action.${params.action}`)}>
        <ScrollContent>
          <LoadingCard />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <DeclarationFormView
      params={params}
      account={account}
      note={loadedNote.current}
      live={live}
      recentVehicles={defaults.recentVehicles}
    />
  );
}
