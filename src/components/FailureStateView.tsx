import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../domain/account';
import { isTransientFailure, type Failure } from '../domain/failure';
import { useFailureNotice } from '../hooks/useFailureNotice';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { EmptyStateView } from './EmptyStateView';
import { ThemedText } from './ThemedText';

interface FailureStateViewProps {
  account: Account;
  title: string;
  failure: Failure;
  /** Replaces AADE's own text below the message. */
  hint?: string;
  onRetry(): Promise<unknown>;
}

/** A read that failed with nothing to show. Its button retries, or leads to the refused key. */
export function FailureStateView({
  account,
  title,
  failure,
  hint,
  onRetry,
}: FailureStateViewProps): ReactElement {
  const { t } = useTranslation();
  const [isRetrying, runRetry] = useSingleFlight();
  const { message, detail, icon, action } = useFailureNotice(account)(failure, 'read');
  const caption = hint ?? detail;
  return (
    <EmptyStateView
      icon={icon}
      tone={isTransientFailure(failure) ? 'amber' : 'red'}
      title={title}
      message={message}
      action={
        action ?? {
          label: t('common.tryAgain'),
          icon: 'refresh',
          isBusy: isRetrying,
          onPress: () => runRetry(onRetry),
        }
      }
    >
      {caption !== undefined && (
        <ThemedText variant="caption" color="textTertiary" isCentered>
          {caption}
        </ThemedText>
      )}
    </EmptyStateView>
  );
}
