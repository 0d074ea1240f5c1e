import type { Account } from '../../domain/account';
import { findProviderName } from '../../domain/links/providers';
import type { StoredNote } from '../../domain/storedNote';
import type { AppCore } from '../AppCore';

export function findProviderLink(note: StoredNote): { url: string; name: string } | undefined {
  for (const url of note.scannedUrls) {
    const name = findProviderName(url);
    if (name) {
      return { url, name };
    }
  }
  return undefined;
}

/** Fetches and stores the provider's copy of the document, for a company that AADE gives none. */
export async function loadProviderContent(
  core: AppCore,
  account: Account,
  providerUrl: string,
  mark: string,
): Promise<void> {
  const providerContent = await core.providers.getNoteContent(providerUrl, mark);
  await core.notes.updateNote(account, { mark }, () => ({ providerContent }));
}
