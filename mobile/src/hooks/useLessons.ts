import type { UseQueryResult } from '@tanstack/react-query';

import type { LessonAgenda, LessonTopic, LessonWithTopics, Problem } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';
import { applyQueueItems } from '@/services/lessonQueue/applyQueueItems';
import { getWeekStart } from '@/utils/calendar';

import { useToday } from './useClock';
import { useLessonQueueState } from './useLessonQueue';

/** A query whose data includes the changes that are still in the offline queue. */
type QueuedQuery<Data> = Pick<UseQueryResult<Data, Problem>, 'data' | 'error'> & {
  refetch: () => unknown;
};

/** The offline copy. Its key holds no date, so it is found again on a later day. */
export function useCurrentAgenda(): UseQueryResult<LessonAgenda, Problem> {
  return useApi().useQuery('get', '/teaching/agenda', {}, { meta: { persist: true } });
}

/** Returns an agenda that covers `date`. */
export function useAgenda(date: string): QueuedQuery<LessonAgenda> {
  const { items } = useLessonQueueState();
  const weekOf = getWeekStart(date);
  const isCurrentWeek = weekOf === getWeekStart(useToday());
  const currentQuery = useCurrentAgenda();
  const weekQuery = useApi().useQuery(
    'get',
    '/teaching/agenda',
    { params: { query: { weekOf } } },
    { enabled: !isCurrentWeek },
  );

  const query = isCurrentWeek ? currentQuery : weekQuery;
  const agenda = [query.data, currentQuery.data].find(
    (candidate) => candidate && candidate.firstDate <= date && date <= candidate.lastDate,
  );
  const lessons = agenda?.lessons.map((lesson) => applyQueueItems(lesson, items)) ?? [];
  return { data: agenda && { ...agenda, lessons }, error: query.error, refetch: query.refetch };
}

/** Returns the lesson from its own query or from the offline agenda, whichever is newer. */
export function useLesson(id: string): QueuedQuery<LessonWithTopics> {
  const { items } = useLessonQueueState();
  const agendaQuery = useCurrentAgenda();
  const query = useApi().useQuery(
    'get',
    '/lessons/{id}',
    { params: { path: { id } } },
    { meta: { persist: true } },
  );

  const agendaCopy = agendaQuery.data && findLesson(agendaQuery.data, id);
  const isAgendaNewer = agendaQuery.dataUpdatedAt > query.dataUpdatedAt;
  const cached = (isAgendaNewer ? agendaCopy : undefined) ?? query.data;
  const data = cached && { ...cached, lesson: applyQueueItems(cached.lesson, items) };
  return { data, error: query.error, refetch: query.refetch };
}

/** Also counts as covered the topics of lessons whose finish is still queued. */
export function getGroupTopics(agenda: LessonAgenda, groupId: string): LessonTopic[] {
  const doneTopicIds = new Set(
    agenda.lessons.filter(({ summary }) => summary.state === 'done').map(({ topicId }) => topicId),
  );
  return (agenda.topicsByGroupId[groupId] ?? []).map((topic) => ({
    ...topic,
    isCovered: topic.isCovered || doneTopicIds.has(topic.id),
  }));
}

function findLesson(agenda: LessonAgenda, id: string): LessonWithTopics | undefined {
  const lesson = agenda.lessons.find(({ summary }) => summary.id === id);
  return lesson && { lesson, topics: getGroupTopics(agenda, lesson.summary.group.id) };
}
