import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { LessonAgenda, LessonWithTopics } from '@/api/schema';

import { applyQueueItems } from './applyQueueItems';
import type { QueueItem } from './queueItem';

/**
 * Moves confirmed items into the cached lessons. Otherwise a mark would vanish between leaving the
 * queue and the next fetch, which may not come before the connection is lost again.
 */
export async function cacheConfirmedItems(
  queryClient: QueryClient,
  items: QueueItem[],
): Promise<void> {
  await updateQueries<LessonWithTopics>(queryClient, ['get', '/lessons/{id}'], (data) => ({
    ...data,
    lesson: applyQueueItems(data.lesson, items),
  }));
  await updateQueries<LessonAgenda>(queryClient, ['get', '/teaching/agenda'], (data) => ({
    ...data,
    lessons: data.lessons.map((lesson) => applyQueueItems(lesson, items)),
  }));
  void queryClient.invalidateQueries();
}

async function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  // A fetch in flight may have been answered before the server had the items.
  await queryClient.cancelQueries({ queryKey });
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), {
      updatedAt: query.state.dataUpdatedAt,
    });
  }
}
