import type { ReactElement } from 'react';

import type { StudentEnrollment } from '@/api/schema';
import { Banner, DateInput } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { getMonthOf, shiftDate } from '@/utils/calendar';
import type { LeaveChoice } from '@/utils/enrollmentChoice';

import { PricingFields } from './PricingFields';

interface LeaveFieldsProps {
  enrollment: Pick<StudentEnrollment, 'group' | 'startDate' | 'firstBillingMonth'>;
  discountBasisPoints: number;
  value: LeaveChoice;
  onChange: (value: LeaveChoice) => void;
  isDateClearable?: boolean;
}

/** When a student leaves a group, and what the last month costs. */
export function LeaveFields({ isDateClearable, ...props }: LeaveFieldsProps): ReactElement {
  const { enrollment, value, onChange } = props;
  const today = useToday();
  return (
    <>
      <DateInput
        label="Last day attended"
        placeholder="Still in the group"
        today={today}
        minDate={shiftDate(enrollment.startDate, -1)}
        isClearable={isDateClearable}
        value={value.endDate}
        onChange={(endDate) => onChange({ ...value, endDate })}
      />
      {value.endDate !== '' && <LastMonthFields {...props} />}
    </>
  );
}

/** What the month of `value.endDate` costs. */
export function LastMonthFields({
  enrollment: { group, startDate, firstBillingMonth },
  discountBasisPoints,
  value,
  onChange,
}: LeaveFieldsProps): ReactElement {
  const { endDate } = value;
  if (endDate < startDate) {
    return (
      <Banner message={`The student never attends ${group.name}, and is not charged for it.`} />
    );
  }
  if (getMonthOf(endDate) < firstBillingMonth) {
    return <Banner message={`The student leaves ${group.name} before its billing starts.`} />;
  }
  return (
    <PricingFields
      quoteInput={{ groupId: group.id, startDate, endDate, firstBillingMonth, discountBasisPoints }}
      value={value.pricing}
      onChange={(pricing) => onChange({ ...value, pricing })}
    />
  );
}
