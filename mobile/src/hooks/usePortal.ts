/** The portal's queries. Each is kept on disk, and none shows another key's data while it loads. */
import type { UseQueryResult } from '@tanstack/react-query';

import type {
  PortalHome,
  PortalLessonDetail,
  PortalReceipt,
  PortalSchedule,
  PortalStatement,
} from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

const persisted = { meta: { persist: true } };

export function usePortalHome(studentId: string): UseQueryResult<PortalHome, unknown> {
  const params = { path: { id: studentId } };
  return useApi().useQuery('get', '/portal/students/{id}/home', { params }, persisted);
}

export function usePortalSchedule(
  studentId: string,
  weekStart: string,
): UseQueryResult<PortalSchedule, unknown> {
  const params = { path: { id: studentId }, query: { weekStart } };
  return useApi().useQuery('get', '/portal/students/{id}/schedule', { params }, persisted);
}

export function usePortalStatement(studentId: string): UseQueryResult<PortalStatement, unknown> {
  const params = { path: { id: studentId } };
  return useApi().useQuery('get', '/portal/students/{id}/statement', { params }, persisted);
}

export function usePortalLesson(lessonId: string): UseQueryResult<PortalLessonDetail, unknown> {
  const params = { path: { id: lessonId } };
  return useApi().useQuery('get', '/portal/lessons/{id}', { params }, persisted);
}

export function usePortalReceipt(paymentId: string): UseQueryResult<PortalReceipt, unknown> {
  const params = { path: { id: paymentId } };
  return useApi().useQuery('get', '/portal/receipts/{id}', { params }, persisted);
}
