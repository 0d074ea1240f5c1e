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
  return useForm<DeclarationValues, unknown, DeclarationInput>({
    defaultValues,
    resolver: createJoiResolver(values => createDeclarationSchema(action, values, lines)),
  });
}
