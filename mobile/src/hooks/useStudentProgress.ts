import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { StudentProgress } from '@/api/schema';
import { useApi, useSession } from '@/contexts/SessionContext';

export interface ProgressFilter {
  studentId: string;
  groupId?: string;
  /** The month of the attendance marks. Defaults to the current one. */
  month?: string;
}

/** Loads a student's progress as staff or, for an access code, through the portal. */
export function useStudentProgress({
  studentId,
  groupId,
  month,
}: ProgressFilter): UseQueryResult<StudentProgress, unknown> {
  const isPortal = useSession().stage === 'portal';
  return useApi().useQuery(
    'get',
    isPortal ? '/portal/students/{id}/progress' : '/students/{id}/progress',
    { params: { path: { id: studentId }, query: { groupId, month } } },
    { meta: { persist: isPortal } },
  );
}

/** Returns a pull-to-refresh handler for a screen whose sections load their own progress. */
export function useProgressRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
