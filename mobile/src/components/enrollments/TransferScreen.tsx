import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import type { NamedReference } from '@/api/schema';
import { CorrectionScreen } from '@/components/charges/CorrectionScreen';
import { DateField, SectionHeader } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { shiftDate } from '@/utils/calendar';
import { type PricingChoice, proratedChoice, toMonthPricing } from '@/utils/enrollmentChoice';

import { type EnrollmentFormProps, EnrollmentLoader } from './EnrollmentLoader';
import { GroupField } from './GroupField';
import { LastMonthFields } from './LeaveFields';
import { PricingFields } from './PricingFields';

const title = 'Transfer';

interface TransferValues {
  group: NamedReference | null;
  startDate: string;
  leavingCharge: PricingChoice;
  joiningCharge: PricingChoice;
}

export function TransferScreen(): ReactElement {
  return <EnrollmentLoader title={title} Form={TransferForm} />;
}

function TransferForm({ student, enrollment }: EnrollmentFormProps): ReactElement {
  const client = useApiClient();
  const { currency } = useMoney();
  const today = useToday();
  const form = useForm<TransferValues>({
    defaultValues: {
      group: null,
      startDate: enrollment.startDate > today ? enrollment.startDate : today,
      leavingCharge: proratedChoice,
      joiningCharge: proratedChoice,
    },
  });
  const { control } = form;
  const groupField = useController({
    control,
    name: 'group',
    rules: { required: 'Choose a group' },
  });
  const leaving = useController({ control, name: 'leavingCharge' }).field;
  const joining = useController({ control, name: 'joiningCharge' }).field;
  const startDate = useWatch({ control, name: 'startDate' });
  const group = groupField.field.value;
  const endPricing = toMonthPricing(leaving.value, currency);
  const startPricing = toMonthPricing(joining.value, currency);
  const { discountBasisPoints } = student;

  return (
    <CorrectionScreen
      title={title}
      eyebrow={student.fullName}
      form={form}
      recordId={enrollment.id}
      body={
        group && endPricing && startPricing
          ? { groupId: group.id, startDate, endPricing, startPricing }
          : undefined
      }
      send={(body) =>
        client.POST('/enrollments/{id}/transfer', { params: { path: { id: enrollment.id } }, body })
      }
      submitLabel="Transfer"
      successMessage={`Transferred to ${group?.name}`}
    >
      <GroupField
        label="New group"
        student={student}
        value={group}
        onChange={groupField.field.onChange}
        error={groupField.fieldState.error?.message}
      />
      <DateField
        control={control}
        name="startDate"
        label="First day in the new group"
        today={today}
        minDate={enrollment.startDate}
      />
      {group && (
        <>
          <SectionHeader title={`Leaving ${enrollment.group.name}`} />
          <LastMonthFields
            enrollment={enrollment}
            discountBasisPoints={discountBasisPoints}
            value={{ endDate: shiftDate(startDate, -1), pricing: leaving.value }}
            onChange={({ pricing }) => leaving.onChange(pricing)}
          />
          <SectionHeader title={`Joining ${group.name}`} />
          <PricingFields
            quoteInput={{ groupId: group.id, startDate, discountBasisPoints }}
            value={joining.value}
            onChange={joining.onChange}
          />
        </>
      )}
    </CorrectionScreen>
  );
}
