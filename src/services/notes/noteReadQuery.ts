import type { QueryKey } from '@tanstack/react-query';
import type { Account } from '../../domain/account';
import { CHECK_INTERVAL_MS, type Declaration } from '../../domain/declaration';
import { getFailure, isTransientFailure, type Failure } from '../../domain/failure';
import { getLocatorId, type NoteLocator } from '../../domain/storedNote';
import type { AppCore } from '../AppCore';
import { queryKeys } from '../queryKeys';
import { readNote } from './readNote';

const RETRY_INTERVAL_MS = 5000;

/** How the last status read ended. The note itself is in the note store. */
export interface ReadResult {
  startedAt: number;
  failure?: Failure;
}

export interface NoteReadQuery {
  queryKey: QueryKey;
  queryFn(): Promise<ReadResult>;
  refetchOnMount: false;
}

export function getNoteReadQuery(
  core: AppCore,
  account: Account,
  locator: NoteLocator,
): NoteReadQuery {
  return {
    queryKey: queryKeys.noteRead(account.id, getLocatorId(locator), account.keyRef),
    queryFn: async () => {
      const startedAt = Date.now();
      try {
        const { isHidden } = await readNote(core, account, locator);
        return { startedAt, failure: isHidden ? { kind: 'notParty' } : undefined };
      } catch (error) {
        return { startedAt, failure: getFailure(error) };
      }
    },
    // The caller that opens a note has already started its read.
    refetchOnMount: false,
  };
}

/** Milliseconds until a visible note is read again, or undefined when no read is due. */
export function getRereadDelay(
  read: ReadResult | undefined,
  openDeclaration: Declaration | undefined,
): number | undefined {
  if (read?.failure?.kind === 'rateLimited') {
    return Math.max(read.failure.retryAt - read.startedAt, RETRY_INTERVAL_MS);
  }
  if (read?.failure && isTransientFailure(read.failure)) {
    return RETRY_INTERVAL_MS;
  }
  const isChecking = openDeclaration && (read?.startedAt ?? 0) < openDeclaration.checkUntil;
  return isChecking ? CHECK_INTERVAL_MS : undefined;
}

/** Clears the last result, so that no screen shows it as current, and reads again. */
export async function restartNoteRead(
  core: AppCore,
  account: Account,
  locator: NoteLocator,
): Promise<ReadResult> {
  const query = getNoteReadQuery(core, account, locator);
  void core.queryClient.resetQueries({ queryKey: query.queryKey });
  // A later restart cancels this one, and its caller handles the result.
  return core.queryClient
    .fetchQuery(query)
    .catch((error: unknown) => ({ startedAt: Date.now(), failure: getFailure(error) }));
}

/** Puts the note on top of the recent list. A code scanned offline stays there as "Not read yet". */
export function markNoteScanned(core: AppCore, account: Account, locator: NoteLocator): void {
  // The status read gets the same storage failure and reports it.
  core.notes.updateNote(account, locator, () => ({ scannedAt: Date.now() })).catch(() => undefined);
}

/** Call this before the card opens, so that the status request does not wait for the screen. */
export function prepareNoteCard(core: AppCore, account: Account, locator: NoteLocator): void {
  void restartNoteRead(core, account, locator);
  markNoteScanned(core, account, locator);
}
