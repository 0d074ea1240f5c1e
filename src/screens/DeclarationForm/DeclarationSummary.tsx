import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { EmptyStateView } from '../../components/EmptyStateView';
import { GoodsLineRow } from '../../components/GoodsLineRow';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { ValueRow } from '../../components/ValueRow';
import { getDeclaredPackages } from '../../domain/history';
import type { StoredNote } from '../../domain/storedNote';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { describePackages } from '../../i18n/describeNote';
import { spacing } from '../../theme/metrics';
import { getMovementAppearance } from '../../theme/noteAppearance';

/** What a declaration without fields states. A receipt also lists the goods to check. */
export function DeclarationSummary({
  action,
  note,
}: {
  action: 'delivery' | 'receiptConfirm' | 'return';
  note: StoredNote;
}): ReactElement {
  const { t } = useTranslation();
  const { shownItems, remainingCount, showMore } = useIncrementalList(note.content?.lines ?? []);
  const packages = describePackages(t, getDeclaredPackages(note));
  return (
    <>
      <EmptyStateView
        {...getMovementAppearance(action)}
        title={t(`declaration.summary.${action}.title`)}
        message={t(`declaration.summary.${action}.message`)}
      />
      {action === 'receiptConfirm' && (shownItems.length > 0 || packages !== '') && (
        <Card isList heading={{ icon: 'package-variant-closed', title: t('note.goods.title') }}>
          <DividedList>
            {packages !== '' && <ValueRow label={t('note.packages')}>{packages}</ValueRow>}
            {shownItems.map((line, index) => (
              <GoodsLineRow key={index} line={line} />
            ))}
          </DividedList>
          {remainingCount > 0 && (
            <View style={styles.footer}>
              <ShowMoreButton remainingCount={remainingCount} onPress={showMore} />
            </View>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
});
