import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { shiftMonth } from '@/utils/calendar';
import { formatMonth, formatShortMonth } from '@/utils/dates';
import { joinClassNames } from '@/utils/text';

import { PeriodNavigator } from '../PeriodNavigator';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface MonthGridProps {
  selectedMonth: string;
  onSelect: (month: string) => void;
  minMonth?: string;
  maxMonth?: string;
}

/** The twelve months of a year, with a navigator between years. */
export function MonthGrid({
  selectedMonth,
  onSelect,
  minMonth = '2000-01',
  maxMonth = '2099-12',
}: MonthGridProps): ReactElement {
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  return (
    <>
      <PeriodNavigator
        label={String(year)}
        unit="year"
        onPrevious={minMonth < `${year}-01` ? () => setYear(year - 1) : undefined}
        onNext={maxMonth > `${year}-12` ? () => setYear(year + 1) : undefined}
      />
      <View className="flex-row flex-wrap gap-2">
        {months.map((month) => {
          const isSelected = month === selectedMonth;
          const isOutOfRange = month < minMonth || month > maxMonth;
          return (
            <Touchable
              key={month}
              haptic
              disabled={isOutOfRange}
              aria-selected={isSelected}
              accessibilityLabel={formatMonth(month)}
              onPress={() => onSelect(month)}
              className={joinClassNames(
                'min-h-12 grow basis-[30%] items-center justify-center rounded-tile',
                isSelected ? 'bg-accent' : 'bg-surface',
                isOutOfRange && 'opacity-35',
              )}
            >
              <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {formatShortMonth(month)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
