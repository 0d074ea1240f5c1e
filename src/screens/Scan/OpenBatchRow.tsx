import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Account } from '../../domain/account';
import { useBatchProgress } from '../../hooks/useBatchProgress';

/** Leads back to a run that is in progress, or that the user has not closed. */
export function OpenBatchRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRunning = useBatchProgress(account)?.isRunning;
  return (
    <ListRow
      leading={<IconTile icon="layers-outline" tone="amber" size={40} />}
      title={t(isRunning ? 'scan.batch.running' : 'scan.batch.waiting')}
      caption={t('scan.batch.open')}
      onPress={() => navigation.navigate('BatchRun', { accountId: account.id })}
    />
  );
}
