import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { LedgerCharge, NamedReference } from '@/api/schema';
import {
  AmountField,
  Avatar,
  DateField,
  ListCard,
  ListRow,
  SectionHeader,
  SegmentedField,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';
import { describeBreakdown } from '@/utils/statement';
import { formatCount } from '@/utils/text';

import type { ReviewControl } from './reviewForm';

interface MemberChangeReviewProps {
  control: ReviewControl;
  name: 'joining' | 'leaving';
  students: NamedReference[];
  charges: LedgerCharge[];
}

const dateLabels = { joining: 'First day', leaving: 'Last day' };

const pricingOptions = [
  { value: 'prorated', label: 'Part month' },
  { value: 'full', label: 'Full fee' },
  { value: 'custom', label: 'Other' },
];

/** The date and pricing of the students who join or leave, with the charge that each one gets. */
export function MemberChangeReview({
  control,
  name,
  students,
  charges,
}: MemberChangeReviewProps): ReactElement | null {
  const { currency, formatMoney } = useMoney();
  const today = useToday();
  const mode = useWatch({ control, name: `${name}.mode` });
  if (students.length === 0) return null;

  return (
    <>
      <SectionHeader title={`${formatCount(students.length, 'student')} ${name}`} />
      <DateField control={control} name={`${name}.date`} label={dateLabels[name]} today={today} />
      <SegmentedField
        control={control}
        name={`${name}.mode`}
        label="Charge for that month"
        options={pricingOptions}
      />
      {mode === 'custom' && (
        <AmountField
          control={control}
          name={`${name}.amountMinor`}
          label="Amount per student"
          currency={currency}
        />
      )}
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
    </>
  );
}
