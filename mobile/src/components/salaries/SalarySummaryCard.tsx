import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Salary } from '@/api/schema';
import { Card, ProgressBar, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';
import { describePayoutProgress, describeSalaryBasis, getPaidFraction } from '@/utils/salaries';

import { SalaryStatusBadge } from './SalaryStatusBadge';

interface SalarySummaryCardProps {
  salary: Salary;
  children?: ReactNode;
}

export function SalarySummaryCard({ salary, children }: SalarySummaryCardProps): ReactElement {
  const { formatMoney, currency } = useMoney();
  const today = useToday();
  return (
    <Card variant="outlined">
      <View>
        <Text variant="caption">Earned in {formatMonthName(salary.month, today)}</Text>
        <Text variant="display">{formatMoney(salary.earnedMinor)}</Text>
        <Text variant="caption">{describeSalaryBasis(salary.terms, salary, currency)}</Text>
      </View>
      <ProgressBar fraction={getPaidFraction(salary)} label="Paid out" />
      <View className="min-h-6 flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {describePayoutProgress(salary, currency)}
        </Text>
        <SalaryStatusBadge salary={salary} />
      </View>
      {children}
    </Card>
  );
}
