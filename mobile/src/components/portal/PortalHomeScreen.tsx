import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PortalHome, ProgressAttendance } from '@/api/schema';
import { InboxButton } from '@/components/notifications/InboxButton';
import { AttendanceRing } from '@/components/progress/AttendanceRing';
import { ExamResultList } from '@/components/progress/ExamResultList';
import { GradeTrendCard } from '@/components/progress/GradeTrendCard';
import {
  Banner,
  Card,
  ListCard,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonCard,
  StatTile,
  Text,
} from '@/components/ui';
import { useNow, useToday } from '@/hooks/useClock';
import { useCourse } from '@/hooks/useCourse';
import { usePortalHome } from '@/hooks/usePortal';
import { formatRelativeDate } from '@/utils/dates';
import { hasLessonEnded } from '@/utils/lessons';

import { NextLessonCard } from './NextLessonCard';
import { PortalLessonRow } from './PortalLessonRow';
import type { PortalTabProps } from './PortalTab';
import { describeStart, summarizeBalance } from './portalText';

const openProgress = (): void => router.navigate('/portal/progress');

export function PortalHomeScreen({ student, childSwitcher }: PortalTabProps): ReactElement {
  const query = usePortalHome(student.id);
  return (
    <Screen
      variant="tab"
      eyebrow={useCourse().name}
      title={student.name}
      actions={<InboxButton />}
      toolbar={childSwitcher}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={[108, 96, 190].map((height) => (
          <SkeletonCard key={height} height={height} />
        ))}
      >
        {(home) => <HomeCards home={home} />}
      </QueryView>
    </Screen>
  );
}

function HomeCards({ home }: { home: PortalHome }): ReactElement {
  const { currency } = useCourse();
  const today = useToday();
  const now = useNow();
  // The copy that opens offline may be days old.
  const lessons = home.upcomingLessons.filter((lesson) => !hasLessonEnded(lesson, now));
  const nextLesson = lessons.find((lesson) => lesson.state !== 'cancelled');
  const otherLessons = lessons.filter((lesson) => lesson !== nextLesson);
  const [firstLesson] = lessons;
  const openSchedule = (): void =>
    router.navigate({ pathname: '/portal/schedule', params: { date: firstLesson?.date } });

  return (
    <>
      {firstLesson?.state === 'cancelled' && (
        <Banner
          tone="warning"
          title={`${firstLesson.groupName} is cancelled`}
          message={describeStart(firstLesson, today)}
          onPress={openSchedule}
        />
      )}
      <NextLessonCard lesson={nextLesson} />
      <View className="flex-row gap-3">
        <AttendanceTile attendance={home.attendance} />
        <StatTile
          {...summarizeBalance(home, currency, today)}
          onPress={() => router.navigate('/portal/balance')}
        />
      </View>
      <GradeTrendCard title="Recent grades" grades={home.grades} onPress={openProgress} />
      {home.examResults.length > 0 && <ExamResultList results={home.examResults} />}
      {otherLessons.length > 0 && (
        <>
          <SectionHeader title="Coming up" action={{ label: 'See all', onPress: openSchedule }} />
          <ListCard>
            {otherLessons.map((lesson) => (
              <PortalLessonRow
                key={lesson.id}
                lesson={lesson}
                subtitle={formatRelativeDate(lesson.date, today)}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

function AttendanceTile({ attendance }: { attendance: ProgressAttendance }): ReactElement {
  const { attendedCount, markedCount } = attendance;
  return (
    <Card onPress={openProgress} className="flex-1 justify-center">
      <View className="-mx-1 flex-row flex-wrap items-center justify-center gap-2">
        <AttendanceRing attendance={attendance} size={60} hasCaption={false} />
        <View>
          <Text variant="captionStrong">Attended</Text>
          <Text variant="caption">
            {markedCount > 0 ? `${attendedCount} of ${markedCount}` : 'None yet'}
          </Text>
        </View>
      </View>
    </Card>
  );
}
