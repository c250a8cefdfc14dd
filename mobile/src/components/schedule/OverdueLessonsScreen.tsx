import type { ReactElement } from 'react';

import { flattenPages } from '@/api/paging';
import { LessonRow } from '@/components/lessons/LessonRow';
import { EmptyState, ListScreen, Text } from '@/components/ui';
import { useOverdueLessons } from '@/hooks/useSchedule';
import { formatLongDate } from '@/utils/dates';

export function OverdueLessonsScreen(): ReactElement {
  const query = useOverdueLessons();
  const lessons = flattenPages(query.data);
  return (
    <ListScreen
      title="Unfinished lessons"
      header={
        Boolean(lessons?.length) && (
          <Text color="muted">
            These don’t count in attendance or salaries yet. Open one to finish, record or cancel
            it.
          </Text>
        )
      }
      query={query}
      items={lessons}
      keyExtractor={(lesson) => lesson.id}
      getSectionTitle={(lesson) => formatLongDate(lesson.date)}
      renderItem={(lesson) => <LessonRow lesson={lesson} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="All caught up"
          message="Every past lesson was finished or cancelled."
        />
      }
    />
  );
}
