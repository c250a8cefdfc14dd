import type { ReactElement } from 'react';

import { QueryView, Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useExam } from '@/hooks/useExams';

import { ExamScoresForm } from './ExamScoresForm';

export function ExamScreen({ examId }: { examId: string }): ReactElement {
  const query = useExam(examId);
  // The form stays after a failed refetch, so that typed scores are not lost.
  if (query.data) return <ExamScoresForm detail={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title="Exam">
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={220} />
            <SkeletonList />
          </>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
