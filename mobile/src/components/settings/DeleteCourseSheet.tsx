import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner, Button, Sheet, Text, TextField, useFormSubmit, useToast } from '@/components/ui';
import { useDeleteCourse } from '@/hooks/useCourses';
import { createRequiredTextSchema } from '@/utils/formSchemas';

const confirmationSchema = z.object({
  name: createRequiredTextSchema("Type the course's name to confirm"),
});

interface DeleteCourseSheetProps {
  courseName: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteCourseSheet({
  courseName,
  isOpen,
  onClose,
}: DeleteCourseSheetProps): ReactElement {
  const deleteCourse = useDeleteCourse();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(confirmationSchema), defaultValues: { name: '' } });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async ({ name }) => {
    await deleteCourse(name);
    toast.showSuccess(`${courseName} was deleted`);
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Delete this course?"
      footer={
        <Button
          label="Delete for good"
          variant="danger"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="muted">
        Every student, lesson, payment and salary record is deleted, and teachers, students and
        parents lose access. This cannot be undone.
      </Text>
      <TextField
        control={form.control}
        name="name"
        label="Name of the course"
        hint={`Type “${courseName}” to confirm.`}
        autoCorrect={false}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
