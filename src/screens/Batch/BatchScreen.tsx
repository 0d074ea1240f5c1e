import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyStateView } from '../../components/EmptyStateView';
import { FailureStateView } from '../../components/FailureStateView';
import { LoadingCard } from '../../components/LoadingCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { MAX_BATCH_SIZE } from '../../domain/batch';
import { getFailure } from '../../domain/failure';
import type { Vehicle } from '../../domain/movement';
import { useAccount } from '../../hooks/useAccounts';
import { useRecord } from '../../hooks/useRecord';
import { useReturnToScan } from '../../hooks/useReturnToScan';
import { describeFailure } from '../../i18n/describeFailure';
import type { ScreenProps } from '../../navigation/routes';
import { getGroupQuery } from '../../services/notes/groupQuery';
import { records } from '../../services/storage/records';
import { BatchSelection } from './BatchSelection';

const GROUP_EXPIRED_CODE = '820';

interface SourceProps {
  account: Account;
  recentVehicles: Vehicle[];
}

function GroupBatch({
  account,
  recentVehicles,
  groupId,
}: SourceProps & { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const core = useAppCore();
  const backAction = { label: t('batch.group.backToScan'), onPress: useReturnToScan() };
  const { data: urls, error, refetch } = useQuery(getGroupQuery(core, account, groupId));

  if (urls && urls.length > 0 && urls.length <= MAX_BATCH_SIZE) {
    return (
      <BatchSelection
        account={account}
        recentVehicles={recentVehicles}
        source="group"
        urls={urls}
      />
    );
  }

  function renderState(): ReactNode {
    if (urls) {
      const cause = urls.length === 0 ? 'empty' : 'tooLarge';
      return (
        <EmptyStateView
          icon="layers-off-outline"
          title={t(`batch.group.${cause}.title`)}
          message={t(`batch.group.${cause}.message`, { total: urls.length })}
          action={backAction}
        />
      );
    }
    if (!error) {
      return [1, 2, 3].map(key => <LoadingCard key={key} />);
    }
    const failure = getFailure(error);
    return failure.kind === 'refused' && failure.code === GROUP_EXPIRED_CODE ? (
      <EmptyStateView
        icon="clock-alert-outline"
        tone="amber"
        title={t('batch.group.expired')}
        message={describeFailure(t, failure, 'read').message}
        action={backAction}
      />
    ) : (
      <FailureStateView
        account={account}
        title={t('batch.group.failed')}
        failure={failure}
        onRetry={refetch}
      />
    );
  }

  return (
    <ScreenLayout title={t('batch.groupTitle')} caption={account.label}>
      <ScrollContent>{renderState()}</ScrollContent>
    </ScreenLayout>
  );
}

function ScannedBatch({
  collectedUrls,
  ...props
}: SourceProps & { collectedUrls: string[] }): ReactElement {
  // Starting the run clears the collected codes while this screen is still closing.
  const [urls] = useState(collectedUrls);
  return <BatchSelection {...props} source="scanned" urls={urls} />;
}

export function BatchScreen({ route }: ScreenProps<'Batch'>): ReactElement {
  const { t } = useTranslation();
  const { accountId, groupId } = route.params;
  const account = useAccount(accountId);
  const defaults = useRecord(records.getDefaultsRecord(accountId));
  const work = useRecord(records.getBatchWorkRecord(accountId));

  if (!defaults || !work) {
    return (
      <ScreenLayout title={t('common.loading')} caption={account.label}>
        <ScrollContent>
          <LoadingCard />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  const sourceProps = { account, recentVehicles: defaults.recentVehicles };
  return groupId ? (
    <GroupBatch {...sourceProps} groupId={groupId} />
  ) : (
    <ScannedBatch {...sourceProps} collectedUrls={work.collectedUrls} />
  );
}
