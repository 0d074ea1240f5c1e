import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '../../domain/account';
import { FailureError } from '../../domain/failure';
import type { AccountFormValues } from '../../domain/forms/accountForm';
import { createId } from '../../domain/id';
import type { KeychainService } from '../AppServices';
import type { Credentials } from '../platform/PlatformClient';
import { queryKeys } from '../queryKeys';
import { PROFILE_NAME, records } from './records';
import { ACCOUNT_KEY_PREFIX, mapStorageError, type RecordStore } from './RecordStore';

function markActiveAccount(accounts: Account[], activeId: string | undefined): Account[] {
  return accounts.map(account => ({ ...account, isActive: account.id === activeId }));
}

/** The accounts and their API keys. A key goes to the keychain and nowhere else. */
export class AccountStore {
  private isStoredListValid = false;

  constructor(
    private readonly store: RecordStore,
    private readonly keychain: KeychainService,
    private readonly queryClient: QueryClient,
  ) {}

  /** Reads the account list at start-up, and rebuilds it from the profiles when it is corrupt. */
  async loadAccounts(): Promise<void> {
    if ((await this.store.read(records.accounts)) !== null) {
      this.isStoredListValid = true;
      return;
    }
    const profileSuffix = `/${PROFILE_NAME}`;
    const keys = await this.store.listKeys(ACCOUNT_KEY_PREFIX);
    const profiles = await Promise.all(
      keys
        .filter(key => key.slice(key.indexOf('/')) === profileSuffix)
        .map(key => this.store.read(records.getProfileRecord(key.slice(0, -profileSuffix.length)))),
    );
    const accounts = profiles
      .filter(profile => profile !== null)
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    this.store.put(records.accounts, markActiveAccount(accounts, accounts[0]?.id));
  }

  async getCredentials({ apiUser, keyRef, vat }: Account): Promise<Credentials> {
    const apiKey = await this.keychain.readKey(keyRef).catch(() => undefined);
    if (!apiKey) {
      throw new FailureError({ kind: 'keyUnreadable' });
    }
    return { apiUser, apiKey, vat };
  }

  /**
   * Saves verified credentials as the active account, in place of `previous` when given. A new
   * VAT number is another company, so it gets a new `id` and none of the previous records.
   */
  saveAccount(values: AccountFormValues, previous?: Account): Promise<Account> {
    return this.store.runExclusive(async () => {
      const { apiKey, ...fields } = values;
      const account: Account = {
        ...fields,
        id: previous?.vat === values.vat ? previous.id : createId(),
        keyRef: createId(),
        isActive: true,
        createdAt: previous?.createdAt ?? new Date().toISOString(),
      };
      const accounts = await this.readAccounts();
      const replaced = accounts.find(other => other.id === previous?.id);
      if (previous && !replaced) {
        // The account was deleted while AADE was verifying its credentials.
        throw new FailureError({ kind: 'storageFailed' });
      }
      const savedAccounts = replaced
        ? accounts.map(other => (other === replaced ? account : other))
        : [...accounts, account];

      await mapStorageError(this.keychain.saveKey(account.keyRef, apiKey));
      try {
        await this.store.commit(records.accounts, markActiveAccount(savedAccounts, account.id));
      } catch (error) {
        await this.discardKey(account.keyRef);
        throw error;
      }
      this.store.put(records.getProfileRecord(account.id), account);

      if (replaced) {
        await this.discardKey(replaced.keyRef);
      }
      if (replaced && replaced.id !== account.id) {
        // The account is saved, so this failure is not reported to the caller.
        await this.store.removeAccount(replaced.id).catch(() => undefined);
        this.queryClient.removeQueries({ queryKey: queryKeys.account(replaced.id) });
      }
      return account;
    });
  }

  renameAccount(account: Account, label: string): Promise<void> {
    return this.store.runExclusive(async () => {
      const accounts = await this.readAccounts();
      await this.store.commit(
        records.accounts,
        accounts.map(other => (other.id === account.id ? { ...other, label } : other)),
      );
      this.store.put(records.getProfileRecord(account.id), { ...account, label });
    });
  }

  activateAccount(accountId: string): Promise<void> {
    return this.store.update(records.accounts, accounts =>
      markActiveAccount(accounts ?? [], accountId),
    );
  }

  /** The list entry is removed last, so an interrupted deletion stays visible and can be repeated. */
  removeAccount({ id, keyRef }: Account): Promise<void> {
    return this.store.runExclusive(async () => {
      await mapStorageError(this.keychain.removeKey(keyRef));
      const remaining = (await this.readAccounts()).filter(account => account.id !== id);
      const active = remaining.find(account => account.isActive) ?? remaining[0];
      await this.store.removeAccount(id);
      try {
        await this.store.commit(records.accounts, markActiveAccount(remaining, active?.id));
      } catch (error) {
        this.store.reopenAccount(id);
        throw error;
      } finally {
        this.queryClient.removeQueries({ queryKey: queryKeys.account(id) });
      }
    });
  }

  /** iOS keeps keychain entries after an uninstall. Does nothing if the account list was corrupt. */
  removeOrphanedKeys(): Promise<void> {
    return this.store.runExclusive(async () => {
      const accounts = await this.store.read(records.accounts).catch(() => null);
      if (!this.isStoredListValid || !accounts) {
        return;
      }
      const usedKeyRefs = accounts.map(account => account.keyRef);
      const keyRefs = await this.keychain.listKeyRefs().catch(() => []);
      for (const keyRef of keyRefs.filter(ref => !usedKeyRefs.includes(ref))) {
        await this.discardKey(keyRef);
      }
    });
  }

  private async readAccounts(): Promise<Account[]> {
    return (await this.store.read(records.accounts)) ?? [];
  }

  /** Ignores a failure: the entry is unused, so `removeOrphanedKeys` removes it at the next start-up. */
  private discardKey(keyRef: string): Promise<void> {
    return this.keychain.removeKey(keyRef).catch(() => undefined);
  }
}
