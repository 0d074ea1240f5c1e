import type { Account } from '../../domain/account';
import { getFailure } from '../../domain/failure';
import type { AppCore } from '../AppCore';
import { queryKeys } from '../queryKeys';

const KEY_CHECK_INTERVAL_MS = 5 * 60_000;

/** Distinguishes a wrong key from another company's note. Cached, because it makes a document call. */
export function isKeyRefused(core: AppCore, account: Account): Promise<boolean> {
  return core.queryClient.fetchQuery({
    queryKey: queryKeys.keyCheck(account.id, account.keyRef),
    queryFn: async () => {
      try {
        await core.platform.verifyAccount(await core.accounts.getCredentials(account));
        return false;
      } catch (error) {
        return getFailure(error).kind === 'unauthorized';
      }
    },
    staleTime: KEY_CHECK_INTERVAL_MS,
    gcTime: KEY_CHECK_INTERVAL_MS,
  });
}
