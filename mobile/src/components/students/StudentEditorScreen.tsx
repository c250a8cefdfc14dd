import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { NamedReference, StudentDetail } from '@/api/schema';
import { CorrectionPreview } from '@/components/charges/CorrectionPreview';
import { StudentCodesSection } from '@/components/codes/StudentCodesSection';
import {
  Button,
  FormScreen,
  navigateBack,
  omitCachedData,
  SectionHeader,
  useToast,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useGroupOptions } from '@/hooks/useGroups';
import { useMoney } from '@/hooks/useMoney';
import { useStudentSave } from '@/hooks/useStudentSave';
import { useStudent } from '@/hooks/useStudents';
import { createJoinChoice } from '@/utils/enrollmentChoice';

import { EditorLoader } from './EditorLoader';
import { StudentContactFields } from './StudentContactFields';
import { StudentDiscountFields } from './StudentDiscountFields';
import {
  affectsLedger,
  buildLedgerChanges,
  createStudentValues,
  type ParsedStudent,
  studentSchema,
} from './studentForm';
import { StudentFreezeFields } from './StudentFreezeFields';
import { StudentGroupFields } from './StudentGroupFields';

export function NewStudentScreen(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const groupsQuery = useGroupOptions();
  if (!groupId) return <StudentForm />;
  return (
    <EditorLoader title="New student" query={omitCachedData(groupsQuery)}>
      {(groups) => <StudentForm initialGroup={groups.find(({ id }) => id === groupId)} />}
    </EditorLoader>
  );
}

export function EditStudentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStudent(id);
  const [reloadCount, setReloadCount] = useState(0);
  const reload = (): void => void query.refetch().then(() => setReloadCount(reloadCount + 1));
  return (
    <EditorLoader title="Edit student" query={query}>
      {(student) => <StudentForm key={reloadCount} loadedStudent={student} onReload={reload} />}
    </EditorLoader>
  );
}

interface StudentFormProps {
  loadedStudent?: StudentDetail;
  initialGroup?: NamedReference;
  /** Starts the form again from the stored student. */
  onReload?: () => void;
}

function StudentForm({ loadedStudent, initialGroup, onReload }: StudentFormProps): ReactElement {
  // The form edits the student as first loaded, so that another admin's save is a conflict.
  const [student] = useState(loadedStudent);
  const { currency } = useMoney();
  const today = useToday();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(studentSchema),
    defaultValues: {
      ...createStudentValues(student),
      pendingJoins: initialGroup ? [{ ...createJoinChoice(today), group: initialGroup }] : [],
    },
  });
  const { control } = form;
  const changes = useWatch({
    control,
    compute: (values) => buildLedgerChanges(values, student, currency),
  });
  const needsPreview = changes !== undefined && affectsLedger(changes, student);
  const { change, saveStudent, hasConflict } = useStudentSave({
    student,
    changes,
    needsPreview,
    getContact: () => {
      const { fullName, phone, parentName, parentPhone } = form.getValues();
      return { fullName, phone, parentName, parentPhone };
    },
  });

  const submit = async ({ fullName }: ParsedStudent): Promise<boolean> => {
    const saved = await saveStudent();
    if (!saved) return false;
    toast.showSuccess(student ? 'Student saved' : `${fullName} added`);
    if (student) navigateBack();
    else router.replace(`/admin/students/${saved.id}`);
    return true;
  };

  return (
    <FormScreen
      title={student ? 'Edit student' : 'New student'}
      form={form}
      submitLabel="Save student"
      isSubmitDisabled={needsPreview && !change.canSave}
      onSubmit={submit}
      footer={
        hasConflict &&
        onReload && <Button label="Reload student" variant="secondary" onPress={onReload} />
      }
    >
      <StudentContactFields control={control} isNew={!student} />
      <StudentDiscountFields control={control} student={student} />
      {student?.isActive !== false && <StudentGroupFields control={control} student={student} />}
      <StudentFreezeFields control={control} student={student} />
      <CorrectionPreview change={change} />
      {student && (
        <>
          <SectionHeader title="Access codes" />
          <StudentCodesSection studentId={student.id} studentName={student.fullName} />
        </>
      )}
    </FormScreen>
  );
}
