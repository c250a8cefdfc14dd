import type { ReactElement } from 'react';

import type { Salary } from '@/api/schema';
import { Text } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { describeLoweredPayout } from '@/utils/salaries';

/** States the total of all months, where it differs from what is left of this month. */
export function RunningTotalNote({ salary }: { salary: Salary }): ReactElement | null {
  const { formatMoney, currency } = useMoney();
  const { remainingMinor, runningTotalMinor } = salary;
  if (runningTotalMinor === remainingMinor) return null;

  const note =
    runningTotalMinor < 0
      ? `All months: overpaid by ${formatMoney(-runningTotalMinor)}`
      : `All months: ${formatMoney(runningTotalMinor)} to pay`;
  return (
    <Text variant="caption" color="warning" className="-mt-2">
      {describeLoweredPayout(salary, currency) ?? note}
    </Text>
  );
}
