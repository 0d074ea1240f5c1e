import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingCard } from '../../components/LoadingCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccount } from '../../hooks/useAccounts';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { records } from '../../services/storage/records';
import { BatchRunView } from './BatchRunView';

export function BatchRunScreen({ route }: ScreenProps<'BatchRun'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount(route.params.accountId);
  const storedRun = useRecord(records.getBatchWorkRecord(account.id))?.run;
  // "Done" deletes the run while this screen is still closing.
  const lastRun = useRef(storedRun);
  lastRun.current = storedRun ?? lastRun.current;

  return lastRun.current ? (
    <BatchRunView account={account} run={lastRun.current} />
  ) : (
    <ScreenLayout title={t('common.loading')} caption={account.label}>
      <ScrollContent>
        <LoadingCard />
      </ScrollContent>
    </ScreenLayout>
  );
}
