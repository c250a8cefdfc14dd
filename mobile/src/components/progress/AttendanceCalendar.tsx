import { useState, type ReactElement } from 'react';

import { Banner, CalendarHeatmap, Card, MonthNavigator, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { type ProgressFilter, useStudentProgress } from '@/hooks/useStudentProgress';
import { getMonthOf } from '@/utils/calendar';

import { createHeatmapDays } from './heatmapDays';

interface AttendanceCalendarProps extends Omit<ProgressFilter, 'month'> {
  /** The month that the unfiltered query holds, so that it needs no second request. */
  initialMonth: string;
}

export function AttendanceCalendar({
  initialMonth,
  ...filter
}: AttendanceCalendarProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(initialMonth);
  const query = useStudentProgress({
    ...filter,
    month: month === initialMonth ? undefined : month,
  });
  const marks = query.data?.marks;

  return (
    <Card>
      <MonthNavigator month={month} onChange={setMonth} maxMonth={getMonthOf(today)} />
      <CalendarHeatmap month={month} today={today} days={createHeatmapDays(marks ?? [])} />
      {marks?.length === 0 && (
        <Text variant="caption" align="center">
          No attendance was marked in this month.
        </Text>
      )}
      {!marks && query.isError && (
        <Banner
          tone="warning"
          message="This month didn't load."
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
    </Card>
  );
}
