import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../components/DividedList';
import { Footnote } from '../../components/Footnote';
import { GoodsLineRow } from '../../components/GoodsLineRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { getVisibleContent } from '../../domain/storedNote';
import { useAccount } from '../../hooks/useAccounts';
import { useStoredNote } from '../../hooks/useStoredNotes';
import { getNoteName } from '../../i18n/describeNote';
import { joinParts } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { CARD_PADDING, radius, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { describeContentSource } from './describeContentSource';

/** Every line of a note. The list is virtualised, since a note can have a thousand. */
export function GoodsScreen({ route }: ScreenProps<'Goods'>): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { note } = useStoredNote(useAccount(route.params.accountId), route.params.locator);
  const marginBottom = useSafeAreaInsets().bottom + spacing.md;
  const source = note && describeContentSource(t, note);
  const lines = (note && getVisibleContent(note)?.lines) ?? [];
  return (
    <ScreenLayout
      title={t('note.goods.title')}
      caption={joinParts([getNoteName(note), t('note.goods.lineCount', { count: lines.length })])}
    >
      <FlatList
        data={lines}
        renderItem={({ item }) => <GoodsLineRow line={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={source ? <Footnote icon="information-outline" text={source} /> : null}
        initialNumToRender={20}
        contentContainerStyle={[styles.card, { marginBottom }]}
      />
    </ScreenLayout>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      margin: spacing.md,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: palette.surface,
    },
  });
