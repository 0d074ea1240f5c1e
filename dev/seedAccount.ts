import type { Account } from '../src/domain/account';
import type { AppCore } from '../src/services/AppCore';
import type { Company } from './platform/simulator/model';

/** Saves a test login as the active account, through the production store. */
export function seedAccount(
  core: AppCore,
  { name, vat, apiUser, apiKey }: Company,
): Promise<Account> {
  return core.accounts.saveAccount({ label: name, vat, apiUser, apiKey });
}
