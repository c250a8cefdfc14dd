import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ImportTotals } from '@/api/schema';
import { Button, EmptyState, Screen } from '@/components/ui';
import { formatCount } from '@/utils/text';

import { ImportSummary } from './ImportSummary';

export function ImportResult({ totals }: { totals: ImportTotals }): ReactElement {
  const hasStudents = totals.studentCount > 0;
  return (
    <Screen
      title="Import students"
      footer={<Button label="See students" onPress={() => router.dismissTo('/admin/students')} />}
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={
          hasStudents
            ? `${formatCount(totals.studentCount, 'student')} imported`
            : 'Already imported'
        }
        message={
          hasStudents
            ? 'Their opening balances are on their statements.'
            : 'Everyone in this file is in the course, so nobody was added again.'
        }
      />
      {hasStudents && <ImportSummary totals={totals} />}
    </Screen>
  );
}
