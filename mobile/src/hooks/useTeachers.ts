import type { UseQueryResult } from '@tanstack/react-query';

import type { NamedReference, TeacherDetail, TeacherList } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export function useTeachers(): UseQueryResult<TeacherList, unknown> {
  return useApi().useQuery('get', '/teachers', {}, { meta: { persist: true } });
}

export function useTeacher(id: string): UseQueryResult<TeacherDetail, unknown> {
  return useApi().useQuery('get', '/teachers/{id}', { params: { path: { id } } });
}

function selectReferences({ items }: TeacherList): NamedReference[] {
  return items.map(({ id, displayName }) => ({ id, name: displayName }));
}

function selectActiveReferences({ items }: TeacherList): NamedReference[] {
  return selectReferences({ items: items.filter((teacher) => teacher.isActive) });
}

export function useTeacherOptions({
  enabled = true,
  includesDeactivated = false,
} = {}): UseQueryResult<NamedReference[], unknown> {
  return useApi().useQuery(
    'get',
    '/teachers',
    {},
    {
      enabled,
      select: includesDeactivated ? selectReferences : selectActiveReferences,
      meta: { persist: true },
    },
  );
}
