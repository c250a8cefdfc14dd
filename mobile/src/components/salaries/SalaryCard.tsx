import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Salary } from '@/api/schema';
import { Avatar, Card, ProgressBar, Text, TextButton, Touchable } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { describePayoutProgress, describeSalaryBasis, getPaidFraction } from '@/utils/salaries';
import { joinDetails } from '@/utils/text';

import { RunningTotalNote } from './RunningTotalNote';
import { SalaryStatusBadge } from './SalaryStatusBadge';

export function SalaryCard({ salary }: { salary: Salary }): ReactElement {
  const { formatMoney, currency } = useMoney();
  const { teacher, month, remainingMinor } = salary;

  return (
    <Card>
      <Touchable
        accessibilityHint="Opens the breakdown"
        className="gap-3"
        onPress={() => router.push(`/admin/salaries/${teacher.id}?month=${month}`)}
      >
        <View className="flex-row items-center gap-3">
          <Avatar name={teacher.name} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-3">
              <Text variant="label" numberOfLines={2} className="shrink grow">
                {teacher.name}
              </Text>
              <Text variant="section">{formatMoney(salary.earnedMinor)}</Text>
            </View>
            <Text variant="caption">
              {joinDetails(
                !salary.isActive && 'Deactivated',
                describeSalaryBasis(salary.terms, salary, currency),
              )}
            </Text>
          </View>
        </View>
        <ProgressBar fraction={getPaidFraction(salary)} label="Paid out" />
      </Touchable>
      <View className="min-h-6 flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {describePayoutProgress(salary, currency)}
        </Text>
        <SalaryStatusBadge salary={salary} />
        {remainingMinor > 0 && (
          <TextButton
            label="Record payout"
            accessibilityLabel={`Record payout for ${teacher.name}`}
            onPress={() => router.push(`/admin/salaries/${teacher.id}/payout?month=${month}`)}
          />
        )}
      </View>
      <RunningTotalNote salary={salary} />
    </Card>
  );
}
