import type { ReactElement } from 'react';

import { ChoiceRow, ListCard, SectionHeader } from '@/components/ui';
import { useCurrentMonth } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { shiftMonth } from '@/utils/calendar';
import { formatMonthName } from '@/utils/dates';

interface ImportBillingQuestionProps {
  monthlyFeesMinor: number;
  /** Undefined until the admin answers. Neither answer is safe to assume. */
  value: boolean | undefined;
  onChange: (includesCurrentMonth: boolean) => void;
}

export function ImportBillingQuestion({
  monthlyFeesMinor,
  value,
  onChange,
}: ImportBillingQuestionProps): ReactElement {
  const { formatMoney } = useMoney();
  const currentMonth = useCurrentMonth();
  const monthName = formatMonthName(currentMonth);
  return (
    <>
      <SectionHeader title={`Do the balances include ${monthName}?`} />
      <ListCard>
        <ChoiceRow
          title={`Yes, ${monthName} is counted`}
          subtitle={`Monthly fees start in ${formatMonthName(shiftMonth(currentMonth, 1))}`}
          isSelected={value === true}
          onPress={() => onChange(true)}
        />
        <ChoiceRow
          title={`No, charge ${monthName} now`}
          subtitle={`Adds ${formatMoney(monthlyFeesMinor)} in fees`}
          isSelected={value === false}
          onPress={() => onChange(false)}
        />
      </ListCard>
    </>
  );
}
