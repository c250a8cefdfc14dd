import type { ReactElement } from 'react';

import { shiftMonth } from '@/utils/calendar';
import { formatMonth } from '@/utils/dates';
import { PeriodNavigator } from './PeriodNavigator';

interface MonthNavigatorProps {
  month: string;
  onChange: (month: string) => void;
  minMonth?: string;
  maxMonth?: string;
}

export function MonthNavigator({
  month,
  onChange,
  minMonth,
  maxMonth,
}: MonthNavigatorProps): ReactElement {
  const hasPrevious = minMonth === undefined || month > minMonth;
  const hasNext = maxMonth === undefined || month < maxMonth;
  return (
    <PeriodNavigator
      label={formatMonth(month)}
      onPrevious={hasPrevious ? () => onChange(shiftMonth(month, -1)) : undefined}
      onNext={hasNext ? () => onChange(shiftMonth(month, 1)) : undefined}
    />
  );
}
