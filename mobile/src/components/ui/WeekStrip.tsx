import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDayOfMonth, getWeekDates } from '@/utils/calendar';
import { formatLongDate, formatShortWeekday } from '@/utils/dates';
import { joinClassNames, joinDetails } from '@/utils/text';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekStripProps {
  selectedDate: string;
  onSelect: (date: string) => void;
  today: string;
  /** The dates that have lessons. Each gets a dot. */
  markedDates?: readonly string[];
}

export function WeekStrip({
  selectedDate,
  onSelect,
  today,
  markedDates = [],
}: WeekStripProps): ReactElement {
  return (
    <View className="flex-row">
      {getWeekDates(selectedDate).map((date, index) => {
        const isSelected = date === selectedDate;
        const isMarked = markedDates.includes(date);
        const unselectedClassName = date === today ? 'bg-surface' : 'bg-transparent';
        return (
          <Touchable
            key={date}
            haptic
            onPress={() => onSelect(date)}
            aria-selected={isSelected}
            accessibilityLabel={joinDetails(formatLongDate(date), isMarked && 'has lessons')}
            className={joinClassNames(
              'flex-1 items-center rounded-control py-2',
              isSelected ? 'bg-accent' : unselectedClassName,
            )}
          >
            <Text variant="micro" color={isSelected ? 'onAccent' : 'muted'} numberOfLines={1}>
              {formatShortWeekday(index + 1)}
            </Text>
            <Text variant="strong" color={isSelected ? 'onAccent' : 'text'}>
              {getDayOfMonth(date)}
            </Text>
            <View
              className={joinClassNames(
                'mt-0.5 h-[5px] w-[5px] rounded-full',
                isSelected ? 'bg-on-accent' : 'bg-accent-text',
                !isMarked && 'opacity-0',
              )}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
