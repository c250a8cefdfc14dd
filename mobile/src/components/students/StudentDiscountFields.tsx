import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { StudentDetail } from '@/api/schema';
import { PercentField, SegmentedField } from '@/components/ui';
import { useCurrentMonth } from '@/hooks/useClock';
import { shiftMonth } from '@/utils/calendar';
import { formatMonthName } from '@/utils/dates';

import { discountSchema, type StudentControl } from './studentForm';

interface StudentDiscountFieldsProps {
  control: StudentControl;
  student: StudentDetail | undefined;
}

const timingOptions = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'nextMonth', label: 'Next month' },
];

export function StudentDiscountFields({
  control,
  student,
}: StudentDiscountFieldsProps): ReactElement {
  const [discountText, timing] = useWatch({
    control,
    name: ['discountBasisPoints', 'discountTiming'],
  });
  const currentMonth = useCurrentMonth();
  const discount = discountSchema.safeParse(discountText).data;
  const isChanged = discount !== undefined && discount !== student?.discountBasisPoints;
  const firstMonth = timing === 'thisMonth' ? currentMonth : shiftMonth(currentMonth, 1);

  return (
    <>
      <PercentField control={control} name="discountBasisPoints" label="Discount" />
      {isChanged && Boolean(student?.currentMonthCharges.chargeCount) && (
        <SegmentedField
          control={control}
          name="discountTiming"
          label="The new discount applies from"
          hint={`The new discount applies from ${formatMonthName(firstMonth)}.`}
          options={timingOptions}
        />
      )}
    </>
  );
}
