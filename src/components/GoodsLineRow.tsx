import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '../domain/note';
import { describeLine, describeQuantity } from '../i18n/describeNote';
import { ValueRow } from './ValueRow';

export const GoodsLineRow = memo(function RenderGoodsLineRow({
  line,
}: {
  line: Line;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ValueRow label={describeLine(t, line)}>
      {line.quantity !== undefined && describeQuantity(t, line.quantity, line.unit)}
    </ValueRow>
  );
});
