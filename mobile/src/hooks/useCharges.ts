import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { EnrollmentQuote, EnrollmentQuoteInput, LedgerCharge, Problem } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export function useCharge(id: string): UseQueryResult<LedgerCharge, Problem> {
  return useApi().useQuery('get', '/charges/{id}', { params: { path: { id } } });
}

/** Prices the first month of an enrollment or, with an end date, its last. */
export function useEnrollmentQuote(
  body: EnrollmentQuoteInput,
): UseQueryResult<EnrollmentQuote, Problem> {
  return useApi().useQuery(
    'post',
    '/enrollments/quote',
    { body },
    { placeholderData: keepPreviousData },
  );
}
