import type { ReactElement } from 'react';

import { shiftMonth } from '@/utils/calendar';
import { formatMonth } from '@/utils/dates';
import { PeriodNavigator } from './PeriodNavigator';

interface MonthNavigatorProps {
  month: string;
  onChange: (month: string) => void;
  maxMonth?: string;
}

export function MonthNavigator({ month, onChange, maxMonth }: MonthNavigatorProps): ReactElement {
  const hasNext = maxMonth === undefined || month < maxMonth;
  return (
    <PeriodNavigator
      label={formatMonth(month)}
      onPrevious={() => onChange(shiftMonth(month, -1))}
      onNext={hasNext ? () => onChange(shiftMonth(month, 1)) : undefined}
    />
  );
}
