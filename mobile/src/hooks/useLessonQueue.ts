import { useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { cacheConfirmedItems } from '@/services/lessonQueue/confirmedItems';
import { LessonQueue, type QueueState } from '@/services/lessonQueue/LessonQueue';
import { isFailed } from '@/services/lessonQueue/queueItem';
import { createQueueStorage } from '@/services/lessonQueue/queueStorage';
import { sendBatch } from '@/services/lessonQueue/sendBatch';
import type { DataScope } from '@/services/session/dataScope';

import { useAccount, useCourse } from './useCourse';
import { useIsOnline } from './useIsOnline';

export type SyncStatus = 'synced' | 'saving' | 'pending' | 'failed';

/** A queue lives as long as the client and cache of its account and course. */
const queuesByScope = new WeakMap<DataScope, LessonQueue>();

function getQueue(scope: DataScope, accountId: string, courseId: string): LessonQueue {
  const queue =
    queuesByScope.get(scope) ??
    new LessonQueue({
      storage: createQueueStorage(accountId, courseId),
      sendBatch: (batch) => sendBatch(scope.client, batch),
      onConfirm: (items) => cacheConfirmedItems(scope.queryClient, items),
    });
  queuesByScope.set(scope, queue);
  return queue;
}

export function useLessonQueue(): LessonQueue {
  return getQueue(useSession().scope, useAccount().id, useCourse().id);
}

export function useLessonQueueState(): QueueState {
  const queue = useLessonQueue();
  return useSyncExternalStore(queue.subscribe, queue.getState);
}

/** Returns the status of one lesson, or of the whole queue when `lessonId` is absent. */
export function useSyncStatus(lessonId?: string): SyncStatus {
  const { items, isDelayed } = useLessonQueueState();
  const isOnline = useIsOnline();
  const lessonItems = items.filter((item) => lessonId === undefined || item.lesson.id === lessonId);
  if (lessonItems.length === 0) return 'synced';
  if (lessonItems.some(isFailed)) return 'failed';
  return isDelayed || !isOnline ? 'pending' : 'saving';
}
