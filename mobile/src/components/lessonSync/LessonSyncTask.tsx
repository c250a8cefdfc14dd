import { focusManager, onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useToast } from '@/components/ui';
import { useLessonQueue, useSyncStatus } from '@/hooks/useLessonQueue';
import { useCurrentAgenda } from '@/hooks/useLessons';

/** Runs while staff have a course open: sends the queue and keeps the offline agenda fresh. */
export function LessonSyncTask(): null {
  const queue = useLessonQueue();
  const toast = useToast();
  const hasFailure = useSyncStatus() === 'failed';
  useCurrentAgenda();

  useEffect(() => {
    const flushIf = (isReady: boolean): void => {
      if (isReady) void queue.flush();
    };
    const unsubscribers = [onlineManager.subscribe(flushIf), focusManager.subscribe(flushIf)];
    void queue.start();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queue.stop();
    };
  }, [queue]);

  useEffect(() => {
    if (!hasFailure) return;
    toast.showInfo('Some lesson changes were not saved', {
      label: 'Review',
      onPress: () => router.push('/staff/sync'),
    });
  }, [hasFailure, toast]);

  return null;
}
