import { useState, type ReactElement } from 'react';

import type { ExamDetail } from '@/api/schema';
import { navigateBack, QueryView, Screen, SkeletonCard, useToast } from '@/components/ui';
import { useExam, useUpdateExam } from '@/hooks/useExams';

import { ExamForm } from './ExamForm';

const screenTitle = 'Edit exam';

export function EditExamScreen({ examId }: { examId: string }): ReactElement {
  const query = useExam(examId);
  if (query.data) return <ExamEditor detail={query.data} />;
  return (
    <Screen variant="modal" title={screenTitle}>
      <QueryView query={query} skeleton={<SkeletonCard />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function ExamEditor({ detail }: { detail: ExamDetail }): ReactElement {
  // The version belongs to the values that the form started with, so a refetch must not replace it.
  const [{ exam, version }] = useState(detail);
  const updateExam = useUpdateExam(exam.id);
  const toast = useToast();
  return (
    <ExamForm
      title={screenTitle}
      submitLabel="Save exam"
      exam={exam}
      onSubmit={async (input) => {
        await updateExam({ ...input, version });
        toast.showSuccess('Exam saved');
        navigateBack();
      }}
    />
  );
}
