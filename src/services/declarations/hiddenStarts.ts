import type { Account } from '../../domain/account';
import type { Declaration } from '../../domain/declaration';
import type { AppCore } from '../AppCore';
import { records } from '../storage/records';

/** Far longer than a request and its check period together. */
const HIDDEN_START_LIFETIME_MS = 10 * 60_000;

function getHost(url: string): string | undefined {
  return url.split('/')[2];
}

/** Whether AADE can have recorded `declaration` after a read that left at `readStartedAt`. */
function canFollowRead(declaration: Declaration, readStartedAt: number): boolean {
  const { state, acceptedAt = Infinity, checkUntil } = declaration;
  return state !== 'refused' && readStartedAt < Math.min(acceptedAt, checkUntil);
}

/**
 * A paper can print AADE's code and a provider's, and while AADE hides the note nothing shows that
 * they are one. So an unsettled start of a hidden note blocks hidden notes on other hosts.
 */
export async function hasUnsettledHiddenStart(
  core: AppCore,
  account: Account,
  qrUrl: string,
  readStartedAt: number,
): Promise<boolean> {
  const starts = await core.store.read(records.getHiddenStartsRecord(account.id));
  for (const start of starts.filter(other => getHost(other.qrUrl) !== getHost(qrUrl))) {
    const note = await core.notes.readNote(account, { url: start.qrUrl });
    const declarations = await core.declarations.readDeclarations(account.id, note);
    if (declarations.some(declaration => canFollowRead(declaration, readStartedAt))) {
      return true;
    }
  }
  return false;
}

/** Resolves once the start is on disk, where it outlives an app kill. Call it inside `runExclusive`. */
export async function commitHiddenStart(
  core: AppCore,
  account: Account,
  qrUrl: string,
): Promise<void> {
  const record = records.getHiddenStartsRecord(account.id);
  const sentAt = Date.now();
  const recentStarts = (await core.store.read(record)).filter(
    start => start.qrUrl !== qrUrl && sentAt - start.sentAt < HIDDEN_START_LIFETIME_MS,
  );
  await core.store.commit(record, [...recentStarts, { qrUrl, sentAt }]);
}
