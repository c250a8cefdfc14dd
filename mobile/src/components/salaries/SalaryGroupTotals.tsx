import type { ReactElement } from 'react';

import type { SalaryStatement } from '@/api/schema';
import { Avatar, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { describeSalaryBasis } from '@/utils/salaries';

export function SalaryGroupTotals({
  salary,
  groups,
}: Pick<SalaryStatement, 'salary' | 'groups'>): ReactElement | null {
  const { formatMoney, currency } = useMoney();
  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeader title="By group" />
      <ListCard>
        {groups.map((total) => (
          <ListRow
            key={total.group?.id ?? 'other'}
            leading={<Avatar name={total.group?.name ?? 'Other'} shape="tile" />}
            title={total.group?.name ?? 'Other'}
            subtitle={describeSalaryBasis(salary.terms, total, currency)}
            value={formatMoney(total.earnedMinor)}
          />
        ))}
      </ListCard>
    </>
  );
}
