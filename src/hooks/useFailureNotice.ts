import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../components/Notice';
import type { Account } from '../domain/account';
import { isKeyFailure, type Failure } from '../domain/failure';
import { describeFailure, type Operation } from '../i18n/describeFailure';
import type { IconName } from '../theme/noteAppearance';

/** Returns the function that words a failure. One caused by the key links to Edit Account. */
export function useFailureNotice(
  account: Account,
): (failure: Failure, operation: Operation) => NoticeProps & { icon: IconName } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editAction = {
    label: t('accounts.edit'),
    onPress: () => navigation.navigate('AccountForm', { accountId: account.id }),
  };
  return (failure, operation) => ({
    ...describeFailure(t, failure, operation),
    icon: failure.kind === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline',
    action: isKeyFailure(failure) ? editAction : undefined,
  });
}
