import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Problem, Syllabus, SyllabusTopic } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

interface SyllabusEditor {
  query: UseQueryResult<Syllabus, Problem>;
  /** The topics, already in their new order while that is being saved. */
  topics: SyllabusTopic[];
  addTopics: (titles: string[]) => Promise<unknown>;
  renameTopic: (topicId: string, title: string) => Promise<unknown>;
  deleteTopic: (topicId: string) => Promise<unknown>;
  reorderTopics: (topics: SyllabusTopic[]) => Promise<unknown>;
}

export function useSyllabus(groupId: string): SyllabusEditor {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: groupId } };
  const query = api.useQuery('get', '/groups/{id}/syllabus', { params });
  const { queryKey } = api.queryOptions('get', '/groups/{id}/syllabus', { params });

  const options = {
    // A shared scope sends quick successive changes in the order in which they were made.
    scope: { id: `syllabus/${groupId}` },
    onSuccess: (syllabus: Syllabus) => queryClient.setQueryData(queryKey, syllabus),
    onError: () => void query.refetch(),
  };
  const addition = api.useMutation('post', '/groups/{id}/syllabus/topics', options);
  const renaming = api.useMutation('put', '/syllabus-topics/{id}', options);
  const deletion = api.useMutation('delete', '/syllabus-topics/{id}', options);
  const reordering = api.useMutation('put', '/groups/{id}/syllabus/order', options);

  const savedTopics = query.data?.topics ?? [];
  const pendingIds = reordering.isPending ? reordering.variables.body.topicIds : undefined;
  return {
    query,
    topics: pendingIds
      ? [...savedTopics].sort((a, b) => pendingIds.indexOf(a.id) - pendingIds.indexOf(b.id))
      : savedTopics,
    addTopics: (titles) => addition.mutateAsync({ params, body: { titles } }),
    renameTopic: (id, title) => renaming.mutateAsync({ params: { path: { id } }, body: { title } }),
    deleteTopic: (id) => deletion.mutateAsync({ params: { path: { id } } }),
    reorderTopics: (topics) =>
      reordering.mutateAsync({ params, body: { topicIds: topics.map(({ id }) => id) } }),
  };
}
