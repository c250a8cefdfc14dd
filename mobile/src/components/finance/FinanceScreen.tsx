import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CashierSection } from '@/components/cashier/CashierSection';
import { DebtsSection } from '@/components/debts/DebtsSection';
import { SalariesSection } from '@/components/salaries/SalariesSection';
import { Button, IconButton, Screen, SegmentedControl } from '@/components/ui';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { getMonthOf } from '@/utils/calendar';

const sections = [
  { value: 'cashier', label: 'Cashier', reportType: 'payments' },
  { value: 'debts', label: 'Debts', reportType: 'debts' },
  { value: 'salaries', label: 'Salaries', reportType: 'salaries' },
] as const;

/** The section and its period are route parameters, so that a link sets or resets them. */
export function FinanceScreen(): ReactElement {
  const params = useLocalSearchParams<{
    section?: string;
    period?: string;
    date?: string;
    month?: string;
  }>();
  const today = useToday();
  const currentMonth = useCurrentMonth();
  const section = sections.find(({ value }) => value === params.section) ?? sections[0];
  const date = params.date ?? today;
  const month = {
    cashier: getMonthOf(date),
    // The Debts section covers all months, and so does its report.
    debts: '',
    salaries: params.month ?? currentMonth,
  }[section.value];

  return (
    <Screen
      variant="tab"
      title="Finance"
      isScrollable={false}
      offlineMessage={section.value === 'debts' ? undefined : CONNECTION_REQUIRED_MESSAGE}
      actions={
        <>
          <IconButton
            icon="stats-chart-outline"
            label="Charts"
            onPress={() => router.push('/admin/insights')}
          />
          <IconButton
            icon="share-outline"
            label={`Export ${section.reportType} report`}
            onPress={() => router.push(`/staff/reports?type=${section.reportType}&month=${month}`)}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          options={sections}
          value={section.value}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
      footer={
        section.value === 'cashier' && (
          <Button
            label="Take payment"
            icon="add"
            onPress={() => router.push('/admin/payments/new')}
          />
        )
      }
    >
      {section.value === 'cashier' && (
        <CashierSection
          period={{ unit: params.period === 'month' ? 'month' : 'day', date }}
          onPeriodChange={(period) =>
            // Without a date, the view follows the clock past midnight.
            router.setParams({
              period: period.unit,
              date: period.date === today ? undefined : period.date,
            })
          }
        />
      )}
      {section.value === 'debts' && <DebtsSection />}
      {section.value === 'salaries' && (
        <SalariesSection
          month={month}
          onMonthChange={(value) => router.setParams({ month: value })}
        />
      )}
    </Screen>
  );
}
