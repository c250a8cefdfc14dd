import type { UseQueryResult } from '@tanstack/react-query';

import type { DebtReminder } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

interface DebtReminderState {
  query: UseQueryResult<DebtReminder, unknown>;
  /** Records that the student was reminded today. */
  recordReminder: () => Promise<unknown>;
}

export function useDebtReminder(studentId: string): DebtReminderState {
  const api = useApi();
  const request = { params: { path: { id: studentId } } };
  const query = api.useQuery('get', '/students/{id}/debt-reminder', request, { gcTime: 0 });
  const mutation = api.useMutation('post', '/students/{id}/debt-reminder');
  return { query, recordReminder: () => mutation.mutateAsync(request) };
}
