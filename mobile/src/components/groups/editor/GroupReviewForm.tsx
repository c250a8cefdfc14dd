import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import type { GroupBillingChange, GroupInput, LessonDoubleBooking } from '@/api/schema';
import { Banner, Button, RadioField, SectionHeader, useFormSubmit } from '@/components/ui';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useGroupPreview } from '@/hooks/useGroups';
import { useMoney } from '@/hooks/useMoney';
import { shiftMonth } from '@/utils/calendar';
import { formatMonthName, formatTimeRange, formatWeekday } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { MemberChangeReview } from './MemberChangeReview';
import {
  applyChoices,
  createReviewSchema,
  getReviewValues,
  type GroupReview,
  type ReviewControl,
} from './reviewForm';

interface GroupReviewFormProps {
  review: GroupReview;
  onConfirm: (input: GroupInput) => void;
}

function describeBooking(booking: LessonDoubleBooking): string {
  const time = formatTimeRange(booking.startTime, booking.durationMinutes);
  return `${booking.teacher.name} teaches ${booking.group.name} on ${formatWeekday(booking.weekday)}, ${time}.`;
}

/** Shows what saving a group does, and takes the choices that it needs. */
export function GroupReviewForm({ review, onConfirm }: GroupReviewFormProps): ReactElement {
  const { currency } = useMoney();
  const today = useToday();
  const schema = useMemo(() => createReviewSchema(currency), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getReviewValues(review.preview, today),
  });
  const { control } = form;
  const { submit } = useFormSubmit(form, (choices) => onConfirm(applyChoices(review, choices)));

  const values = useWatch({ control });
  const debouncedValues = useDebouncedValue(values);
  const choices = schema.safeParse(debouncedValues).data;
  const query = useGroupPreview(
    review.groupId,
    choices ? applyChoices(review, choices) : review.input,
  );
  const { billingChange, doubleBookings } = review.preview;
  const { memberCharges } = query.data ?? review.preview;

  return (
    <>
      {doubleBookings.length > 0 && (
        <Banner
          tone="warning"
          title="Booked twice at the same time"
          message={doubleBookings.map(describeBooking).join('\n')}
        />
      )}
      {billingChange && <TimingField control={control} change={billingChange} />}
      {(['joining', 'leaving'] as const).map((name) => (
        <MemberChangeReview
          key={name}
          control={control}
          name={name}
          students={review.memberChanges[name]}
          charges={memberCharges}
        />
      ))}
      {query.isError && (
        <Banner
          tone="danger"
          message={getErrorMessage(query.error)}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      <Button
        label="Confirm and save"
        isLoading={query.isPlaceholderData}
        disabled={query.isError}
        onPress={submit}
      />
    </>
  );
}

interface TimingFieldProps {
  control: ReviewControl;
  change: GroupBillingChange;
}

function TimingField({ control, change }: TimingFieldProps): ReactElement {
  const currentMonth = useCurrentMonth();
  const monthName = formatMonthName(currentMonth);
  const paymentNote = change.hasPayments ? ' Money already paid follows the change.' : '';
  return (
    <>
      <SectionHeader title="The new fee or shares apply from" />
      <RadioField
        control={control}
        name="appliesFrom"
        options={[
          {
            value: 'thisMonth',
            label: 'This month',
            description: `Recalculates ${formatCount(change.chargeCount, 'charge')} for ${monthName}.${paymentNote}`,
          },
          {
            value: 'nextMonth',
            label: 'Next month',
            description: `Starts in ${formatMonthName(shiftMonth(currentMonth, 1))}. ${monthName} stays as charged.`,
          },
        ]}
      />
    </>
  );
}
