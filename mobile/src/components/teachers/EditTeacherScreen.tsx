import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { TeacherDetail } from '@/api/schema';
import { EditorLoader } from '@/components/students/EditorLoader';
import { FormScreen, MonthField, omitCachedData, useConfirm, useToast } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useCurrentMonth, useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { useTeacher } from '@/hooks/useTeachers';
import { formatMonth } from '@/utils/dates';
import { describeSalaryTerms } from '@/utils/salaries';

import { TeacherFields } from './TeacherFields';
import { createTeacherSchema, getTeacherValues, type TeacherFormResult } from './teacherForm';

const title = 'Edit teacher';

export function EditTeacherScreen({ membershipId }: { membershipId: string }): ReactElement {
  return (
    <EditorLoader title={title} query={omitCachedData(useTeacher(membershipId))}>
      {(detail) => <EditTeacherForm latestDetail={detail} />}
    </EditorLoader>
  );
}

function EditTeacherForm({ latestDetail }: { latestDetail: TeacherDetail }): ReactElement {
  // A refetch must not replace the version that the edits are based on.
  const [{ teacher, salaryPeriods }] = useState(latestDetail);
  const { currency } = useMoney();
  const today = useToday();
  const currentMonth = useCurrentMonth();
  const confirm = useConfirm();
  const toast = useToast();
  const update = useApi().useMutation('put', '/teachers/{id}');
  const form = useForm({
    resolver: zodResolver(createTeacherSchema(currency)),
    defaultValues: getTeacherValues(teacher, currentMonth, currency),
  });
  const hasPlannedTerms = salaryPeriods.some(({ fromMonth = '' }) => fromMonth > currentMonth);
  const { dirtyFields } = form.formState;
  const hasSalaryChange =
    Object.values(dirtyFields.salary ?? {}).includes(true) || dirtyFields.salaryFromMonth;

  async function saveTeacher(values: TeacherFormResult): Promise<boolean> {
    const { salaryTerms: terms, salaryFromMonth: fromMonth, ...fields } = values;
    if (fromMonth < currentMonth) {
      const isConfirmed = await confirm({
        title: 'Recalculate past salaries?',
        message: `Every month from ${formatMonth(fromMonth)} changes to: ${describeSalaryTerms(terms, currency)}. Payouts stay as recorded.`,
        confirmLabel: 'Recalculate',
      });
      if (!isConfirmed) return false;
    }
    await update.mutateAsync({
      params: { path: { id: teacher.id } },
      body: {
        ...fields,
        salaryChange: hasSalaryChange ? { fromMonth, terms } : undefined,
        version: teacher.version,
      },
    });
    toast.showSuccess('Teacher saved');
    router.back();
    return true;
  }

  return (
    <FormScreen title={title} form={form} submitLabel="Save teacher" onSubmit={saveTeacher}>
      <TeacherFields control={form.control} hasSignedIn={teacher.hasSignedIn} />
      <MonthField
        control={form.control}
        name="salaryFromMonth"
        label="Salary applies from"
        hint={
          hasPlannedTerms
            ? 'Earlier months stay as they were. The change planned for a later month is replaced.'
            : 'Earlier months stay as they were.'
        }
        today={today}
      />
    </FormScreen>
  );
}
