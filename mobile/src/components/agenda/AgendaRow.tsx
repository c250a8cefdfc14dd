import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LessonDetail, LessonTopic } from '@/api/schema';
import { LessonRowLayout } from '@/components/lessons/LessonRowLayout';
import { LessonStateBadge } from '@/components/lessons/LessonStateBadge';
import { describeAttendance, describeOneOffChanges } from '@/components/lessons/lessonText';
import { SyncBadge } from '@/components/lessonSync/SyncBadge';
import { useToday } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useCourse';
import { useSyncStatus } from '@/hooks/useLessonQueue';
import { formatRelativeDate } from '@/utils/dates';
import { getStartWindowPhase } from '@/utils/lessons';
import { formatCount, joinDetails } from '@/utils/text';

import { describeOpening } from './agendaText';
import { StartLessonButton } from './StartLessonButton';

interface AgendaRowProps {
  lesson: LessonDetail;
  topics: LessonTopic[];
  now: Date;
}

export function AgendaRow({ lesson, topics, now }: AgendaRowProps): ReactElement {
  const { summary } = lesson;
  const today = useToday();
  const { membershipId } = useMembership();
  const syncStatus = useSyncStatus(summary.id);
  const isToday = summary.date === today;
  const hasStartButton =
    summary.state === 'scheduled' && (isToday || getStartWindowPhase(lesson, now) === 'open');

  const subtitle = joinDetails(
    summary.state === 'inProgress' && !isToday && formatRelativeDate(summary.date, today),
    (isToday ? describeOpening(lesson, now) : undefined) ??
      describeAttendance(summary) ??
      lesson.closedRangeTitle ??
      formatCount(lesson.roster.length, 'student'),
    summary.teacher.id !== membershipId && summary.teacher.name,
    describeOneOffChanges(summary),
  );

  if (hasStartButton) {
    // The button is the row's sibling: a screen reader cannot reach a control inside another.
    return (
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <LessonRowLayout lesson={summary} subtitle={subtitle} />
        </View>
        <StartLessonButton lesson={lesson} topics={topics} now={now} size="small" />
      </View>
    );
  }
  const badge =
    syncStatus === 'synced' ? (
      <LessonStateBadge lesson={summary} />
    ) : (
      <SyncBadge status={syncStatus} />
    );
  return <LessonRowLayout lesson={summary} subtitle={subtitle} trailing={badge} />;
}
