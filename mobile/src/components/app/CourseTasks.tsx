import type { ReactElement } from 'react';

import { LessonSyncTask } from '@/components/lessonSync/LessonSyncTask';
import { useSession } from '@/contexts/SessionContext';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useProfileRefresh } from '@/hooks/useProfileRefresh';
import { useReminderDelivery } from '@/hooks/useReminderDelivery';

/** Background work that runs while a course is open. It remounts for each account and course. */
export function CourseTasks(): ReactElement {
  useProfileRefresh();
  useLiveUpdates();
  useReminderDelivery();
  const isStaff = useSession().membership !== undefined;
  return <>{isStaff && <LessonSyncTask />}</>;
}
