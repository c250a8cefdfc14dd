import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { NamedReference, StudentDetail } from '@/api/schema';
import { CorrectionScreen } from '@/components/charges/CorrectionScreen';
import { EditorLoader } from '@/components/students/EditorLoader';
import { useApiClient } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { useStudent } from '@/hooks/useStudents';
import { createJoinChoice, type JoinChoice, toJoinTerms } from '@/utils/enrollmentChoice';

import { GroupField } from './GroupField';
import { JoinFields } from './JoinFields';

const title = 'Add to a group';

export function JoinGroupScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <EditorLoader title={title} query={useStudent(studentId)}>
      {(student) => <JoinGroupForm student={student} />}
    </EditorLoader>
  );
}

function JoinGroupForm({ student }: { student: StudentDetail }): ReactElement {
  const client = useApiClient();
  const { currency } = useMoney();
  const today = useToday();
  const form = useForm<{ group: NamedReference | null; join: JoinChoice }>({
    defaultValues: { group: null, join: createJoinChoice(today) },
  });
  const { control } = form;
  const groupField = useController({
    control,
    name: 'group',
    rules: { required: 'Choose a group' },
  });
  const join = useController({ control, name: 'join' }).field;
  const group = groupField.field.value;
  const terms = toJoinTerms(join.value, currency);

  return (
    <CorrectionScreen
      title={title}
      eyebrow={student.fullName}
      form={form}
      recordId={student.id}
      body={group && terms ? { ...terms, studentId: student.id, groupId: group.id } : undefined}
      send={(body) => client.POST('/enrollments', { body })}
      submitLabel="Add to group"
      successMessage={`Added to ${group?.name}`}
    >
      <GroupField
        label="Group"
        student={student}
        value={group}
        onChange={groupField.field.onChange}
        error={groupField.fieldState.error?.message}
      />
      {group && (
        <JoinFields
          groupId={group.id}
          discountBasisPoints={student.discountBasisPoints}
          value={join.value}
          onChange={join.onChange}
        />
      )}
    </CorrectionScreen>
  );
}
