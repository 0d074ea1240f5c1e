import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { Footnote } from '../../components/Footnote';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { Notice } from '../../components/Notice';
import { StepperRow } from '../../components/StepperRow';
import { getSentOutcome } from '../../domain/forms/declarationSchema';
import type { MeasuredLine } from '../../domain/forms/declarationValues';
import { formatQuantityInput, parseQuantity } from '../../domain/input/quantity';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { describeInputError } from '../../i18n/describeInputError';
import { describeLine, describeQuantity } from '../../i18n/describeNote';
import { formatNumber } from '../../i18n/formatters';

interface LineStepperProps {
  control: DeclarationForm['control'];
  line: MeasuredLine;
  index: number;
}

const LineStepper = memo(function RenderLineStepper({
  control,
  line,
  index,
}: LineStepperProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `lineQuantities.${index}` });
  const result = parseQuantity(field.value, line.quantity);
  const quantity = 'value' in result ? result.value : undefined;
  const isShort = quantity !== undefined && quantity < line.quantity;
  const total = describeQuantity(t, line.quantity, line.unit);

  function describeAmount(): string {
    if (quantity === undefined) {
      return t('declaration.listed', { total });
    }
    return isShort
      ? t('declaration.partOf', { part: formatNumber(t, quantity), total })
      : t('declaration.allOf', { total });
  }

  function stepQuantity(step: number): void {
    const stepped = Number(((quantity ?? line.quantity) + step).toFixed(6));
    const bounded = Math.min(Math.max(stepped, 0), line.quantity);
    field.onChange(formatQuantityInput(bounded, t('format.decimalSeparator')));
  }

  return (
    <StepperRow
      title={describeLine(t, line)}
      caption={describeAmount()}
      isShort={isShort}
      text={field.value}
      keyboardType="decimal-pad"
      error={describeInputError(t, fieldState.error)}
      inputRef={field.ref}
      onChangeText={field.onChange}
      onStep={stepQuantity}
    />
  );
});

export function LinesFormCard({
  form: { control },
  lines,
}: {
  form: DeclarationForm;
  lines: MeasuredLine[];
}): ReactElement {
  const { t } = useTranslation();
  const { shownItems, remainingCount, showMore } = useIncrementalList(lines);
  const isComplete = useWatch({
    control,
    compute: values => getSentOutcome(values, lines) === 'full',
  });
  return (
    <Card heading={{ icon: 'format-list-checks', title: t('declaration.goodsDelivered') }}>
      <DividedList>
        {shownItems.map((line, index) => (
          <LineStepper key={index} control={control} line={line} index={index} />
        ))}
      </DividedList>
      {remainingCount > 0 && <ShowMoreButton remainingCount={remainingCount} onPress={showMore} />}
      <Footnote icon="cellphone" text={t('declaration.linesLocal')} />
      {isComplete && (
        <Notice tone="blue" icon="information-outline" message={t('declaration.nothingShort')} />
      )}
    </Card>
  );
}
