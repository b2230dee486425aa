import { QueryClient } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import { logFailure } from '@/lib/async/log-failure';
import { createFileTextStorage } from '@/lib/storage/file-text-storage';
import { SCHEMA_VERSION } from '@/lib/storage/stored-format';
import type { UserContext } from '@/lib/user-context';

const STALE_TIME_MS = 5 * 60_000;

/** The first element of the key of a query whose result is not persisted. */
export const UNPERSISTED_QUERY_SCOPE = 'unpersisted';

/** Unlike the library's storage persisters, it writes without a delay and reports a failure. */
function createFilePersister({ services, getPath }: UserContext): Persister {
  const storage = createFileTextStorage(services);
  const key = getPath('query-cache');
  return {
    persistClient: (client) => storage.setItem(key, JSON.stringify(client)),
    restoreClient: async () => {
      const text = await storage.getItem(key);
      return text === null ? undefined : JSON.parse(text);
    },
    removeClient: () => services.keyValueStore.removeItem(key),
  };
}

/** One user's remote lists, kept in a file so that they are readable offline. */
export class QueryCache {
  readonly client = new QueryClient({
    defaultOptions: {
      // The sync scheduler, not React Query, decides when to try the network again.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  /** Resolves once the current data is durable. */
  readonly save = coalesceRuns(() => persistQueryClientSave(this.options));
  private readonly options: PersistQueryClientOptions;

  constructor(private readonly context: UserContext) {
    this.options = {
      queryClient: this.client,
      persister: createFilePersister(context),
      buster: String(SCHEMA_VERSION),
      maxAge: Infinity,
      dehydrateOptions: {
        // A failed refetch sets the status to `error`, but its data is still the best available.
        shouldDehydrateQuery: ({ queryKey, state }) =>
          queryKey[0] !== UNPERSISTED_QUERY_SCOPE && state.data !== undefined,
      },
    };
  }

  async load(): Promise<void> {
    await persistQueryClientRestore(this.options).catch(logFailure);
    const unsubscribe = this.client.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && event.query.queryKey[0] !== UNPERSISTED_QUERY_SCOPE)
        this.save().catch(logFailure);
    });
    this.context.signal.addEventListener('abort', () => {
      unsubscribe();
      this.stopQueries();
    });
  }

  /** Refetches the visible queries that failed or were invalidated. */
  refetchOutdatedQueries(): Promise<void> {
    return this.client.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error' || state.isInvalidated,
    });
  }

  async clear(): Promise<void> {
    this.client.clear();
    await this.save();
  }

  /** Clears the garbage collection timers, and keeps the data for a save that is under way. */
  private stopQueries(): void {
    for (const query of this.client.getQueryCache().getAll()) {
      // With a finite `gcTime`, each screen that unmounts afterwards would start a timer.
      query.setOptions({ ...query.options, gcTime: Infinity });
      query.destroy();
    }
  }
}
