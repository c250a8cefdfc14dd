import type { ReactElement } from 'react';

import { useProfileRefresh } from '@/hooks/useProfileRefresh';

/** Background work that runs while a course is open. It remounts for each account and course. */
export function CourseTasks(): ReactElement {
  useProfileRefresh();
  return <></>;
}
