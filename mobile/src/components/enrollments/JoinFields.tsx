import type { ReactElement } from 'react';

import { DateInput, MonthInput } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { getMonthOf, shiftMonth } from '@/utils/calendar';
import { changeStartDate, type JoinChoice } from '@/utils/enrollmentChoice';

import { PricingFields } from './PricingFields';

interface JoinFieldsProps {
  groupId: string;
  discountBasisPoints: number;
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
  const { startDate, firstBillingMonth } = value;
  return (
    <>
      <JoinDateFields value={value} onChange={onChange} />
      <PricingFields
        quoteInput={{
          groupId,
          startDate,
          firstBillingMonth: firstBillingMonth || undefined,
          discountBasisPoints,
        }}
        value={value.pricing}
        onChange={(pricing) => onChange({ ...value, pricing })}
      />
    </>
  );
}

/** The first day, and the first month to charge where that can differ from the first day's. */
export function JoinDateFields({
  value,
  onChange,
}: Pick<JoinFieldsProps, 'value' | 'onChange'>): ReactElement {
  const today = useToday();
  const { startDate, firstBillingMonth } = value;
  const startMonth = getMonthOf(startDate);
  const currentMonth = getMonthOf(today);
  return (
    <>
      <DateInput
        label="First day"
        today={today}
        value={startDate}
        onChange={(date) => onChange(changeStartDate(value, date, today))}
      />
      {(startMonth < currentMonth || startMonth < firstBillingMonth) && (
        <MonthInput
          label="First month to charge"
          hint="Earlier months are not charged."
          today={today}
          minMonth={startMonth}
          maxMonth={shiftMonth(currentMonth, 1)}
          value={firstBillingMonth || currentMonth}
          onChange={(month) => onChange({ ...value, firstBillingMonth: month })}
        />
      )}
    </>
  );
}
