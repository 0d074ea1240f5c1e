import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasWrongCheckDigit, parseVat } from '../domain/input/vat';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { VERBATIM_INPUT } from './TextField';

/** It has no length limit, so that a pasted `EL 998-123-451` arrives whole. */
export function VatField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const vat: string = useWatch({ control: props.control, name: props.name });
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      {...props}
      keyboardType="number-pad"
      parse={parseVat}
      warning={hasWrongCheckDigit(vat) ? t('input.vatCheckDigit') : props.warning}
    />
  );
}
