import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/api/paging';
import type { Problem, Statement, StudentDetail, StudentFilter, StudentPage } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

import { useDebouncedValue } from './useDebouncedValue';

interface StudentSearch {
  searchText: string;
  filter: StudentFilter;
  groupId?: string;
  isEnabled?: boolean;
}

/** Searches as the user types. The earlier results stay on screen until the new ones arrive. */
export function useStudentSearch({
  searchText,
  filter,
  groupId,
  isEnabled = true,
}: StudentSearch): UseInfiniteQueryResult<InfiniteData<StudentPage>, Problem> {
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const isUnfiltered = query === undefined && filter === 'active' && groupId === undefined;
  return useApi().useInfiniteQuery(
    'get',
    '/students',
    { params: { query: { query, filter, groupId } } },
    {
      ...cursorPaging,
      placeholderData: keepPreviousData,
      enabled: isEnabled,
      meta: { persist: isUnfiltered },
    },
  );
}

export function useStudent(id: string): UseQueryResult<StudentDetail, Problem> {
  return useApi().useQuery('get', '/students/{id}', { params: { path: { id } } });
}

export function useStatement(id: string): UseQueryResult<Statement, Problem> {
  return useApi().useQuery('get', '/students/{id}/statement', { params: { path: { id } } });
}
