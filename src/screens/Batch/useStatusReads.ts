import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { getNoteReadQuery } from '../../services/notes/noteReadQuery';

const POLL_INTERVAL_MS = 1000;

/**
 * While the screen is focused, reads the status of each URL that `getDueUrls` returns, four at a
 * time. It asks every second, and at once when `restartKey` changes. A rate limit pauses it.
 */
export function useStatusReads(
  account: Account,
  getDueUrls: () => string[],
  restartKey: number,
): void {
  const core = useAppCore();
  const isFocused = useIsFocused();
  const pausedUntil = useRef(0);

  const queueDueReads = useEffectEvent((queuedUrls: Set<string>) => {
    if (Date.now() < pausedUntil.current) {
      return;
    }
    for (const url of getDueUrls().filter(dueUrl => !queuedUrls.has(dueUrl))) {
      queuedUrls.add(url);
      void core.limitBackgroundRead(async () => {
        if (queuedUrls.has(url)) {
          const query = getNoteReadQuery(core, account, { url });
          const read = await core.queryClient.fetchQuery(query).catch(() => undefined);
          queuedUrls.delete(url);
          if (read?.failure?.kind === 'rateLimited') {
            pausedUntil.current = read.failure.retryAt;
            queuedUrls.clear();
          }
        }
      });
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const queuedUrls = new Set<string>();
    queueDueReads(queuedUrls);
    const timer = setInterval(() => queueDueReads(queuedUrls), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      // This cancels the reads that have not started.
      queuedUrls.clear();
    };
  }, [isFocused, restartKey]);
}
