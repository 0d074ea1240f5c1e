import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { Notice } from '../../components/Notice';
import { OpenDeclarationCard } from '../../components/OpenDeclarationCard';
import { useToast } from '../../components/overlays/ToastProvider';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppCore } from '../../context/useAppCore';
import { findJustRecordedMovement } from '../../domain/declaration';
import type { Action } from '../../domain/movement';
import type { NoteState } from '../../domain/note';
import type { StoredNote } from '../../domain/storedNote';
import { useCompanyNames } from '../../hooks/useCompanyNames';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { getNoteName } from '../../i18n/describeNote';
import { formatShortTime } from '../../i18n/formatters';
import { usePalette } from '../../theme/usePalette';
import { buildShareText } from './buildShareText';
import { GoodsCard } from './GoodsCard';
import { HistoryCard } from './HistoryCard';
import { getActionBarContent, NoteActionBar } from './NoteActionBar';
import type { NoteViewProps } from './NoteViewProps';
import { RecordedNotice } from './RecordedNotice';
import { StatusCard } from './StatusCard';
import { useNoteContent } from './useNoteContent';
import { useNoteRole } from './useNoteRole';

export function NoteView({
  account,
  locator,
  live,
  note,
  state,
}: NoteViewProps & { note: StoredNote; state: NoteState }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAppCore();
  const navigation = useNavigation();
  const palette = usePalette();
  const showToast = useToast();
  const getFailureNotice = useFailureNotice(account);
  const getCompanyName = useCompanyNames(note);
  const { read, declarations, openDeclaration } = live;
  const contentStatus = useNoteContent(
    account,
    note,
    state.mark,
    read !== undefined && !read.failure,
  );
  const roleChoice = useNoteRole(
    account,
    note,
    !note.content && (contentStatus.isLoading || !read),
  );
  const [isRefreshing, runRefresh] = useSingleFlight();

  const noteParams = { accountId: account.id, locator };
  const asOfText = t('note.asOf', { time: formatShortTime(t, note.fetchedAt ?? note.scannedAt) });
  const recordedMovement = findJustRecordedMovement(declarations, state.movements, Date.now());
  const barContent = getActionBarContent(
    note,
    account.vat,
    read && roleChoice.role,
    recordedMovement !== undefined,
  );
  const statusAnnouncement = t('note.statusLine', { status: t(`status.${state.status}`) });

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(statusAnnouncement),
    [statusAnnouncement],
  );

  function refreshNote(): Promise<void> {
    return runRefresh(async () => {
      await live.reread();
      contentStatus.reload();
    });
  }

  function shareNote(): void {
    system
      .shareText(buildShareText(t, note, state, getCompanyName))
      .catch(() => showToast('error', t('note.shareFailed')));
  }

  function openForm(action: Action): void {
    const { role } = roleChoice;
    const seenMovementIds = state.movements.map(movement => movement.id);
    if (role) {
      navigation.navigate('DeclarationForm', { ...noteParams, action, role, seenMovementIds });
    }
  }

  return (
    <ScreenLayout
      title={getNoteName(note) ?? state.mark}
      caption={read ? t('note.title') : asOfText}
      actions={[
        { label: t('note.share'), icon: 'share-variant-outline', onPress: shareNote },
        {
          label: t('common.refresh'),
          icon: 'refresh',
          onPress: refreshNote,
          isBusy: isRefreshing || !read,
        },
      ]}
      footer={
        barContent && (
          <NoteActionBar
            content={barContent}
            isDisabled={read?.failure !== undefined}
            onAction={openForm}
          />
        )
      }
    >
      <ScrollContent
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshNote}
            colors={[palette.primary]}
            tintColor={palette.textTertiary}
          />
        }
      >
        {read?.failure && (
          <Notice {...getFailureNotice(read.failure, 'read')} tone="amber" detail={asOfText} />
        )}
        {openDeclaration && <OpenDeclarationCard declaration={openDeclaration} read={read} />}
        {recordedMovement && (
          <RecordedNotice
            movement={recordedMovement}
            offersScanNext={barContent?.kind === 'actions'}
          />
        )}
        <StatusCard account={account} note={note} state={state} roleChoice={roleChoice} />
        <GoodsCard
          account={account}
          note={note}
          mark={state.mark}
          contentStatus={contentStatus}
          isWaiting={!read}
          onShowAll={() => navigation.navigate('Goods', noteParams)}
        />
        <HistoryCard
          note={note}
          declarations={declarations}
          getCompanyName={getCompanyName}
          onOpen={movementId =>
            navigation.navigate('MovementDetail', { ...noteParams, movementId })
          }
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
