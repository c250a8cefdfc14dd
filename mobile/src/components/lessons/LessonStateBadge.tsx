import type { ComponentProps, ReactElement } from 'react';

import type { LessonState, LessonSummary } from '@/api/schema';
import { Badge } from '@/components/ui';
import { useToday } from '@/hooks/useClock';

type BadgeProps = ComponentProps<typeof Badge>;

const stateBadges: Record<LessonState, BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  inProgress: { label: 'In progress', tone: 'success' },
  done: { label: 'Done', tone: 'success', icon: 'checkmark' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

const overdueBadges: Partial<Record<LessonState, BadgeProps>> = {
  scheduled: { label: 'Not started', tone: 'warning' },
  inProgress: { label: 'Not finished', tone: 'warning' },
};

export function LessonStateBadge({ lesson }: { lesson: LessonSummary }): ReactElement {
  const overdueBadge = lesson.date < useToday() ? overdueBadges[lesson.state] : undefined;
  return <Badge {...(overdueBadge ?? stateBadges[lesson.state])} />;
}
