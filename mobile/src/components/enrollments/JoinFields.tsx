import type { ReactElement } from 'react';

import { DateInput, MonthInput } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { getMonthOf } from '@/utils/calendar';
import { changeStartDate, type JoinChoice } from '@/utils/enrollmentChoice';

import { PricingFields } from './PricingFields';

interface JoinFieldsProps {
  groupId: string;
  /** Undefined for several students, whose amounts are then shown before discounts. */
  discountBasisPoints: number | undefined;
  value: JoinChoice;
  onChange: (value: JoinChoice) => void;
}

/** When a student starts in a group, and what the first month costs. */
export function JoinFields({
  groupId,
  discountBasisPoints,
  value,
  onChange,
}: JoinFieldsProps): ReactElement {
  const today = useToday();
  const { startDate, firstBillingMonth } = value;
  const currentMonth = getMonthOf(today);
  return (
    <>
      <DateInput
        label="First day"
        today={today}
        value={startDate}
        onChange={(date) => onChange(changeStartDate(value, date))}
      />
      {getMonthOf(startDate) < currentMonth && (
        <MonthInput
          label="First month to charge"
          hint="Earlier months are not charged."
          today={today}
          minMonth={getMonthOf(startDate)}
          maxMonth={firstBillingMonth > currentMonth ? firstBillingMonth : currentMonth}
          value={firstBillingMonth || currentMonth}
          onChange={(month) => onChange({ ...value, firstBillingMonth: month })}
        />
      )}
      <PricingFields
        quoteInput={{
          groupId,
          startDate,
          firstBillingMonth: firstBillingMonth || undefined,
          discountBasisPoints: discountBasisPoints ?? 0,
        }}
        remark={discountBasisPoints === undefined ? 'before discounts' : undefined}
        value={value.pricing}
        onChange={(pricing) => onChange({ ...value, pricing })}
      />
    </>
  );
}
