import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { CorrectionScreen } from '@/components/charges/CorrectionScreen';
import { useApiClient } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { createLeaveChoice, toMonthPricing } from '@/utils/enrollmentChoice';

import { type EnrollmentFormProps, EnrollmentLoader } from './EnrollmentLoader';
import { LeaveFields } from './LeaveFields';

export function LeaveGroupScreen(): ReactElement {
  return <EnrollmentLoader title="Leave group" Form={LeaveGroupForm} />;
}

function LeaveGroupForm({ student, enrollment }: EnrollmentFormProps): ReactElement {
  const client = useApiClient();
  const { currency } = useMoney();
  const today = useToday();
  const form = useForm({
    defaultValues: { leave: createLeaveChoice(enrollment.startDate, today) },
  });
  const leave = useController({ control: form.control, name: 'leave' }).field;
  const pricing = toMonthPricing(leave.value.pricing, currency);

  return (
    <CorrectionScreen
      title={`Leave ${enrollment.group.name}`}
      eyebrow={student.fullName}
      form={form}
      recordId={enrollment.id}
      body={pricing && { endDate: leave.value.endDate, pricing }}
      send={(body) =>
        client.POST('/enrollments/{id}/end', { params: { path: { id: enrollment.id } }, body })
      }
      submitLabel="Leave group"
      successMessage="Last day saved"
    >
      <LeaveFields
        enrollment={enrollment}
        discountBasisPoints={student.discountBasisPoints}
        value={leave.value}
        onChange={leave.onChange}
      />
    </CorrectionScreen>
  );
}
