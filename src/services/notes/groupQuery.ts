import type { QueryKey } from '@tanstack/react-query';
import type { Account } from '../../domain/account';
import { getUrlKey } from '../../domain/links/urlKey';
import type { AppCore } from '../AppCore';
import { queryKeys } from '../queryKeys';

/** Long enough for the screen to take over the result of the request that the scan started. */
const GROUP_LIFETIME_MS = 2000;

/** The query for the links of a group's notes, each once. */
export function getGroupQuery(
  core: AppCore,
  account: Account,
  groupId: string,
): {
  queryKey: QueryKey;
  queryFn(): Promise<string[]>;
  staleTime: number;
  gcTime: number;
  retryOnMount: false;
} {
  return {
    queryKey: queryKeys.group(account.id, groupId),
    queryFn: async () => {
      const urls = await core.platform.getGroup(
        await core.accounts.getCredentials(account),
        groupId,
      );
      return [...new Map(urls.map(url => [getUrlKey(url), url])).values()];
    },
    staleTime: GROUP_LIFETIME_MS,
    gcTime: GROUP_LIFETIME_MS,
    retryOnMount: false,
  };
}
