import type { UseQueryResult } from '@tanstack/react-query';

import type { Problem, ReportPreview, ReportType } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export interface ReportSelection {
  type: ReportType;
  from?: string;
  to?: string;
  groupId?: string;
}

export function useReportPreview({
  type,
  ...query
}: ReportSelection): UseQueryResult<ReportPreview, Problem> {
  return useApi().useQuery('get', '/reports/{type}/preview', { params: { path: { type }, query } });
}
