import type { ReactElement } from 'react';

import type { PortalLesson, PortalMark } from '@/api/schema';
import { attendanceAppearances } from '@/components/progress/attendanceAppearance';
import { Badge } from '@/components/ui';

interface PortalLessonBadgeProps {
  lesson: PortalLesson;
  mark?: PortalMark;
}

/** The one fact about a lesson that matters most to a family. An ordinary lesson has none. */
export function PortalLessonBadge({ lesson, mark }: PortalLessonBadgeProps): ReactElement | null {
  if (mark?.status) return <Badge {...attendanceAppearances[mark.status]} />;
  if (lesson.state === 'cancelled') return <Badge label="Cancelled" tone="danger" />;
  if (lesson.state === 'inProgress') return <Badge label="Started" tone="success" />;
  if (lesson.state === 'done') return <Badge label="Finished" />;
  if (lesson.movedFrom) return <Badge label="Moved" tone="warning" />;
  return lesson.isExtra ? <Badge label="Extra" tone="info" /> : null;
}
