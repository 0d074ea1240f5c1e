import type Joi from 'joi';
import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';

/** A react-hook-form resolver for a Joi schema that may depend on the values. */
export function createJoiResolver<Values extends FieldValues, Output>(
  getSchema: (values: Values) => Joi.Schema,
): Resolver<Values, unknown, Output> {
  return values => {
    const { error, value } = getSchema(values).validate(values, { abortEarly: false });
    if (!error) {
      return { values: value, errors: {} };
    }
    const errors: FieldErrors<Values> = {};
    for (const { path, type, message } of error.details) {
      set(errors, path.join('.'), { type, message });
    }
    return { values: {}, errors };
  };
}
