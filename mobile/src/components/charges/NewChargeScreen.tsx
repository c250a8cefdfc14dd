import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { StudentDetail } from '@/api/schema';
import { EditorLoader } from '@/components/students/EditorLoader';
import { AmountField, Chip, ChipRow, MonthField, SelectField, TextField } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useClientId } from '@/hooks/useClientId';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { useStudent } from '@/hooks/useStudents';
import { listGroups } from '@/utils/enrollments';
import { createAmountSchema, createRequiredTextSchema } from '@/utils/formSchemas';

import { CorrectionScreen } from './CorrectionScreen';

const title = 'One-off charge';
const suggestions = ['Books', 'Registration', 'Opening debt'];

export function NewChargeScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <EditorLoader title={title} query={useStudent(studentId)}>
      {(student) => <NewChargeForm student={student} />}
    </EditorLoader>
  );
}

function NewChargeForm({ student }: { student: StudentDetail }): ReactElement {
  const client = useApiClient();
  const clientId = useClientId();
  const { currency, formatMoney } = useMoney();
  const today = useToday();
  const currentMonth = useCurrentMonth();
  const schema = z.object({
    amountMinor: createAmountSchema(currency),
    description: createRequiredTextSchema('Say what the charge is for'),
    groupId: z.string().transform((groupId) => groupId || undefined),
    month: z.string(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amountMinor: '', description: '', groupId: '', month: currentMonth },
  });
  const values = useWatch({ control: form.control });
  const input = schema.safeParse(values).data;

  return (
    <CorrectionScreen
      title={title}
      eyebrow={student.fullName}
      form={form}
      recordId={student.id}
      body={input && { ...input, studentId: student.id, clientId }}
      send={(body) => client.POST('/charges', { body })}
      submitLabel={input ? `Charge ${formatMoney(input.amountMinor)}` : 'Add charge'}
      successMessage="Charge added"
    >
      <AmountField
        control={form.control}
        name="amountMinor"
        label="Amount"
        variant="hero"
        currency={currency}
      />
      <TextField
        control={form.control}
        name="description"
        label="What is it for?"
        hint="The student and parent see this on the statement."
      />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={values.description === suggestion}
            onPress={() =>
              form.setValue('description', suggestion, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <SelectField
        control={form.control}
        name="groupId"
        label="Credited to"
        options={[
          { value: '', label: 'The course', description: 'No teacher gets a share' },
          ...listGroups(student.enrollments).map(({ id, name }) => ({
            value: id,
            label: name,
            description: 'Shared among its teachers when paid',
          })),
        ]}
      />
      <MonthField
        control={form.control}
        name="month"
        label="Month"
        today={today}
        maxMonth={currentMonth}
      />
    </CorrectionScreen>
  );
}
