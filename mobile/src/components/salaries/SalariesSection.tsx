import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { SalaryList } from '@/api/schema';
import {
  Banner,
  CardList,
  EmptyState,
  MonthNavigator,
  Skeleton,
  SkeletonCard,
  StatRow,
} from '@/components/ui';
import { useCurrentMonth } from '@/hooks/useClock';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useMoney } from '@/hooks/useMoney';
import { useSalaries } from '@/hooks/useSalaries';
import { shiftMonth } from '@/utils/calendar';
import { formatMonthName } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { SalaryCard } from './SalaryCard';

interface SalariesSectionProps {
  month: string;
  onMonthChange: (month: string) => void;
}

export function SalariesSection({ month, onMonthChange }: SalariesSectionProps): ReactElement {
  const currentMonth = useCurrentMonth();
  const query = useSalaries(month);

  return (
    <CardList
      query={query}
      unreachableTitle={CONNECTION_REQUIRED_MESSAGE}
      items={query.data?.items}
      keyExtractor={(salary) => salary.teacher.id}
      renderItem={(salary) => <SalaryCard salary={salary} />}
      isCarded={false}
      header={
        <>
          <MonthNavigator month={month} onChange={onMonthChange} maxMonth={currentMonth} />
          {query.data && query.data.items.length > 0 && (
            <SalaryTotals list={query.data} month={month} onMonthChange={onMonthChange} />
          )}
        </>
      }
      skeleton={
        <>
          <Skeleton className="h-12" />
          <SkeletonCard />
          <SkeletonCard />
          <SkeletonCard />
        </>
      }
      empty={
        <EmptyState
          icon="wallet"
          title="No salaries yet"
          message="Invite a teacher with a percentage or a rate per lesson. Their salary adds up here."
          action={{
            label: 'Invite a teacher',
            icon: 'add',
            onPress: () => router.push('/admin/teachers/new'),
          }}
        />
      }
    />
  );
}

function SalaryTotals({
  list,
  month,
  onMonthChange,
}: SalariesSectionProps & { list: SalaryList }): ReactElement {
  const { formatMoney } = useMoney();
  const { amountMinor, teacherCount } = list.outstanding;
  const hasEarlierSalaryDue = month === useCurrentMonth() && amountMinor > list.remainingMinor;
  const previousMonth = shiftMonth(month, -1);
  const showPreviousMonth = {
    label: `See ${formatMonthName(previousMonth)}`,
    onPress: () => onMonthChange(previousMonth),
  };
  return (
    <>
      <StatRow
        items={[
          { label: 'Earned', value: formatMoney(list.earnedMinor) },
          { label: 'Paid out', value: formatMoney(list.paidMinor), color: 'success' },
          { label: 'To pay', value: formatMoney(list.remainingMinor), color: 'warning' },
        ]}
      />
      {amountMinor > 0 && amountMinor !== list.remainingMinor && (
        <Banner
          icon="wallet"
          message={`All months: ${formatMoney(amountMinor)} to ${formatCount(teacherCount, 'teacher')}`}
          action={hasEarlierSalaryDue ? showPreviousMonth : undefined}
        />
      )}
    </>
  );
}
