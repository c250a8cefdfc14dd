import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import {
  type ProgressFilter,
  useProgressRefresh,
  useStudentProgress,
} from '@/hooks/useStudentProgress';

import { StudentProgressSection } from './StudentProgressSection';

export function StudentProgressScreen(filter: Omit<ProgressFilter, 'month'>): ReactElement {
  const student = useStudentProgress(filter).data?.student;
  return (
    <Screen title={student?.name ?? 'Progress'} onRefresh={useProgressRefresh()}>
      <StudentProgressSection {...filter} />
    </Screen>
  );
}
