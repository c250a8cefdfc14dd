import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type {
  ExamDetail,
  ExamInput,
  ExamList,
  ExamScoreInput,
  ExamUpdate,
  Problem,
} from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export function useExamList(groupId: string): UseQueryResult<ExamList, Problem> {
  return useApi().useQuery('get', '/groups/{id}/exams', { params: { path: { id: groupId } } });
}

export function useExam(examId: string): UseQueryResult<ExamDetail, Problem> {
  return useApi().useQuery('get', '/exams/{id}', { params: { path: { id: examId } } });
}

/** Returns mutation options that show a saved exam at once, before its query is fetched again. */
function useExamCaching(): { onSuccess: (detail: ExamDetail) => void } {
  const api = useApi();
  const queryClient = useQueryClient();
  return {
    onSuccess: (detail) => {
      const params = { path: { id: detail.exam.id } };
      queryClient.setQueryData(api.queryOptions('get', '/exams/{id}', { params }).queryKey, detail);
    },
  };
}

export function useCreateExam(groupId: string): (input: ExamInput) => Promise<ExamDetail> {
  const { mutateAsync } = useApi().useMutation('post', '/groups/{id}/exams', useExamCaching());
  return (body) => mutateAsync({ params: { path: { id: groupId } }, body });
}

export function useUpdateExam(examId: string): (update: ExamUpdate) => Promise<ExamDetail> {
  const { mutateAsync } = useApi().useMutation('put', '/exams/{id}', useExamCaching());
  return (body) => mutateAsync({ params: { path: { id: examId } }, body });
}

export function useSaveExamScores(
  examId: string,
): (scores: ExamScoreInput[]) => Promise<ExamDetail> {
  const { mutateAsync } = useApi().useMutation('put', '/exams/{id}/scores', useExamCaching());
  return (scores) => mutateAsync({ params: { path: { id: examId } }, body: { scores } });
}

export function useDeleteExam(examId: string): () => Promise<unknown> {
  const { mutateAsync } = useApi().useMutation('delete', '/exams/{id}');
  return () => mutateAsync({ params: { path: { id: examId } } });
}
