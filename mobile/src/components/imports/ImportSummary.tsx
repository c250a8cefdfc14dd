import type { ReactElement } from 'react';

import type { ImportTotals } from '@/api/schema';
import { Card, type Stat, StatRow } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

export function ImportSummary({ totals }: { totals: ImportTotals }): ReactElement {
  const { formatMoney } = useMoney();
  const { studentCount, openingDebtMinor, openingCreditMinor } = totals;
  const items: Stat[] = [
    {
      label: studentCount === 1 ? 'New student' : 'New students',
      value: studentCount.toLocaleString(),
    },
    {
      label: 'Opening debt',
      value: formatMoney(openingDebtMinor),
      color: openingDebtMinor > 0 ? 'danger' : 'text',
    },
  ];
  if (openingCreditMinor > 0) {
    items.push({ label: 'Credit', value: formatMoney(openingCreditMinor), color: 'success' });
  }
  return (
    <Card variant="outlined">
      <StatRow items={items} />
    </Card>
  );
}
