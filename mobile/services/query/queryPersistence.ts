import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { createScopeKey, selectScopeKey } from '@/store/sessionSlice';
import type { AppStore } from '@/store/store';
import type { PlatformServices } from '../platform/platformServices';

const STORAGE_KEY_PREFIX = 'queryCache:';

/** Changing this value discards the stored caches. Change it when the shape of a cached record changes. */
const CACHE_VERSION = '1';

/** Android cannot read a storage item above 2 MB, which the charts of a large farm would exceed. */
const MAX_QUERIES_PER_NAME = 12;

type Storage = PlatformServices['storage'];
type DehydratedQuery = DehydratedState['queries'][number];

function isCacheAccessible(storageKey: string, store: AppStore): boolean {
  const { user, memberships } = store.getState().session;
  return memberships.some(({ companyId }) => storageKey === STORAGE_KEY_PREFIX + createScopeKey(user?.id, companyId));
}

/** Keeps each whole collection, and the most recent of the queries that have parameters. */
function selectRecentQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const countsByName = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [name, ...parameters] }) => {
      const count = (countsByName.get(name) ?? 0) + 1;
      countsByName.set(name, count);
      return parameters.length === 0 || count <= MAX_QUERIES_PER_NAME;
    });
}

function serializeCache(client: PersistedClient): string {
  const queries = selectRecentQueries(client.clientState.queries).map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Returns the options that persist the query cache of the current user and company. */
export function createPersistOptions(
  storage: Storage,
  store: AppStore,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster: CACHE_VERSION,
    maxAge: Infinity,
    // The default would drop the data of a query whose refetch failed, as every refetch does offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY_PREFIX + selectScopeKey(store.getState()),
      serialize: serializeCache,
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // Writes are throttled, so one can be due after the sign-out has erased the cache.
        setItem: (key, value) => (isCacheAccessible(key, store) ? storage.setItem(key, value) : undefined),
      },
    }),
  };
}

/** Erases every cache except those of the signed-in user's companies. */
export async function eraseInaccessibleCaches(storage: Storage, store: AppStore): Promise<void> {
  const cacheKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  await Promise.all(cacheKeys.filter((key) => !isCacheAccessible(key, store)).map((key) => storage.removeItem(key)));
}
