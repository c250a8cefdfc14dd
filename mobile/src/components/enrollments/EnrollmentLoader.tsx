import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { StudentDetail, StudentEnrollment } from '@/api/schema';
import { EditorLoader } from '@/components/students/EditorLoader';
import { EmptyState, Screen } from '@/components/ui';
import { useStudent } from '@/hooks/useStudents';

export interface EnrollmentFormProps {
  student: StudentDetail;
  enrollment: StudentEnrollment;
}

interface EnrollmentLoaderProps {
  title: string;
  Form: ComponentType<EnrollmentFormProps>;
}

/** Loads the enrollment that the route names, and shows `Form` for it. */
export function EnrollmentLoader({ title, Form }: EnrollmentLoaderProps): ReactElement {
  const { id, studentId } = useLocalSearchParams<{ id: string; studentId: string }>();
  return (
    <EditorLoader title={title} query={useStudent(studentId)}>
      {(student) => {
        const enrollment = student.enrollments.find((candidate) => candidate.id === id);
        return enrollment ? (
          <Form student={student} enrollment={enrollment} />
        ) : (
          <Screen variant="modal" title={title}>
            <EmptyState
              icon="albums"
              title="Not in this group"
              message="Go back and choose one of the student's groups."
            />
          </Screen>
        );
      }}
    </EditorLoader>
  );
}
