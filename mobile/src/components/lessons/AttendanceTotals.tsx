import type { ReactElement } from 'react';

import type { LessonStudent } from '@/api/schema';
import { StatRow } from '@/components/ui';
import { countStudents } from '@/utils/lessons';

export function AttendanceTotals({ roster }: { roster: LessonStudent[] }): ReactElement {
  return (
    <StatRow
      items={[
        { label: 'Present', value: countStudents(roster, 'present'), color: 'success' },
        { label: 'Late', value: countStudents(roster, 'late'), color: 'warning' },
        { label: 'Absent', value: countStudents(roster, 'absent'), color: 'danger' },
        { label: 'Unmarked', value: countStudents(roster, undefined) },
      ]}
    />
  );
}
