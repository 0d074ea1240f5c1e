import Joi from 'joi';
import type { InputError, ParseResult } from '../input/parseResult';

/** The message of a Joi error is an InputError, which the form translates. */
export function createInputError(helpers: Joi.CustomHelpers, error: InputError): Joi.ErrorReport {
  return helpers.message({ custom: error });
}

/** A schema that replaces the typed text with its parsed value. */
export function createField<Value>(parse: (text: string) => ParseResult<Value>): Joi.Schema {
  return Joi.any().custom((text: string, helpers) => {
    const result = parse(text);
    return 'error' in result ? createInputError(helpers, result.error) : result.value;
  });
}
