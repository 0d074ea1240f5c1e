import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useAppCore } from '../context/useAppCore';
import type { StoredRecord } from '../services/storage/records';

/** The record's current value, or undefined until it has been read. */
export function useRecord<Value>(record: StoredRecord<Value>): Value | undefined {
  return useQuery(useAppCore().store.getQuery(record)).data;
}

/** The value that `setSessionValue` keeps under `queryKey`. */
export function useSessionValue<Value>(queryKey: QueryKey): Value | undefined {
  return useQuery<Value>({ queryKey, queryFn: skipToken }).data;
}
