import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isUnreachable } from '@/api/errors';

import type { Unsubscribe } from '../types';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read an AsyncStorage row above 2 MB. */
const MAX_CHARACTER_COUNT = 900_000;

/** Restores the queries marked `meta.persist` from `storageKey`, then saves each change there. */
export async function persistQueries(
  queryClient: QueryClient,
  storageKey: string,
): Promise<Unsubscribe> {
  let isActive = true;
  const persister = createAsyncStoragePersister({
    key: storageKey,
    serialize: serializeClient,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can be due after the session's data has been deleted.
      setItem: (key, value) => (isActive ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // The library discards a cache that it cannot restore, and the screens then fetch their data.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstPage },
  });
  return () => {
    isActive = false;
    unsubscribe();
  };
}

/** A refetch that failed offline keeps the query's data; a refusal by the server drops it. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.persist === true &&
    state.data !== undefined &&
    (state.error === null || isUnreachable(state.error)) &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

/** A paged list grows without bound, and each restored page would be fetched again at launch. */
function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  const json = JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  if (json.length > MAX_CHARACTER_COUNT) {
    throw new Error(`query cache length ${json.length} exceeds ${MAX_CHARACTER_COUNT}`);
  }
  return json;
}
