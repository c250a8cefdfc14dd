import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DashboardLessons } from '@/api/schema';
import { LessonRow } from '@/components/lessons/LessonRow';
import { IconTile, ListCard, ListRow, SectionHeader } from '@/components/ui';

interface LessonSectionProps {
  lessons: DashboardLessons;
}

function getSeeAllLabel({ items, totalCount }: DashboardLessons): string {
  return totalCount > items.length ? `See all ${totalCount}` : 'See all';
}

function openSchedule(): void {
  router.push('/admin/schedule');
}

export function TodayLessons({ lessons }: LessonSectionProps): ReactElement {
  const hasLessons = lessons.totalCount > 0;
  const seeAllAction = { label: getSeeAllLabel(lessons), onPress: openSchedule };
  return (
    <>
      <SectionHeader title="Today's lessons" action={hasLessons ? seeAllAction : undefined} />
      <ListCard>
        {lessons.items.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
        {!hasLessons && (
          <ListRow
            leading={<IconTile icon="cafe-outline" tone="accent" />}
            title="No lessons today"
            subtitle="See the rest of the week"
            hasChevron
            onPress={openSchedule}
          />
        )}
      </ListCard>
    </>
  );
}

export function OverdueLessons({ lessons }: LessonSectionProps): ReactElement | null {
  if (lessons.totalCount === 0) return null;
  return (
    <>
      <SectionHeader
        title="Never started or finished"
        action={{
          label: getSeeAllLabel(lessons),
          onPress: () => router.push('/admin/schedule/overdue'),
        }}
      />
      <ListCard>
        {lessons.items.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} showsDate />
        ))}
      </ListCard>
    </>
  );
}
