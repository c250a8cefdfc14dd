import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useToast } from '@/components/ui';
import { useCreateExam } from '@/hooks/useExams';

import { ExamForm } from './ExamForm';

export function NewExamScreen({ groupId }: { groupId: string }): ReactElement {
  const createExam = useCreateExam(groupId);
  const toast = useToast();
  return (
    <ExamForm
      title="New exam"
      submitLabel="Create exam"
      onSubmit={async (input) => {
        const { exam } = await createExam(input);
        toast.showSuccess('Exam created');
        router.replace(`/staff/exams/${exam.id}`);
      }}
    />
  );
}
