import type { ReactElement } from 'react';

import type { Salary } from '@/api/schema';
import { Badge } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

/** Renders nothing while part of the salary is left to pay. */
export function SalaryStatusBadge({ salary }: { salary: Salary }): ReactElement | null {
  const { formatMoney } = useMoney();
  if (salary.remainingMinor < 0) {
    return <Badge tone="danger" label={`Overpaid ${formatMoney(-salary.remainingMinor)}`} />;
  }
  if (salary.remainingMinor === 0 && salary.paidMinor > 0) {
    return <Badge tone="success" icon="checkmark" label="Paid in full" />;
  }
  return null;
}
