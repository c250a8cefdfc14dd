import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars, getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { CourseInput } from '@/api/schema';
import { FormScreen, Text } from '@/components/ui';
import { useCreateCourse } from '@/hooks/useCourses';

import { CourseFields, courseSchema } from './CourseFields';

function getDeviceDefaults(): CourseInput {
  return {
    name: '',
    currency: getLocales()[0].currencyCode ?? 'USD',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}

export function CreateCourseScreen(): ReactElement {
  const createCourse = useCreateCourse();
  const [initialValues] = useState(getDeviceDefaults);
  const form = useForm({ resolver: zodResolver(courseSchema), defaultValues: initialValues });

  return (
    <FormScreen title="New course" form={form} submitLabel="Create course" onSubmit={createCourse}>
      <Text color="muted">You will be its admin, and can invite teachers afterwards.</Text>
      <CourseFields form={form} initialValues={initialValues} />
    </FormScreen>
  );
}
