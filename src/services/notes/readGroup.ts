import type { Account } from '../../domain/account';
import { removeDuplicateUrls } from '../../domain/links/urlKey';
import type { AppCore } from '../AppCore';

/** The links of a group's notes, each once. */
export async function readGroup(
  core: AppCore,
  account: Account,
  groupId: string,
): Promise<string[]> {
  const urls = await core.platform.getGroup(await core.accounts.getCredentials(account), groupId);
  return removeDuplicateUrls(urls);
}
