import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppCore } from '../context/useAppCore';
import type { Account } from '../domain/account';
import type { NoteSummary } from '../domain/noteSummary';
import { records } from '../services/storage/records';

/** The account's scanned notes, most recent first. `index` is undefined until it has been read. */
export function useNoteIndex(
  account: Account,
  isSubscribed = true,
): { index?: NoteSummary[]; hasFailed: boolean } {
  const { store, notes } = useAppCore();
  const { data, isError } = useQuery({
    ...store.getQuery(records.getNoteIndexRecord(account.id)),
    subscribed: isSubscribed,
  });
  const isCorrupt = data === null;

  useEffect(() => {
    if (isCorrupt) {
      store.runExclusive(() => notes.readIndex(account)).catch(() => undefined);
    }
  }, [account, isCorrupt, notes, store]);

  return { index: data ?? undefined, hasFailed: isError };
}
