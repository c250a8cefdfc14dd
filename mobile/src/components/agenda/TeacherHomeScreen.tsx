import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SyncBanner } from '@/components/lessonSync/SyncBanner';
import { InboxButton } from '@/components/notifications/InboxButton';
import { Button, QueryView, Screen, SkeletonCard, SkeletonList, WeekStrip } from '@/components/ui';
import { useLocalTime, useToday } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useCourse';
import { useSyncStatus } from '@/hooks/useLessonQueue';
import { useAgenda } from '@/hooks/useLessons';
import { getGreeting } from '@/utils/agenda';
import { getWeekStart, shiftDate } from '@/utils/calendar';
import { formatLongDate } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import { AgendaDay } from './AgendaDay';

export function TeacherHomeScreen(): ReactElement {
  const today = useToday();
  const greeting = getGreeting(useLocalTime());
  const { displayName } = useMembership();
  // Undefined follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;
  const query = useAgenda(date);
  const isSynced = useSyncStatus() === 'synced';

  const selectDate = (newDate: string): void =>
    setChosenDate(newDate === today ? undefined : newDate);
  const shiftWeek = (dayCount: number): void => {
    const weekStart = shiftDate(getWeekStart(date), dayCount);
    selectDate(weekStart === getWeekStart(today) ? today : weekStart);
  };
  const markedDates = query.data?.lessons
    .filter(({ summary }) => summary.state !== 'cancelled')
    .map(({ summary }) => summary.date);

  return (
    <Screen
      variant="tab"
      eyebrow={formatLongDate(today)}
      title={`${greeting}, ${getFirstName(displayName)}`}
      actions={<InboxButton />}
      offlineMessage={isSynced ? 'You are offline. Lessons still work.' : null}
      onRefresh={query.refetch}
      toolbar={
        <WeekStrip
          selectedDate={date}
          today={today}
          markedDates={markedDates}
          onSelect={selectDate}
        />
      }
    >
      <SyncBanner />
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={176} />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {(agenda) => <AgendaDay agenda={agenda} date={date} onSelectDate={selectDate} />}
      </QueryView>
      <View className="flex-row justify-between">
        <Button label="Previous week" variant="ghost" size="small" onPress={() => shiftWeek(-7)} />
        <Button label="Next week" variant="ghost" size="small" onPress={() => shiftWeek(7)} />
      </View>
    </Screen>
  );
}
