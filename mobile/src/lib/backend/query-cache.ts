import { QueryClient, type QueryKey } from '@tanstack/react-query';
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

/** Each sent item saves its list, so these scopes have a file of their own. The rest share one. */
const SEPARATE_SCOPES = ['sessions', 'emailSends'] as const;
type FileName = (typeof SEPARATE_SCOPES)[number] | 'other';

function getFileName([scope]: QueryKey): FileName | null {
  if (scope === UNPERSISTED_QUERY_SCOPE) return null;
  return SEPARATE_SCOPES.find((name) => name === scope) ?? 'other';
}

/** Unlike the library's storage persisters, it writes without a delay and reports a failure. */
function createFilePersister({ services, getPath }: UserContext, name: FileName): Persister {
  const storage = createFileTextStorage(services);
  const key = getPath(`query-cache/${name}`);
  return {
    persistClient: (client) => storage.setItem(key, JSON.stringify(client)),
    restoreClient: async () => {
      const text = await storage.getItem(key);
      return text === null ? undefined : JSON.parse(text);
    },
    removeClient: () => services.keyValueStore.removeItem(key),
  };
}

function createCacheFile(context: UserContext, queryClient: QueryClient, name: FileName) {
  const options: PersistQueryClientOptions = {
    queryClient,
    persister: createFilePersister(context, name),
    buster: String(SCHEMA_VERSION),
    maxAge: Infinity,
    dehydrateOptions: {
      // A failed refetch sets the status to `error`, but its data is still the best available.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        getFileName(queryKey) === name && state.data !== undefined,
    },
  };
  return {
    name,
    load: () => persistQueryClientRestore(options),
    save: coalesceRuns(() => persistQueryClientSave(options)),
  };
}

/** One user's remote lists, kept in files so that they are readable offline. */
export class QueryCache {
  readonly client = new QueryClient({
    defaultOptions: {
      // The sync scheduler, not React Query, decides when to try the network again.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  private readonly files;

  constructor(private readonly context: UserContext) {
    const names: FileName[] = [...SEPARATE_SCOPES, 'other'];
    this.files = names.map((name) => createCacheFile(context, this.client, name));
  }

  async load(): Promise<void> {
    await Promise.all(this.files.map((file) => file.load().catch(logFailure)));
    const unsubscribe = this.client.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData) this.saveQuery(event.query.queryKey).catch(logFailure);
    });
    this.context.signal.addEventListener('abort', () => {
      unsubscribe();
      this.stopQueries();
    });
  }

  /** Resolves once the current data of every query is durable. */
  async save(): Promise<void> {
    await Promise.all(this.files.map((file) => file.save()));
  }

  /** Resolves once the query's current data is durable. */
  async saveQuery(queryKey: QueryKey): Promise<void> {
    await this.files.find(({ name }) => name === getFileName(queryKey))?.save();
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
