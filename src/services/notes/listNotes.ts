import type { Account } from '../../domain/account';
import type { NoteContent, NoteState } from '../../domain/note';
import type { AppCore } from '../AppCore';
import type { NoteListPage, NoteListQuery } from '../platform/PlatformClient';
import { updateDefaults } from '../storage/accountDefaults';
import { saveListedContents } from '../storage/listedContents';

/** Fetches one page of the company's notes, and keeps their documents for the scans that follow. */
export async function listNotes(
  core: AppCore,
  account: Account,
  query: NoteListQuery,
): Promise<NoteListPage> {
  const page = await core.platform.listNotes(await core.accounts.getCredentials(account), query);
  const contents = page.notes.map(note => note.content);
  await saveListedContents(core.store, account.id, contents);
  if (contents.length > 0) {
    await updateDefaults(core.store, account.id, () => ({ lastContentDirection: query.direction }));
  }
  return page;
}

/** AADE requires the issuer's VAT number with a MARK, unless the caller is the issuer. */
export function getListedLocator(
  { mark, issuerVat }: NoteContent,
  vat: string,
): { mark: string; issuerVat?: string } {
  return issuerVat === vat ? { mark } : { mark, issuerVat };
}

/** Reads a listed note's status without storing it. Rejects if `signal` aborts while it is queued. */
export function readListedState(
  core: AppCore,
  account: Account,
  content: NoteContent,
  signal: AbortSignal,
): Promise<NoteState> {
  return core.limitBackgroundRead(async () => {
    if (signal.aborted) {
      throw new Error(`The status read of MARK ${content.mark} was aborted while queued`);
    }
    const credentials = await core.accounts.getCredentials(account);
    return core.platform.getNote(credentials, getListedLocator(content, account.vat));
  });
}
