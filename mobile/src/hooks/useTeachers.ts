import type { UseQueryResult } from '@tanstack/react-query';

import type { NamedReference, TeacherDetail, TeacherList } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export function useTeachers(): UseQueryResult<TeacherList, unknown> {
  return useApi().useQuery('get', '/teachers', {}, { meta: { persist: true } });
}

export function useTeacher(id: string): UseQueryResult<TeacherDetail, unknown> {
  return useApi().useQuery('get', '/teachers/{id}', { params: { path: { id } } });
}

function selectActiveReferences({ items }: TeacherList): NamedReference[] {
  return items
    .filter((teacher) => teacher.isActive)
    .map(({ id, displayName }) => ({ id, name: displayName }));
}

export function useTeacherOptions({ enabled = true } = {}): UseQueryResult<
  NamedReference[],
  unknown
> {
  return useApi().useQuery(
    'get',
    '/teachers',
    {},
    { enabled, select: selectActiveReferences, meta: { persist: true } },
  );
}
