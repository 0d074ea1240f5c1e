import type { TFunction } from 'i18next';
import type { InputError } from '../domain/input/parseResult';

/** The message of a form error is an InputError code. */
export function describeInputError(
  t: TFunction,
  error: { message?: string } | undefined,
): string | undefined {
  return error?.message ? t(`input.${error.message as InputError}`) : undefined;
}
