import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { LedgerCharge, NamedReference } from '@/api/schema';
import { JoinDateFields } from '@/components/enrollments/JoinFields';
import { PricingOptions } from '@/components/enrollments/PricingOptions';
import { Avatar, Banner, DateInput, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { getMonthOf } from '@/utils/calendar';
import { formatMonthName } from '@/utils/dates';
import { describeBreakdown } from '@/utils/statement';
import { formatCount } from '@/utils/text';

import type { ReviewControl } from './reviewForm';

interface MemberChangeReviewProps {
  control: ReviewControl;
  students: NamedReference[];
  charges: LedgerCharge[];
}

const amountLabel = 'Amount per student';

export function JoiningReview({
  control,
  students,
  charges,
}: MemberChangeReviewProps): ReactElement {
  const today = useToday();
  const { value, onChange } = useController({ control, name: 'joining' }).field;
  const startMonth = getMonthOf(value.startDate);
  const currentMonth = getMonthOf(today);
  const firstBillingMonth =
    value.firstBillingMonth || (startMonth > currentMonth ? startMonth : currentMonth);

  return (
    <>
      <SectionHeader title={`${formatCount(students.length, 'student')} joining`} />
      <JoinDateFields value={value} onChange={onChange} />
      <PricingOptions
        monthName={formatMonthName(firstBillingMonth, today)}
        proratedOption={
          firstBillingMonth === startMonth ? { title: 'Only from the first day' } : undefined
        }
        amountLabel={amountLabel}
        value={value.pricing}
        onChange={(pricing) => onChange({ ...value, pricing })}
      />
      <MemberChargeList students={students} charges={charges} />
      {firstBillingMonth < currentMonth && (
        <Banner message="Also charged in full: every later month, up to this one." />
      )}
    </>
  );
}

export function LeavingReview({
  control,
  students,
  charges,
}: MemberChangeReviewProps): ReactElement {
  const today = useToday();
  const { value, onChange } = useController({ control, name: 'leaving' }).field;

  return (
    <>
      <SectionHeader title={`${formatCount(students.length, 'student')} leaving`} />
      <DateInput
        label="Last day attended"
        today={today}
        value={value.endDate}
        onChange={(endDate) => onChange({ ...value, endDate })}
      />
      <PricingOptions
        monthName={formatMonthName(getMonthOf(value.endDate), today)}
        proratedOption={{ title: 'Only until the last day' }}
        amountLabel={amountLabel}
        value={value.pricing}
        onChange={(pricing) => onChange({ ...value, pricing })}
      />
      <MemberChargeList students={students} charges={charges} />
    </>
  );
}

/** The students' discounts differ, so each one's charge is listed instead of priced on the options. */
function MemberChargeList({
  students,
  charges,
}: Omit<MemberChangeReviewProps, 'control'>): ReactElement {
  const { currency, formatMoney } = useMoney();
  return (
    <ListCard>
      {students.map((student) => {
        const charge = charges.find(({ studentId }) => studentId === student.id);
        return (
          <ListRow
            key={student.id}
            leading={<Avatar name={student.name} />}
            title={student.name}
            subtitle={
              charge ? describeBreakdown(charge.breakdown, currency) : 'Nothing is charged now'
            }
            value={charge && formatMoney(charge.amountMinor)}
            valueCaption={charge && formatMonthName(charge.month)}
          />
        );
      })}
    </ListCard>
  );
}
