import type { UseQueryResult } from '@tanstack/react-query';
import { code as findCurrency } from 'currency-codes';

import type { CourseInput, CourseMembership, Problem } from '@/api/schema';
import { useApi, useApiClient, useSessionStore } from '@/contexts/SessionContext';

import { useAccount } from './useCourse';

export interface CurrencyOption {
  value: string;
  label: string;
  description: string;
}

export function useMemberships(): UseQueryResult<{ items: CourseMembership[] }, Problem> {
  return useApi().useQuery('get', '/courses', undefined, { meta: { persist: true } });
}

export function useCurrencyOptions(): UseQueryResult<CurrencyOption[], Problem> {
  return useApi().useQuery('get', '/currencies', undefined, {
    staleTime: Infinity,
    select: ({ items }): CurrencyOption[] =>
      items.map(({ code, symbol }) => ({
        value: code,
        label: findCurrency(code)?.currency ?? code,
        description: symbol === code ? code : `${code} · ${symbol}`,
      })),
  });
}

/** Returns a function that creates a course and opens it. */
export function useCreateCourse(): (input: CourseInput) => Promise<void> {
  const store = useSessionStore();
  const { mutateAsync } = useApi().useMutation('post', '/courses');
  return async (body) => store.openCourse(await mutateAsync({ body }), Date.now());
}

export function useUpdateCourse(): (input: CourseInput & { version: number }) => Promise<void> {
  const store = useSessionStore();
  const account = useAccount();
  const { mutateAsync } = useApi().useMutation('put', '/course');
  return async (body) =>
    store.updateProfile({ account, membership: await mutateAsync({ body }) }, Date.now());
}

/** Returns a function that deletes the open course; `name` must be the course's name. */
export function useDeleteCourse(): (name: string) => Promise<void> {
  const store = useSessionStore();
  const client = useApiClient();
  return async (name) => {
    await client.POST('/course/delete', { body: { name } });
    await store.discardCourse();
  };
}
