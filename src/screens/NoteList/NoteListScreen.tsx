import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { PillTabs } from '../../components/PillTabs';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { NoteDirection } from '../../domain/account';
import { useAccount } from '../../hooks/useAccounts';
import { useNoteIndex } from '../../hooks/useNoteIndex';
import type { ScreenProps } from '../../navigation/routes';
import { CARD_GAP, spacing } from '../../theme/metrics';
import { NoteSearchInput } from './NoteSearchInput';
import { RemoteNoteList } from './RemoteNoteList';
import { ScannedNoteList } from './ScannedNoteList';
import { useRemoteNotes } from './useRemoteNotes';

const WEEK_DAY_COUNT = 7;

export function NoteListScreen({ route }: ScreenProps<'NoteList'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount(route.params.accountId);
  const [segment, setSegment] = useState<'scanned' | NoteDirection>('scanned');
  const [query, setQuery] = useState('');
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const [dayCount, setDayCount] = useState(1);
  // The field shows each key at once, and the list follows.
  const deferredQuery = useDeferredValue(query);
  const { index } = useNoteIndex(account);
  const incoming = useRemoteNotes(
    account,
    { direction: 'incoming', dayCount },
    segment === 'incoming',
  );
  const outgoing = useRemoteNotes(
    account,
    { direction: 'outgoing', dayCount },
    segment === 'outgoing',
  );
  const remoteList = { scanned: undefined, incoming, outgoing }[segment];
  const filterProps = {
    query: deferredQuery,
    isOpenOnly,
    onClearFilter: () => {
      setQuery('');
      setIsOpenOnly(false);
    },
  };

  const controls = (
    <View style={styles.controls}>
      <PillTabs
        tabs={[
          {
            value: 'scanned',
            label: t('noteList.segment.scanned'),
            count: index?.length.toString(),
          },
          { value: 'incoming', label: t('noteList.segment.incoming'), count: incoming.countText },
          { value: 'outgoing', label: t('noteList.segment.outgoing'), count: outgoing.countText },
        ]}
        selectedValue={segment}
        onSelect={setSegment}
      />
      <NoteSearchInput query={query} onChange={setQuery} />
      <ChipGroup>
        {remoteList && (
          <Chip
            label={t('noteList.today')}
            isSelected={dayCount === 1}
            onPress={() => setDayCount(1)}
          />
        )}
        {remoteList && (
          <Chip
            label={t('noteList.lastWeek')}
            isSelected={dayCount === WEEK_DAY_COUNT}
            onPress={() => setDayCount(WEEK_DAY_COUNT)}
          />
        )}
        <Chip
          role="checkbox"
          icon={isOpenOnly ? 'check' : 'filter-variant'}
          label={t('noteList.openOnly')}
          isSelected={isOpenOnly}
          onPress={() => setIsOpenOnly(!isOpenOnly)}
        />
      </ChipGroup>
    </View>
  );

  return (
    <ScreenLayout
      title={t('noteList.title')}
      caption={account.label}
      actions={
        remoteList && [
          {
            label: t('common.refresh'),
            icon: 'refresh',
            onPress: remoteList.refresh,
            isBusy: remoteList.isFetching,
          },
        ]
      }
    >
      {remoteList ? (
        <RemoteNoteList
          key={`${segment} ${dayCount}`}
          account={account}
          list={remoteList}
          controls={controls}
          onShowWeek={dayCount === 1 ? () => setDayCount(WEEK_DAY_COUNT) : undefined}
          {...filterProps}
        />
      ) : (
        <ScannedNoteList account={account} controls={controls} {...filterProps} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: CARD_GAP, paddingBottom: spacing.md },
});
