import type { ReactElement } from 'react';

import type { LessonSummary } from '@/api/schema';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { LessonRowLayout } from './LessonRowLayout';
import { LessonStateBadge } from './LessonStateBadge';
import { describeOneOffChanges } from './lessonText';

interface LessonRowProps {
  lesson: LessonSummary;
  showsDate?: boolean;
}

export function LessonRow({ lesson, showsDate = false }: LessonRowProps): ReactElement {
  const today = useToday();
  return (
    <LessonRowLayout
      lesson={lesson}
      subtitle={joinDetails(
        showsDate && formatRelativeDate(lesson.date, today),
        lesson.teacher.name,
        describeOneOffChanges(lesson),
      )}
      trailing={<LessonStateBadge lesson={lesson} />}
    />
  );
}
