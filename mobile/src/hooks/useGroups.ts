import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type {
  GroupDetail,
  GroupFilter,
  GroupList,
  GroupPreview,
  GroupInput,
  NamedReference,
  TeachingGroupDetail,
  TeachingGroupList,
} from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

import { useIsAdmin } from './useCourse';

export function useGroups(filter: GroupFilter): UseQueryResult<GroupList, unknown> {
  return useApi().useQuery(
    'get',
    '/groups',
    { params: { query: { filter } } },
    { meta: { persist: filter === 'active' } },
  );
}

export function useGroup(id: string): UseQueryResult<GroupDetail, unknown> {
  return useApi().useQuery('get', '/groups/{id}', { params: { path: { id } } });
}

/** Keeps the previous preview while that of a changed `input` loads. */
export function useGroupPreview(
  groupId: string | undefined,
  input: GroupInput,
): UseQueryResult<GroupPreview, unknown> {
  return useApi().useQuery(
    'post',
    '/group-previews',
    { params: { query: { groupId } }, body: input },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

export function useTeachingGroups(): UseQueryResult<TeachingGroupList, unknown> {
  return useApi().useQuery('get', '/teaching/groups', {}, { meta: { persist: true } });
}

export function useTeachingGroup(id: string): UseQueryResult<TeachingGroupDetail, unknown> {
  return useApi().useQuery(
    'get',
    '/teaching/groups/{id}',
    { params: { path: { id } } },
    { meta: { persist: true } },
  );
}

function selectReferences({ items }: { items: NamedReference[] }): NamedReference[] {
  return items.map(({ id, name }) => ({ id, name }));
}

/** The groups that the user can choose from: all active ones for an admin, else their own. */
export function useGroupOptions({ enabled = true } = {}): UseQueryResult<
  NamedReference[],
  unknown
> {
  const api = useApi();
  const isAdmin = useIsAdmin();
  const options = { select: selectReferences, meta: { persist: true } };
  const courseGroups = api.useQuery(
    'get',
    '/groups',
    { params: { query: { filter: 'active' } } },
    { ...options, enabled: enabled && isAdmin },
  );
  const ownGroups = api.useQuery(
    'get',
    '/teaching/groups',
    {},
    { ...options, enabled: enabled && !isAdmin },
  );
  return isAdmin ? courseGroups : ownGroups;
}
