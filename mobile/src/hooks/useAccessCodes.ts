import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { requireData } from '@/api/client';
import { cursorPaging } from '@/api/paging';
import type {
  AccessCodeInput,
  AccessCodePage,
  GroupAccessCodes,
  GroupAccessCodesInput,
  IssuedAccessCode,
} from '@/api/schema';
import { useApi, useApiClient } from '@/contexts/SessionContext';

interface AccessCodeFilter {
  studentId?: string;
  query?: string;
  isRevoked?: boolean;
}

export function useAccessCodes(
  filter: AccessCodeFilter,
): UseInfiniteQueryResult<InfiniteData<AccessCodePage>, unknown> {
  return useApi().useInfiniteQuery('get', '/codes', { params: { query: filter } }, cursorPaging);
}

export function useGroupAccessCodes(groupId: string): UseQueryResult<GroupAccessCodes, unknown> {
  return useApi().useQuery('get', '/groups/{id}/codes', { params: { path: { id: groupId } } });
}

export function useCreateAccessCode(): UseMutationResult<IssuedAccessCode, Error, AccessCodeInput> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async (body) => requireData(await client.POST('/codes', { body })),
  });
}

export function useReplaceAccessCode(): UseMutationResult<IssuedAccessCode, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async (id) =>
      requireData(await client.POST('/codes/{id}/replace', { params: { path: { id } } })),
  });
}

export function useRevokeAccessCode(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (id) => client.POST('/codes/{id}/revoke', { params: { path: { id } } }),
  });
}

export function useCreateGroupAccessCodes(
  groupId: string,
): UseMutationResult<IssuedAccessCode[], Error, GroupAccessCodesInput> {
  const client = useApiClient();
  const params = { path: { id: groupId } };
  return useMutation({
    mutationFn: async (body) =>
      requireData(await client.POST('/groups/{id}/codes', { params, body })).items,
  });
}
