import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import createQueryHooks from 'openapi-react-query';

import type { Api, ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';

import { createAccountStorageKey, createCourseStorageKey } from '../storageKeys';
import { getCourse, type Profile } from './profile';
import { persistQueries } from './queryPersistence';

const QUERY_CACHE_NAME = 'queryCache';

/** The API client and query cache of one account in one course. Scopes share nothing. */
export interface DataScope {
  client: ApiClient;
  api: Api;
  queryClient: QueryClient;
  dispose(): void;
}

export function createMemoryScope(client: ApiClient): DataScope {
  const queryClient = createQueryClient();
  return { client, api: createQueryHooks(client), queryClient, dispose: () => queryClient.clear() };
}

export async function openPersistedScope(client: ApiClient, profile: Profile): Promise<DataScope> {
  const scope = createMemoryScope(client);
  const storageKey = getStoragePrefix(profile) + QUERY_CACHE_NAME;
  const stopPersistence = await persistQueries(scope.queryClient, storageKey);
  return {
    ...scope,
    dispose: () => {
      stopPersistence();
      scope.dispose();
    },
  };
}

export function removeCourseData(profile: Profile): Promise<void> {
  return removeItems(getStoragePrefix(profile));
}

export function removeAccountData(accountId: string): Promise<void> {
  return removeItems(createAccountStorageKey(accountId, ''));
}

/** Leaves the account's unsent work, such as the offline lesson queue. */
export function removeQueryCaches(accountId: string): Promise<void> {
  return removeItems(createAccountStorageKey(accountId, ''), QUERY_CACHE_NAME);
}

function getStoragePrefix(profile: Profile): string {
  const course = getCourse(profile);
  return course
    ? createCourseStorageKey(profile.account.id, course.id, '')
    : createAccountStorageKey(profile.account.id, '');
}

async function removeItems(prefix: string, suffix = ''): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(prefix) && key.endsWith(suffix)),
  );
}
