import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { cursorPaging } from '@/api/paging';
import type { SalaryBreakdown, SalaryEntryPage, SalaryList, SalaryStatement } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export function useSalaries(month: string): UseQueryResult<SalaryList, unknown> {
  return useApi().useQuery('get', '/salaries', { params: { query: { month } } });
}

export function useSalaryBreakdown(
  membershipId: string,
  month: string,
): UseQueryResult<SalaryBreakdown, unknown> {
  return useApi().useQuery('get', '/salaries/{id}', {
    params: { path: { id: membershipId }, query: { month } },
  });
}

export function useSalaryEntries(
  membershipId: string,
  month: string,
): UseInfiniteQueryResult<InfiniteData<SalaryEntryPage>, unknown> {
  return useApi().useInfiniteQuery(
    'get',
    '/salaries/{id}/entries',
    { params: { path: { id: membershipId }, query: { month } } },
    cursorPaging,
  );
}

export function useOwnSalary(month: string): UseQueryResult<SalaryStatement, unknown> {
  return useApi().useQuery(
    'get',
    '/teaching/salary',
    { params: { query: { month } } },
    { meta: { persist: true } },
  );
}
