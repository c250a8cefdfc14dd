import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';
import { getForegroundColor } from '@/theme/tones';
import { getDayOfMonth, getMonthOf, getMonthWeeks } from '@/utils/calendar';
import { formatLongDate, formatShortWeekday } from '@/utils/dates';
import { joinClassNames } from '@/utils/text';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface HeatmapDay {
  date: string;
  tone: Tone;
  /** What a screen reader says after the date. */
  label: string;
  /** Repeats the tone's meaning for those who cannot tell the colours apart. */
  icon?: IconName;
}

interface CalendarHeatmapProps {
  month: string;
  days: readonly HeatmapDay[];
  today?: string;
}

interface DayCellProps {
  date: string;
  day: HeatmapDay | undefined;
  isToday: boolean;
}

const weekdays = [1, 2, 3, 4, 5, 6, 7];

function DayCell({ date, day, isToday }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible={day !== undefined}
      aria-hidden={day === undefined}
      accessibilityLabel={day && `${formatLongDate(date)}: ${day.label}`}
      className={joinClassNames(
        'h-10 items-center justify-center rounded-xl border-2',
        isToday ? 'border-accent-text' : 'border-transparent',
      )}
      style={{ backgroundColor: day ? getForegroundColor(colors, day.tone) : colors.surface }}
    >
      <Text
        variant={day ? 'captionStrong' : 'caption'}
        color={day ? 'onTone' : 'muted'}
        maxFontSizeMultiplier={1.2}
      >
        {getDayOfMonth(date)}
      </Text>
      {day?.icon && <Icon name={day.icon} size={12} color="onTone" />}
    </View>
  );
}

export function CalendarHeatmap({ month, days, today }: CalendarHeatmapProps): ReactElement {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-1.5">
        {weekdays.map((weekday) => (
          <Text key={weekday} variant="micro" color="muted" align="center" className="flex-1">
            {formatShortWeekday(weekday).charAt(0)}
          </Text>
        ))}
      </View>
      {getMonthWeeks(month).map((week) => (
        <View key={week[0]} className="flex-row gap-1.5">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {getMonthOf(date) === month && (
                <DayCell date={date} day={daysByDate.get(date)} isToday={date === today} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
