import { useRef, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeInput, type ParseResult } from '../domain/input/parseResult';
import { describeInputError } from '../i18n/describeInputError';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  /** Cleans the text on blur. Changing it while the user types makes Android double letters. */
  parse?(text: string): ParseResult<string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  parse,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  // A blur can arrive before the last change has been rendered.
  const latestText = useRef<string>(field.value);
  latestText.current = field.value;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={describeInputError(t, fieldState.error)}
      onChangeText={text => {
        latestText.current = text;
        field.onChange(text);
      }}
      onBlur={() => {
        if (parse) {
          field.onChange(normalizeInput(latestText.current, parse));
        }
        field.onBlur();
      }}
    />
  );
}
