import { QueryClient } from '@tanstack/react-query';
import type { AppServices } from './AppServices';
import { createLimiter, type Limiter } from './createLimiter';
import { AccountStore } from './storage/AccountStore';
import { DeclarationStore } from './storage/DeclarationStore';
import { NoteStore } from './storage/NoteStore';
import { RecordStore } from './storage/RecordStore';

const BACKGROUND_READ_CONCURRENCY = 4;

/** The services plus the state of one app process. Everything but storage ends with the process. */
export interface AppCore extends AppServices {
  queryClient: QueryClient;
  store: RecordStore;
  accounts: AccountStore;
  notes: NoteStore;
  declarations: DeclarationStore;
  /** Bounds the status reads of lists and batches. */
  limitBackgroundRead: Limiter;
  /** One key for each submission in progress. */
  submitLocks: Set<string>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // 'always' turns off React Query's offline queue, which would send without a tap.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: 30_000,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
    },
  });
}

export function createAppCore(services: AppServices): AppCore {
  const queryClient = createQueryClient();
  const store = new RecordStore(services.storage, queryClient);
  return {
    ...services,
    queryClient,
    store,
    accounts: new AccountStore(store, services.keychain, queryClient),
    notes: new NoteStore(store),
    declarations: new DeclarationStore(store),
    limitBackgroundRead: createLimiter(BACKGROUND_READ_CONCURRENCY),
    submitLocks: new Set(),
  };
}
