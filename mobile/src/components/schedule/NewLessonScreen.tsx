import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { NamedReference } from '@/api/schema';
import { useDoubleBookingConfirmation } from '@/components/lessons/useDoubleBookingConfirmation';
import {
  DateField,
  ErrorState,
  FieldRow,
  FormScreen,
  type Option,
  SelectField,
  Text,
  TextField,
  TimeField,
  useToast,
} from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useGroupOptions } from '@/hooks/useGroups';
import { useTeacherOptions } from '@/hooks/useTeachers';
import { createRequiredTextSchema, optionalTextSchema } from '@/utils/formSchemas';

const schema = z.object({
  groupId: createRequiredTextSchema('Choose a group'),
  teacherId: optionalTextSchema,
  date: z.string(),
  startTime: createRequiredTextSchema('Choose a time'),
  durationMinutes: z.string().trim().regex(/^\d+$/, 'Enter whole minutes').transform(Number),
});

const wordings = {
  extra: {
    title: 'Extra lesson',
    submitLabel: 'Add lesson',
    hint: "It appears for the group's teacher, students and parents. Fees don't change.",
    success: 'Lesson added',
  },
  past: {
    title: 'Record a past lesson',
    submitLabel: 'Record lesson',
    hint: 'It counts as taught, also for a per-lesson salary. You can mark attendance next.',
    success: 'Lesson recorded. You can mark attendance now.',
  },
};

interface NewLessonScreenProps {
  kind: keyof typeof wordings;
  initialDate?: string;
  initialGroupId?: string;
}

export function NewLessonScreen({
  kind,
  initialDate,
  initialGroupId = '',
}: NewLessonScreenProps): ReactElement {
  const today = useToday();
  const toast = useToast();
  const groups = useGroupOptions();
  const teachers = useTeacherOptions();
  const saveWithConfirmation = useDoubleBookingConfirmation();
  const creation = useApi().useMutation('post', '/lessons');
  const wording = wordings[kind];
  const isDone = kind === 'past';
  const isDateAllowed = initialDate && (isDone ? initialDate < today : initialDate > today);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      groupId: initialGroupId,
      teacherId: '',
      date: isDateAllowed ? initialDate : today,
      startTime: '',
      durationMinutes: '60',
    },
  });
  const { control } = form;

  function saveLesson(values: z.output<typeof schema>): Promise<boolean> {
    return saveWithConfirmation(async (allowsDoubleBooking) => {
      const lesson = await creation.mutateAsync({
        body: { ...values, isDone, allowsDoubleBooking },
      });
      toast.showSuccess(wording.success);
      router.replace(`/staff/lessons/${lesson.id}`);
    });
  }

  return (
    <FormScreen
      title={wording.title}
      form={form}
      submitLabel={wording.submitLabel}
      onSubmit={saveLesson}
    >
      {groups.isLoadingError && <ErrorState error={groups.error} onRetry={groups.refetch} />}
      <SelectField
        control={control}
        name="groupId"
        label="Group"
        options={toOptions(groups.data)}
      />
      <SelectField
        control={control}
        name="teacherId"
        label="Teacher"
        options={[{ value: '', label: "The group's main teacher" }, ...toOptions(teachers.data)]}
      />
      <DateField
        control={control}
        name="date"
        label="Date"
        today={today}
        minDate={isDone ? undefined : today}
        maxDate={isDone ? today : undefined}
      />
      <FieldRow>
        <TimeField control={control} name="startTime" label="Start time" />
        <TextField
          control={control}
          name="durationMinutes"
          label="Minutes"
          keyboardType="number-pad"
        />
      </FieldRow>
      <Text variant="caption">{wording.hint}</Text>
    </FormScreen>
  );
}

function toOptions(references: NamedReference[] = []): Option<string>[] {
  return references.map(({ id, name }) => ({ value: id, label: name }));
}
