import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { flattenPages } from '@/api/paging';
import { LessonRow } from '@/components/lessons/LessonRow';
import { SyncBanner } from '@/components/lessonSync/SyncBanner';
import {
  Banner,
  EmptyState,
  IconButton,
  ListScreen,
  PeriodNavigator,
  SegmentedControl,
  useDisclosure,
  WeekStrip,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import {
  type ScheduleFilter,
  useClosedRanges,
  useLessonDays,
  useSchedule,
} from '@/hooks/useSchedule';
import { getWeekStart, shiftDate } from '@/utils/calendar';
import { formatDateRange, formatLongDate } from '@/utils/dates';

import { ScheduleActionSheet } from './ScheduleActionSheet';
import { ScheduleFilterChips } from './ScheduleFilterChips';

type Span = 'day' | 'week';

const spanOptions = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function ScheduleScreen({ initialFilter }: { initialFilter: ScheduleFilter }): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(today);
  const [filter, setFilter] = useState(initialFilter);
  const isFiltered = filter.groupId !== undefined || filter.teacherId !== undefined;
  // One group or teacher has few lessons a day.
  const [span, setSpan] = useState<Span>(isFiltered ? 'week' : 'day');
  const actionSheet = useDisclosure();

  const week = { from: getWeekStart(date), to: shiftDate(getWeekStart(date), 6) };
  const range = span === 'day' ? { from: date, to: date } : week;
  const query = useSchedule({ ...range, ...filter });
  const lessonDays = useLessonDays({ ...week, ...filter }).data?.items;
  const closedRanges = useClosedRanges().data?.items.filter(
    ({ firstDate, lastDate }) => firstDate <= range.to && range.from <= lastDate,
  );

  return (
    <ListScreen
      title="Schedule"
      actions={
        <IconButton
          icon="add"
          label="Add to schedule"
          variant="primary"
          onPress={actionSheet.open}
        />
      }
      toolbar={<SegmentedControl options={spanOptions} value={span} onChange={setSpan} />}
      header={
        <>
          <PeriodNavigator
            unit="week"
            label={formatDateRange(week.from, week.to)}
            onPrevious={() => setDate(shiftDate(date, -7))}
            onNext={() => setDate(shiftDate(date, 7))}
          />
          {span === 'day' && (
            <WeekStrip
              selectedDate={date}
              today={today}
              markedDates={lessonDays?.map((day) => day.date)}
              onSelect={setDate}
            />
          )}
          <ScheduleFilterChips
            filter={filter}
            onChange={setFilter}
            onShowToday={
              range.from <= today && today <= range.to ? undefined : () => setDate(today)
            }
          />
          <SyncBanner />
          {closedRanges?.map(({ id, title, firstDate, lastDate }) => (
            <Banner
              key={id}
              icon="sunny"
              title={`Closed for ${title}`}
              message={formatDateRange(firstDate, lastDate)}
              onPress={() => router.push('/admin/closed-dates')}
            />
          ))}
        </>
      }
      query={query}
      items={flattenPages(query.data)}
      keyExtractor={(lesson) => lesson.id}
      getSectionTitle={(lesson) => formatLongDate(lesson.date)}
      renderItem={(lesson) => <LessonRow lesson={lesson} />}
      empty={
        isFiltered ? (
          <EmptyState
            icon="filter"
            title="No matching lessons"
            message={`This ${span} has no lessons for the chosen teacher or group.`}
            secondaryAction={{ label: 'Clear filters', onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyState
            icon="calendar"
            title={span === 'day' ? 'No lessons on this day' : 'No lessons this week'}
            message="Lessons follow each group's weekly times, up to 8 weeks ahead."
            secondaryAction={{ label: 'Add a lesson', onPress: actionSheet.open }}
          />
        )
      }
    >
      <ScheduleActionSheet
        isOpen={actionSheet.isOpen}
        onClose={actionSheet.close}
        date={date}
        groupId={filter.groupId}
      />
    </ListScreen>
  );
}
