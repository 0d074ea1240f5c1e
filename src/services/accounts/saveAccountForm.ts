import type { Account } from '../../domain/account';
import { changesCredentials, type AccountFormValues } from '../../domain/forms/accountForm';
import type { AppCore } from '../AppCore';

/**
 * "Test and save": saves the account only if AADE accepts the credentials and `signal` has not
 * aborted by then. A rename is saved without verification.
 */
export async function saveAccountForm(
  { accounts, platform }: AppCore,
  values: AccountFormValues,
  previous?: Account,
  signal?: AbortSignal,
): Promise<void> {
  if (previous && !changesCredentials(values, previous)) {
    return accounts.renameAccount(previous, values.label);
  }
  const apiKey =
    previous && values.apiKey === ''
      ? (await accounts.getCredentials(previous)).apiKey
      : values.apiKey;
  await platform.verifyAccount({ apiUser: values.apiUser, apiKey, vat: values.vat });
  if (!signal?.aborted) {
    await accounts.saveAccount({ ...values, apiKey }, previous);
  }
}
