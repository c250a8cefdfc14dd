import type { ReactElement } from 'react';

import type { LessonWithTopics } from '@/api/schema';
import { StorageErrorBanner } from '@/components/lessonSync/StorageErrorBanner';
import { SyncFailure } from '@/components/lessonSync/SyncFailure';
import { hasBlockingError, QueryView, Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useIsAdmin } from '@/hooks/useCourse';
import { useLessonChanges } from '@/hooks/useLessonChanges';
import { useLesson } from '@/hooks/useLessons';
import { canEditLesson, hasLessonStarted } from '@/utils/lessons';

import { AttendanceTotals } from './AttendanceTotals';
import { ExpectedStudents } from './ExpectedStudents';
import { LessonBadges } from './LessonBadges';
import { LessonDetailsCard } from './LessonDetailsCard';
import { LessonNotice } from './LessonNotice';
import { LessonPrimaryAction, selectPrimaryAction } from './LessonPrimaryAction';
import { Roster } from './Roster';
import { TopicAndNotesCard } from './TopicAndNotesCard';

export function LessonScreen({ lessonId }: { lessonId: string }): ReactElement {
  const query = useLesson(lessonId);
  const now = useNow();
  const isAdmin = useIsAdmin();
  const data = hasBlockingError(query) ? undefined : query.data;
  const primaryAction = data && selectPrimaryAction(data.lesson, now, isAdmin);

  return (
    <Screen
      title={data?.lesson.summary.group.name ?? 'Lesson'}
      onRefresh={query.refetch}
      offlineMessage={null}
      toolbar={data && <LessonBadges lesson={data.lesson} now={now} />}
      footer={primaryAction && <LessonPrimaryAction {...data} action={primaryAction} now={now} />}
    >
      <StorageErrorBanner />
      <SyncFailure lessonId={lessonId} />
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={130} />
            <SkeletonList rowCount={6} />
          </>
        }
      >
        {(loaded) => <LessonContent {...loaded} now={now} />}
      </QueryView>
    </Screen>
  );
}

function LessonContent({ lesson, topics, now }: LessonWithTopics & { now: Date }): ReactElement {
  const changes = useLessonChanges(lesson.summary);
  const isEditable = canEditLesson(lesson, now, useIsAdmin());

  if (!hasLessonStarted(lesson.summary)) {
    return (
      <>
        <LessonNotice lesson={lesson} now={now} />
        <LessonDetailsCard lesson={lesson} />
        <ExpectedStudents roster={lesson.roster} />
      </>
    );
  }
  return (
    <>
      <AttendanceTotals roster={lesson.roster} />
      <LessonNotice lesson={lesson} now={now} />
      <TopicAndNotesCard
        lesson={lesson}
        topics={topics}
        isEditable={isEditable}
        changes={changes}
      />
      <Roster roster={lesson.roster} isEditable={isEditable} changes={changes} />
      <LessonDetailsCard lesson={lesson} />
    </>
  );
}
