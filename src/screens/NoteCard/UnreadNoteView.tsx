import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureStateView } from '../../components/FailureStateView';
import { LoadingCard } from '../../components/LoadingCard';
import { OpenDeclarationCard } from '../../components/OpenDeclarationCard';
import { Placeholder } from '../../components/Placeholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { isTransientFailure } from '../../domain/failure';
import { ActionBarSkeleton } from './NoteActionBar';
import type { NoteViewProps } from './NoteViewProps';

/** A note with no stored status: the first read is in progress, or has failed. */
export function UnreadNoteView({ account, live }: NoteViewProps): ReactElement {
  const { t } = useTranslation();
  const failure = live.read?.failure;
  if (live.isLoading && !failure) {
    // Storage answers within a frame or two, and a stored note must not flash as a skeleton.
    return (
      <ScreenLayout title={t('note.title')} caption={account.label}>
        {null}
      </ScreenLayout>
    );
  }
  const isKept = failure !== undefined && isTransientFailure(failure);
  return (
    <ScreenLayout
      title={t('note.title')}
      caption={account.label}
      footer={!failure && <ActionBarSkeleton />}
    >
      <ScrollContent>
        {failure ? (
          <>
            {live.openDeclaration && (
              <OpenDeclarationCard declaration={live.openDeclaration} read={live.read} />
            )}
            <FailureStateView
              account={account}
              title={t(isKept ? 'note.unread.title' : 'note.unreadable')}
              failure={failure}
              hint={isKept ? t('note.unread.message') : undefined}
              onRetry={live.reread}
            />
          </>
        ) : (
          <>
            <LoadingCard>
              <Placeholder width={130} height={36} />
              <Placeholder height={6} />
              <Placeholder width="60%" height={16} />
              <Placeholder width="45%" />
              <Placeholder width="60%" height={16} />
              <Placeholder width="45%" />
            </LoadingCard>
            <LoadingCard />
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
