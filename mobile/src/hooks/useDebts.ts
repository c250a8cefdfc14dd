import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/api/paging';
import type { CarriedDebtList, DebtList } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

/** The totals, and the debtors of `month`, which is the newest month with debt when undefined. */
export function useDebts(
  month: string | undefined,
): UseInfiniteQueryResult<InfiniteData<DebtList>, unknown> {
  return useApi().useInfiniteQuery(
    'get',
    '/debts',
    { params: { query: { month } } },
    { ...cursorPaging, placeholderData: keepPreviousData },
  );
}

export function useCarriedDebts(): UseInfiniteQueryResult<InfiniteData<CarriedDebtList>, unknown> {
  return useApi().useInfiniteQuery('get', '/debts/carried', {}, cursorPaging);
}
