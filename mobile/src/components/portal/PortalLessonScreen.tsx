import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PortalLessonDetail } from '@/api/schema';
import { attendanceAppearances } from '@/components/progress/attendanceAppearance';
import {
  Avatar,
  Badge,
  Banner,
  Card,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { usePortalLesson } from '@/hooks/usePortal';
import { formatLongDate, formatTimeRange, getRelativeDayName } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { describeStart } from './portalText';

export function PortalLessonScreen({ lessonId }: { lessonId: string }): ReactElement {
  const query = usePortalLesson(lessonId);
  return (
    <Screen title="Lesson" onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {(detail) => <LessonCards {...detail} />}
      </QueryView>
    </Screen>
  );
}

function LessonCards({ lesson, marks }: PortalLessonDetail): ReactElement {
  const today = useToday();
  const isCancelled = lesson.state === 'cancelled';
  const isDone = lesson.state === 'done';
  return (
    <>
      <Card variant={isCancelled ? 'outlined' : 'hero'}>
        <View className="gap-0.5">
          <Text variant="caption">
            {joinDetails(getRelativeDayName(lesson.date, today), formatLongDate(lesson.date))}
          </Text>
          <Text variant="title" isStruck={isCancelled}>
            {lesson.groupName}
          </Text>
          <Text color="muted">
            {joinDetails(
              formatTimeRange(lesson.startTime, lesson.durationMinutes),
              lesson.isExtra && 'Extra lesson',
            )}
          </Text>
        </View>
      </Card>
      {isCancelled && <Banner tone="danger" message="This lesson is cancelled." />}
      {!isCancelled && lesson.movedFrom && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={`Moved from ${describeStart(lesson.movedFrom, today)}`}
        />
      )}
      <ListCard>
        <ListRow
          leading={<Avatar name={lesson.teacherName} />}
          title={lesson.teacherName}
          subtitle={lesson.hasSubstitute ? 'Substitute teacher' : 'Teacher'}
        />
        {lesson.topicTitle !== undefined && (
          <ListRow
            leading={<IconTile icon="book-outline" />}
            title={lesson.topicTitle}
            subtitle="Topic"
          />
        )}
      </ListCard>
      {!isCancelled && (
        <>
          <SectionHeader title="Attendance and grade" />
          <ListCard>
            {marks.map(({ student, status, score }) => (
              <ListRow
                key={student.id}
                leading={<Avatar name={student.name} />}
                title={student.name}
                subtitle={describeScore(score, isDone)}
                trailing={status && <Badge {...attendanceAppearances[status]} />}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

function describeScore(score: number | undefined, isLessonDone: boolean): string {
  if (!isLessonDone) return 'Shown after the lesson';
  return score === undefined ? 'No grade' : `Grade ${score} of 100`;
}
