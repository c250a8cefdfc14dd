import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { CorrectionScreen } from '@/components/charges/CorrectionScreen';
import { SectionHeader } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useMoney } from '@/hooks/useMoney';
import {
  type JoinChoice,
  type LeaveChoice,
  toMonthPricing,
  toPricingChoice,
} from '@/utils/enrollmentChoice';

import { type EnrollmentFormProps, EnrollmentLoader } from './EnrollmentLoader';
import { JoinFields } from './JoinFields';
import { LeaveFields } from './LeaveFields';

const title = 'Correct dates';

export function EnrollmentDatesScreen(): ReactElement {
  return <EnrollmentLoader title={title} Form={EnrollmentDatesForm} />;
}

function EnrollmentDatesForm({ student, enrollment }: EnrollmentFormProps): ReactElement {
  const client = useApiClient();
  const { currency } = useMoney();
  const form = useForm<{ join: JoinChoice; leave: LeaveChoice }>({
    defaultValues: {
      join: {
        startDate: enrollment.startDate,
        firstBillingMonth: enrollment.firstBillingMonth,
        pricing: toPricingChoice(enrollment.startPricing, currency),
      },
      leave: {
        endDate: enrollment.endDate ?? '',
        pricing: toPricingChoice(enrollment.endPricing, currency),
      },
    },
  });
  const join = useController({ control: form.control, name: 'join' }).field;
  const leave = useController({ control: form.control, name: 'leave' }).field;
  const { startDate, firstBillingMonth } = join.value;
  const startPricing = toMonthPricing(join.value.pricing, currency);
  const endDate = leave.value.endDate || undefined;
  const endPricing = endDate ? toMonthPricing(leave.value.pricing, currency) : undefined;
  const isComplete = startPricing && (endPricing || !endDate);

  return (
    <CorrectionScreen
      title={title}
      eyebrow={student.fullName}
      form={form}
      recordId={enrollment.id}
      body={
        isComplete ? { startDate, endDate, firstBillingMonth, startPricing, endPricing } : undefined
      }
      send={(body) =>
        client.PUT('/enrollments/{id}/dates', { params: { path: { id: enrollment.id } }, body })
      }
      submitLabel="Save dates"
      successMessage="Dates corrected"
    >
      <SectionHeader title={`Joining ${enrollment.group.name}`} />
      <JoinFields
        groupId={enrollment.group.id}
        discountBasisPoints={student.discountBasisPoints}
        value={join.value}
        onChange={join.onChange}
      />
      <SectionHeader title="Leaving" />
      <LeaveFields
        enrollment={{ group: enrollment.group, startDate, firstBillingMonth }}
        discountBasisPoints={student.discountBasisPoints}
        isDateClearable
        value={leave.value}
        onChange={leave.onChange}
      />
    </CorrectionScreen>
  );
}
