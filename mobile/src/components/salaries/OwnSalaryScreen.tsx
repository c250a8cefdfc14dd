import { type ReactElement, useState } from 'react';

import type { SalaryStatement } from '@/api/schema';
import {
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  MonthNavigator,
  QueryView,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useCourse';
import { useMoney } from '@/hooks/useMoney';
import { useOwnSalary } from '@/hooks/useSalaries';
import { formatDate } from '@/utils/dates';
import { paymentMethodIcons, paymentMethodLabels } from '@/utils/paymentMethods';

import { PayslipButton } from './PayslipButton';
import { SalaryGroupTotals } from './SalaryGroupTotals';
import { SalaryOpenMonths } from './SalaryOpenMonths';
import { SalarySkeleton } from './SalarySkeleton';
import { SalarySummaryCard } from './SalarySummaryCard';

export function OwnSalaryScreen(): ReactElement {
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const { membershipId } = useMembership();
  const query = useOwnSalary(month);
  return (
    <Screen
      variant="tab"
      title="Salary"
      actions={<PayslipButton membershipId={membershipId} month={month} />}
      onRefresh={query.refetch}
    >
      <MonthNavigator month={month} onChange={setMonth} maxMonth={currentMonth} />
      <QueryView query={query} skeleton={<SalarySkeleton />}>
        {({ salary, groups, payouts, openMonths }) => (
          <>
            <SalarySummaryCard salary={salary} />
            {groups.length === 0 && payouts.length === 0 && (
              <EmptyState
                icon="wallet"
                title="Nothing in this month"
                message="Your finished lessons and your share of fees add up here, group by group."
              />
            )}
            <SalaryGroupTotals salary={salary} groups={groups} />
            <OwnPayouts payouts={payouts} />
            <SalaryOpenMonths salary={salary} openMonths={openMonths} onSelectMonth={setMonth} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OwnPayouts({ payouts }: Pick<SalaryStatement, 'payouts'>): ReactElement | null {
  const { formatMoney } = useMoney();
  const today = useToday();
  if (payouts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Paid to you" />
      <ListCard>
        {payouts.map((payout) => (
          <ListRow
            key={payout.id}
            leading={<IconTile icon={paymentMethodIcons[payout.method]} tone="success" />}
            title={paymentMethodLabels[payout.method]}
            subtitle={formatDate(payout.paidOn, today)}
            value={formatMoney(payout.amountMinor)}
            valueColor="success"
          />
        ))}
      </ListCard>
    </>
  );
}
