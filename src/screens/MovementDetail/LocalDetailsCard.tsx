import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { Footnote } from '../../components/Footnote';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { ThemedText } from '../../components/ThemedText';
import { ValueRow } from '../../components/ValueRow';
import type { DeliveredLine, LocalDetails } from '../../domain/declaration';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { describeLine, describeQuantity } from '../../i18n/describeNote';
import { formatNumber } from '../../i18n/formatters';

function isShort(line: DeliveredLine): boolean {
  return line.deliveredQty < line.quantity;
}

/** Short lines come first. */
export function LocalDetailsCard({
  details: { reason, lines = [] },
}: {
  details: LocalDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { shownItems, remainingCount, showMore } = useIncrementalList([
    ...lines.filter(isShort),
    ...lines.filter(line => !isShort(line)),
  ]);
  return (
    <Card heading={{ icon: 'cellphone', title: t('movementDetail.localTitle') }}>
      <DividedList>
        {reason && <ValueRow label={t('declaration.reason')}>{reason}</ValueRow>}
        {shownItems.map((line, index) => (
          <ValueRow key={index} label={describeLine(t, line)}>
            <ThemedText variant="strong" tone={isShort(line) ? 'amber' : undefined}>
              {describeQuantity(
                t,
                `${formatNumber(t, line.deliveredQty)}/${formatNumber(t, line.quantity)}`,
                line.unit,
              )}
            </ThemedText>
          </ValueRow>
        ))}
      </DividedList>
      {remainingCount > 0 && <ShowMoreButton remainingCount={remainingCount} onPress={showMore} />}
      <Footnote icon="information-outline" text={t('movementDetail.localHint')} />
    </Card>
  );
}
