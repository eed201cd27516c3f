import { DAY, SECOND } from '@center/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
  Promisable,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '@services/apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data across restarts, for use offline. */
      persist?: boolean;
      /** The data is nobody's own, so it outlives a sign-out. */
      public?: boolean;
    };
  }
}

export const FRESH_MS = 30 * SECOND;
const KEEP_STORED_MS = 30 * DAY;
/** Raising it discards the stored answers: only for a release that cannot read the old ones. */
const STORED_SHAPES = '1';

/** Who trains when is never stored on the phone. */
const OTHER_MEMBERS = ['attendees', 'faces'];

function isWorthRetrying(failures: number, error: Error): boolean {
  const isPassing =
    error instanceof ApiError && (error.code === 'offline' || (error.status ?? 0) >= 500);
  return isPassing && failures < 1 && onlineManager.isOnline();
}

// Nothing pauses offline: a query fails and keeps its data, and a write is never queued unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: isWorthRetrying,
      staleTime: FRESH_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

function isWorthStoring({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < KEEP_STORED_MS;
  return meta?.persist === true && state.data !== undefined && isRecent;
}

/** Stored data comes back as good but stale, even if its latest refetch had failed. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } }, (key, value) =>
    OTHER_MEMBERS.includes(key) && Array.isArray(value) ? [] : value,
  );
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize });

let storedVersion = '';

/** Every event of every query asks for a save, and writing weeks of classes takes several frames. */
function persistIfChanged(client: PersistedClient): Promisable<void> {
  const version = client.clientState.queries
    .map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt, state.dataUpdateCount])
    .join();
  if (version === storedVersion) return;
  storedVersion = version;
  return persister.persistClient(client);
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: { ...persister, persistClient: persistIfChanged },
  maxAge: KEEP_STORED_MS,
  buster: STORED_SHAPES,
  dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
};

export async function forgetQueries(): Promise<void> {
  queryClient.removeQueries({ predicate: ({ meta }) => !meta?.public });
  queryClient.getMutationCache().clear();
  await persister.removeClient();
}
