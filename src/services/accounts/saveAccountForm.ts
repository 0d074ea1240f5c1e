import type { Account } from '../../domain/account';
import { changesCredentials, type AccountFormValues } from '../../domain/forms/accountForm';
import type { AppCore } from '../AppCore';

/** "Test and save": nothing is saved unless AADE accepts the credentials. A rename is not tested. */
export async function saveAccountForm(
  { accounts, platform }: AppCore,
  values: AccountFormValues,
  previous?: Account,
): Promise<void> {
  if (previous && !changesCredentials(values, previous)) {
    return accounts.renameAccount(previous, values.label);
  }
  const apiKey =
    previous && values.apiKey === ''
      ? (await accounts.getCredentials(previous)).apiKey
      : values.apiKey;
  await platform.verifyAccount({ apiUser: values.apiUser, apiKey, vat: values.vat });
  await accounts.saveAccount({ ...values, apiKey }, previous);
}
