import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import type { StudentDetail } from '@/api/schema';
import { CorrectionScreen } from '@/components/charges/CorrectionScreen';
import { EditorLoader } from '@/components/students/EditorLoader';
import { Banner, FieldError, MonthField, Text } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { useStudent } from '@/hooks/useStudents';
import { formatMonthName } from '@/utils/dates';
import { listGroups, selectPeriodsInMonth } from '@/utils/enrollments';

import { GroupChecklist } from './GroupChecklist';

const modes = {
  freeze: {
    title: 'Freeze a month',
    path: '/students/{id}/freeze',
    verb: 'Freeze',
    result: 'frozen',
    explanation:
      'A frozen month has no fee and no lessons. What was paid for it becomes credit, and earlier debt is carried.',
    emptyMessage: 'The student has no group left to freeze in this month.',
  },
  unfreeze: {
    title: 'Unfreeze a month',
    path: '/students/{id}/unfreeze',
    verb: 'Unfreeze',
    result: 'unfrozen',
    explanation: 'The month is charged again, and the student is back in its lessons.',
    emptyMessage: 'This month is not frozen.',
  },
} as const;

interface FreezeScreenProps {
  mode: keyof typeof modes;
}

export function FreezeScreen({ mode }: FreezeScreenProps): ReactElement {
  const { id, month } = useLocalSearchParams<{ id: string; month?: string }>();
  const currentMonth = useCurrentMonth();
  return (
    <EditorLoader title={modes[mode].title} query={useStudent(id)}>
      {(student) => (
        <FreezeForm mode={mode} student={student} initialMonth={month ?? currentMonth} />
      )}
    </EditorLoader>
  );
}

function FreezeForm({
  mode,
  student,
  initialMonth,
}: FreezeScreenProps & { student: StudentDetail; initialMonth: string }): ReactElement {
  const client = useApiClient();
  const today = useToday();
  const { title, path, verb, result, explanation, emptyMessage } = modes[mode];
  const form = useForm({ defaultValues: { month: initialMonth, excludedIds: [] as string[] } });
  const month = useWatch({ control: form.control, name: 'month' });
  const excluded = useController({ control: form.control, name: 'excludedIds' }).field;

  const candidates = selectPeriodsInMonth(student.enrollments, month).filter(
    ({ frozenMonths }) => frozenMonths.includes(month) === (mode === 'unfreeze'),
  );
  const enrollmentIds = candidates
    .filter(({ group }) => !excluded.value.includes(group.id))
    .map(({ id }) => id);
  const monthName = formatMonthName(month, today);

  return (
    <CorrectionScreen
      title={title}
      eyebrow={student.fullName}
      form={form}
      recordId={student.id}
      body={enrollmentIds.length > 0 ? { month, enrollmentIds } : undefined}
      send={(body) => client.POST(path, { params: { path: { id: student.id } }, body })}
      submitLabel={`${verb} ${monthName}`}
      successMessage={`${monthName} ${result}`}
    >
      <Text color="muted">{explanation}</Text>
      <MonthField control={form.control} name="month" label="Month" today={today} />
      {candidates.length === 0 ? (
        <Banner tone="warning" message={emptyMessage} />
      ) : (
        <>
          <GroupChecklist
            groups={listGroups(candidates)}
            excludedIds={excluded.value}
            onChange={excluded.onChange}
          />
          {enrollmentIds.length === 0 && <FieldError message="Choose at least one group" />}
        </>
      )}
    </CorrectionScreen>
  );
}
