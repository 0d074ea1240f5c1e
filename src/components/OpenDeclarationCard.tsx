import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECK_PERIOD_MS, type Declaration } from '../domain/declaration';
import { needsResendWarning } from '../domain/openDeclaration';
import { useNow } from '../hooks/useNow';
import { formatShortTime } from '../i18n/formatters';
import type { ReadResult } from '../services/notes/noteReadQuery';
import { EmptyStateView } from './EmptyStateView';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { ThemedText } from './ThemedText';

/** Says where a declaration stands that is not in the note's history. It claims only what was read. */
export function OpenDeclarationCard({
  declaration,
  read,
}: {
  declaration: Declaration;
  read?: ReadResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const { state, request, sentAt, checkUntil } = declaration;
  const now = useNow(1000, checkUntil);

  if (state === 'accepted') {
    return read ? (
      <Notice
        tone="green"
        icon="check-circle"
        message={t('declaration.acceptedUnread')}
        detail={t('declaration.open.acceptedHint')}
      />
    ) : null;
  }

  const isUnreachable = read?.failure !== undefined && read.failure.kind !== 'notParty';
  const isMissing = !isUnreachable && (read?.startedAt ?? 0) >= checkUntil;
  const isRisky = now < checkUntil && needsResendWarning(declaration, request.action);
  const sentences = [
    isMissing ? t('declaration.open.missingHint') : t('declaration.open.noAnswer'),
    isUnreachable && t('declaration.open.unreachable'),
    read && !isUnreachable && !isMissing && t('declaration.open.notInHistory'),
    isRisky && t('declaration.open.doubleRisk'),
  ];
  return (
    <EmptyStateView
      icon={isMissing ? 'help-circle-outline' : 'timer-sand'}
      tone="amber"
      title={t(isMissing ? 'declaration.open.missing' : 'declaration.open.checking')}
      message={sentences.filter(Boolean).join(' ')}
    >
      {now < checkUntil && (
        <ProgressBar
          segments={[
            { tone: 'amber', fraction: Math.max(0, 1 - (checkUntil - now) / CHECK_PERIOD_MS) },
          ]}
        />
      )}
      <ThemedText variant="caption" color="textTertiary" isCentered>
        {t('declaration.open.sentAt', {
          action: t(`action.${request.action}`),
          time: formatShortTime(t, sentAt),
        })}
      </ThemedText>
    </EmptyStateView>
  );
}
