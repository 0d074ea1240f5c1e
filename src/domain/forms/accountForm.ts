import Joi from 'joi';
import type { Account } from '../account';
import { parseCredential, parseText } from '../input/text';
import { parseVat } from '../input/vat';
import { createField } from './createField';

export interface AccountFormValues {
  label: string;
  vat: string;
  apiUser: string;
  /** Empty on Edit Account keeps the saved key. */
  apiKey: string;
}

export function createAccountSchema(isKeyRequired: boolean): Joi.Schema {
  return Joi.object({
    label: createField(text =>
      parseText(text, { maxLength: 40, emptyError: 'labelRequired', tooLongError: 'labelTooLong' }),
    ),
    vat: createField(parseVat),
    apiUser: createField(text => parseCredential(text, 'apiUserRequired')),
    apiKey: createField(text =>
      parseCredential(text, isKeyRequired ? 'apiKeyRequired' : undefined),
    ),
  });
}

/** False for a rename, which needs no network. */
export function changesCredentials(values: AccountFormValues, account: Account): boolean {
  return values.apiKey !== '' || values.apiUser !== account.apiUser || values.vat !== account.vat;
}

/** Two accounts with one API user would each miss the other's unconfirmed declarations. */
export function isDuplicateAccount(values: AccountFormValues, otherAccounts: Account[]): boolean {
  return otherAccounts.some(({ apiUser, vat }) => apiUser === values.apiUser && vat === values.vat);
}
