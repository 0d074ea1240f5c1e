import type { Account } from '../../domain/account';
import { isNoNoteFailure } from '../../domain/failure';
import type { AppCore } from '../AppCore';
import { markNoteScanned, restartNoteRead } from './noteReadQuery';

/**
 * Asks AADE about an https link of no listed provider. The link's own host is never contacted. When
 * the read fails for another cause, the link is kept as `unread`, since more providers exist than are listed.
 */
export async function checkUnknownLink(
  core: AppCore,
  account: Account,
  url: string,
): Promise<'note' | 'notANote' | 'unread'> {
  const { failure } = await restartNoteRead(core, account, { url });
  if (failure && isNoNoteFailure(failure)) {
    return 'notANote';
  }
  markNoteScanned(core, account, { url });
  return !failure || failure.kind === 'notParty' ? 'note' : 'unread';
}
