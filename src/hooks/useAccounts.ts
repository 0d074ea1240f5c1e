import { useRef } from 'react';
import type { Account } from '../domain/account';
import { records } from '../services/storage/records';
import { useRecord } from './useRecord';

export function useAccounts(): Account[] {
  return useRecord(records.accounts) ?? [];
}

export function useActiveAccount(): Account | undefined {
  return useAccounts().find(account => account.isActive);
}

/**
 * The account that a screen was opened for, whichever is active now, so that a result never moves
 * to another company. After a deletion it keeps its last value while the screen closes.
 */
export function useAccount(accountId: string): Account {
  const account = useAccounts().find(({ id }) => id === accountId);
  const lastAccount = useRef(account);
  lastAccount.current = account ?? lastAccount.current;
  if (!lastAccount.current) {
    throw new Error(`No account has the id ${accountId}`);
  }
  return lastAccount.current;
}
