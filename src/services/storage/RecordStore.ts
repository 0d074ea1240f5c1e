import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { FailureError } from '../../domain/failure';
import type { KeyValueStorage } from '../AppServices';
import { createLimiter } from '../createLimiter';
import { queryKeys } from '../queryKeys';
import type { StoredRecord } from './records';
import { exceedsValueSize, MAX_VALUE_BYTE_COUNT } from './valueSize';

export interface RecordQuery<Value> {
  queryKey: QueryKey;
  queryFn(): Promise<Value>;
  staleTime: number;
}

export const ACCOUNT_KEY_PREFIX = 'account/';

function getAccountPrefix(accountId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${accountId}/`;
}

function getStorageKey({ accountId, name }: StoredRecord<unknown>): string {
  return accountId ? getAccountPrefix(accountId) + name : name;
}

function getQueryKey({ accountId, name }: StoredRecord<unknown>): QueryKey {
  return queryKeys.record(accountId, name);
}

function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return null;
  }
}

/** Replaces the error of a storage or keychain operation, which could quote the stored value. */
export async function mapStorageError<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch {
    throw new FailureError({ kind: 'storageFailed' });
  }
}

/** JSON records in AsyncStorage. The query cache holds their values, so each write re-renders. */
export class RecordStore {
  /** Runs one read-modify-write at a time. A task must not call `runExclusive` again. */
  readonly runExclusive = createLimiter(1);
  private readonly removedAccountIds = new Set<string | undefined>();
  /** By storage key: values whose write is pending or has failed. The cache can drop its copy. */
  private readonly unsavedValues = new Map<string, { value: unknown }>();
  private readonly writeErrorListeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly queryClient: QueryClient,
  ) {}

  getQuery<Value>(record: StoredRecord<Value>): RecordQuery<Value> {
    return {
      queryKey: getQueryKey(record),
      queryFn: async () => {
        const key = getStorageKey(record);
        const text = await mapStorageError(this.storage.getItem(key));
        const unsaved = this.unsavedValues.get(key);
        return unsaved ? (unsaved.value as Value) : record.parse(parseJson(text));
      },
      staleTime: Infinity,
    };
  }

  read<Value>(record: StoredRecord<Value>): Promise<Value> {
    return this.queryClient.ensureQueryData(this.getQuery(record));
  }

  /** Caches `value` once it is on disk, and rejects when it cannot be written. */
  async commit<Value>(record: StoredRecord<Value>, value: Value): Promise<void> {
    if (this.removedAccountIds.has(record.accountId)) {
      throw new FailureError({ kind: 'storageFailed' });
    }
    await mapStorageError(this.writeValue(record, value));
    this.unsavedValues.delete(getStorageKey(record));
    this.queryClient.setQueryData<unknown>(getQueryKey(record), value);
  }

  /** Caches `value` at once and writes it in the background, so a full disk hides no AADE result. */
  put<Value>(record: StoredRecord<Value>, value: Value): void {
    if (!this.removedAccountIds.has(record.accountId)) {
      this.trackWrite(record, value, this.writeValue(record, value));
    }
  }

  /** Applies `change` to the current value and puts the result. */
  update<Value>(record: StoredRecord<Value>, change: (value: Value) => Value): Promise<void> {
    return this.runExclusive(async () => this.put(record, change(await this.read(record))));
  }

  remove(record: StoredRecord<unknown>): void {
    if (!this.removedAccountIds.has(record.accountId)) {
      const removal = this.storage.multiRemove([getStorageKey(record)]);
      this.trackWrite(record, record.parse(undefined), removal);
    }
  }

  /** Storage keys that start with `prefix`, without that prefix. */
  async listKeys(prefix: string): Promise<string[]> {
    const keys = await mapStorageError(this.storage.getAllKeys());
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  }

  listNames(accountId: string, namePrefix: string): Promise<string[]> {
    return this.listKeys(getAccountPrefix(accountId) + namePrefix);
  }

  /** Deletes the account's records, and ignores later writes by requests in flight. */
  async removeAccount(accountId: string): Promise<void> {
    this.removedAccountIds.add(accountId);
    const prefix = getAccountPrefix(accountId);
    try {
      const names = await this.listKeys(prefix);
      await mapStorageError(this.storage.multiRemove(names.map(name => prefix + name)));
    } catch (error) {
      this.reopenAccount(accountId);
      throw error;
    }
    for (const key of this.unsavedValues.keys()) {
      if (key.startsWith(prefix)) {
        this.unsavedValues.delete(key);
      }
    }
  }

  /** Accepts the account's writes again, after a deletion that did not finish. */
  reopenAccount(accountId: string): void {
    this.removedAccountIds.delete(accountId);
  }

  /** Calls `listener` when a background write fails. Returns the function that unsubscribes. */
  subscribeToWriteErrors(listener: () => void): () => void {
    this.writeErrorListeners.add(listener);
    return () => this.writeErrorListeners.delete(listener);
  }

  private async writeValue<Value>(record: StoredRecord<Value>, value: Value): Promise<void> {
    const text = JSON.stringify(value);
    if (exceedsValueSize(text)) {
      throw new Error(`Record ${record.name} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
    }
    await this.storage.setItem(getStorageKey(record), text);
  }

  private trackWrite<Value>(record: StoredRecord<Value>, value: Value, write: Promise<void>): void {
    const key = getStorageKey(record);
    const unsaved = { value };
    this.unsavedValues.set(key, unsaved);
    this.queryClient.setQueryData<unknown>(getQueryKey(record), value);
    write.then(
      () => this.unsavedValues.get(key) === unsaved && this.unsavedValues.delete(key),
      () => this.writeErrorListeners.forEach(listener => listener()),
    );
  }
}
