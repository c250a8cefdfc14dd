import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { CourseInput } from '@/api/schema';
import { CourseFields, courseSchema } from '@/components/accounts/CourseFields';
import { FormScreen, IconTile, ListCard, ListRow, useDisclosure, useToast } from '@/components/ui';
import { useMembership } from '@/hooks/useCourse';
import { useUpdateCourse } from '@/hooks/useCourses';

import { DeleteCourseSheet } from './DeleteCourseSheet';

export function CourseDetailsScreen(): ReactElement {
  const membership = useMembership();
  // A live update must not advance the version under an open editor.
  const [course] = useState(membership.course);
  const updateCourse = useUpdateCourse();
  const toast = useToast();
  const deleteSheet = useDisclosure();
  const initialValues = {
    name: course.name,
    currency: course.currency.code,
    timeZone: course.timeZone,
  };
  const form = useForm({ resolver: zodResolver(courseSchema), defaultValues: initialValues });

  async function saveCourse(input: CourseInput): Promise<void> {
    await updateCourse({ ...input, version: course.version });
    toast.showSuccess('Course saved');
    router.back();
  }

  return (
    <FormScreen title="Course details" form={form} submitLabel="Save course" onSubmit={saveCourse}>
      <CourseFields
        form={form}
        initialValues={initialValues}
        isCurrencyFixed={membership.isCurrencyFixed}
      />
      <ListCard>
        <ListRow
          title="Delete course"
          titleColor="danger"
          subtitle="With all of its students, lessons and payments"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          onPress={deleteSheet.open}
        />
      </ListCard>
      <DeleteCourseSheet
        courseName={membership.course.name}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
      />
    </FormScreen>
  );
}
