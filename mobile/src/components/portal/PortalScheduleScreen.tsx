import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip, EmptyState, ListScreen, PeriodNavigator, SkeletonList } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { usePortalSchedule } from '@/hooks/usePortal';
import { getWeekDates, getWeekStart, shiftDate } from '@/utils/calendar';
import { formatDateRange, formatLongDate, getRelativeDayName } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { PortalLessonRow } from './PortalLessonRow';
import type { PortalTabProps } from './PortalTab';
import { describeStart } from './portalText';
import { createScheduleEntries } from './scheduleEntries';

/** Shows the week of the `date` route parameter, or the current week without one. */
export function PortalScheduleScreen({ student, childSwitcher }: PortalTabProps): ReactElement {
  const today = useToday();
  const params = useLocalSearchParams<{ date?: string }>();
  const weekStart = getWeekStart(params.date ?? today);
  const query = usePortalSchedule(student.id, weekStart);
  const showNextWeek = (): void => router.setParams({ date: shiftDate(weekStart, 7) });

  return (
    <ListScreen
      variant="tab"
      title="Schedule"
      actions={
        weekStart !== getWeekStart(today) && (
          <Chip label="This week" onPress={() => router.setParams({ date: undefined })} />
        )
      }
      toolbar={
        <>
          {childSwitcher}
          <PeriodNavigator
            unit="week"
            label={formatDateRange(weekStart, shiftDate(weekStart, 6))}
            onPrevious={() => router.setParams({ date: shiftDate(weekStart, -7) })}
            onNext={showNextWeek}
          />
        </>
      }
      query={query}
      skeleton={<SkeletonList rowCount={3} />}
      items={query.data && createScheduleEntries(query.data.items, getWeekDates(weekStart))}
      keyExtractor={({ lesson, isFormerTime }) => `${lesson.id}/${isFormerTime}`}
      getSectionTitle={({ date }) =>
        joinDetails(getRelativeDayName(date, today), formatLongDate(date))
      }
      renderItem={({ lesson, marks, isFormerTime }) => (
        <PortalLessonRow
          lesson={lesson}
          mark={isFormerTime ? undefined : marks[0]}
          isFormerTime={isFormerTime}
          subtitle={isFormerTime ? `Moved to ${describeStart(lesson, today)}` : undefined}
        />
      )}
      empty={
        <EmptyState
          icon="calendar"
          title="No lessons this week"
          message="Lessons appear here up to eight weeks ahead."
          secondaryAction={{ label: 'See the next week', onPress: showNextWeek }}
        />
      }
    />
  );
}
