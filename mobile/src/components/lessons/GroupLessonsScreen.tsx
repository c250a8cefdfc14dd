import type { ReactElement } from 'react';

import { flattenPages } from '@/api/paging';
import { EmptyState, ListScreen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useGroupLessons } from '@/hooks/useSchedule';
import { getMonthOf } from '@/utils/calendar';
import { formatMonth, formatRelativeDate } from '@/utils/dates';

import { LessonRowLayout } from './LessonRowLayout';
import { LessonStateBadge } from './LessonStateBadge';
import { describeAttendance } from './lessonText';

export function GroupLessonsScreen({ groupId }: { groupId: string }): ReactElement {
  const today = useToday();
  const query = useGroupLessons(groupId);
  const lessons = flattenPages(query.data);
  return (
    <ListScreen
      title="Past lessons"
      eyebrow={lessons?.[0]?.group.name}
      query={query}
      items={lessons}
      keyExtractor={(lesson) => lesson.id}
      getSectionTitle={(lesson) => formatMonth(getMonthOf(lesson.date))}
      renderItem={(lesson) => (
        <LessonRowLayout
          lesson={lesson}
          title={formatRelativeDate(lesson.date, today)}
          subtitle={[describeAttendance(lesson) ?? lesson.teacher.name, lesson.topicTitle]
            .filter(Boolean)
            .join('\n')}
          trailing={<LessonStateBadge lesson={lesson} />}
        />
      )}
      empty={
        <EmptyState
          icon="time"
          title="No lessons yet"
          message="Each lesson appears here on its day, with its attendance and topic."
        />
      }
    />
  );
}
