import { type ReactElement, useState } from 'react';

import type { SalaryStatement } from '@/api/schema';
import { IconTile, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { formatMonth } from '@/utils/dates';

interface SalaryOpenMonthsProps extends Pick<SalaryStatement, 'salary' | 'openMonths'> {
  onSelectMonth: (month: string) => void;
}

const COLLAPSED_MONTH_COUNT = 3;

/** Explains the running total, where other months make it differ from this month's. */
export function SalaryOpenMonths({
  salary,
  openMonths,
  onSelectMonth,
}: SalaryOpenMonthsProps): ReactElement | null {
  const { formatMoney } = useMoney();
  const [isExpanded, setIsExpanded] = useState(false);
  if (openMonths.length === 0) return null;

  const visibleMonths = isExpanded ? openMonths : openMonths.slice(0, COLLAPSED_MONTH_COUNT);
  const describeRemaining = (remainingMinor: number) =>
    ({
      value: formatMoney(Math.abs(remainingMinor)),
      valueColor: remainingMinor < 0 ? 'danger' : 'warning',
      valueCaption: remainingMinor < 0 ? 'overpaid' : 'left',
    }) as const;

  return (
    <>
      <SectionHeader
        title="Other months"
        action={
          visibleMonths.length < openMonths.length
            ? { label: `See all ${openMonths.length}`, onPress: () => setIsExpanded(true) }
            : undefined
        }
      />
      <ListCard>
        {visibleMonths.map(({ month, remainingMinor }) => (
          <ListRow
            key={month}
            leading={<IconTile icon="calendar-outline" tone="warning" />}
            title={formatMonth(month)}
            {...describeRemaining(remainingMinor)}
            onPress={() => onSelectMonth(month)}
          />
        ))}
        <ListRow
          leading={<IconTile icon="calculator-outline" tone="accent" />}
          title="Running total"
          subtitle="All months, with this one"
          {...describeRemaining(salary.runningTotalMinor)}
        />
      </ListCard>
    </>
  );
}
