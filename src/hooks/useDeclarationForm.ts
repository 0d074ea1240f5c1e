import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createDeclarationSchema, type DeclarationInput } from '../domain/forms/declarationSchema';
import type { DeclarationValues, MeasuredLine } from '../domain/forms/declarationValues';
import type { Action } from '../domain/movement';
import { createJoiResolver } from './createJoiResolver';

export type DeclarationForm = UseFormReturn<DeclarationValues, unknown, DeclarationInput>;

export function useDeclarationForm(
  action: Action,
  defaultValues: DeclarationValues,
  lines: MeasuredLine[],
): DeclarationForm {
  const form = useForm<DeclarationValues, unknown, DeclarationInput>({
    defaultValues,
    resolver: createJoiResolver(values => createDeclarationSchema(action, values, lines)),
  });

  // The rule for packages depends on the lines, but a change validates only its own field.
  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      if (name?.startsWith('lineQuantities') && form.getFieldState('packages').invalid) {
        void form.trigger('packages');
      }
    });
    return () => subscription.unsubscribe();
  }, [form]);

  return form;
}
