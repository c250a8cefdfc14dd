import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import type { GroupBillingChange, GroupInput, LessonDoubleBooking } from '@/api/schema';
import { Banner, Button, RadioField, SectionHeader } from '@/components/ui';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useGroupPreview } from '@/hooks/useGroups';
import { useMoney } from '@/hooks/useMoney';
import { shiftMonth } from '@/utils/calendar';
import { formatMonthName, formatTimeRange, formatWeekday } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { JoiningReview, LeavingReview } from './MemberChangeReview';
import {
  applyChoices,
  getReviewValues,
  type GroupReview,
  type ReviewControl,
  type ReviewValues,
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
  const { control } = useForm({ defaultValues: getReviewValues(review.preview, today) });
  const values = useWatch({ control, compute: (allValues: ReviewValues) => allValues });
  const input = applyChoices(review, values, currency);
  const debouncedValues = useDebouncedValue(values);
  const query = useGroupPreview(
    review.groupId,
    applyChoices(review, debouncedValues, currency) ?? review.input,
  );
  const { joining, leaving } = review.memberChanges;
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
      {joining.length > 0 && (
        <JoiningReview control={control} students={joining} charges={memberCharges} />
      )}
      {leaving.length > 0 && (
        <LeavingReview control={control} students={leaving} charges={memberCharges} />
      )}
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
        disabled={query.isError || !input}
        onPress={() => input && onConfirm(input)}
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
