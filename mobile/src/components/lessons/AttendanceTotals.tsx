import type { ReactElement } from 'react';

import type { AttendanceStatus, LessonStudent } from '@/api/schema';
import { attendanceAppearances } from '@/components/progress/attendanceAppearance';
import { StatRow } from '@/components/ui';
import { countStudents } from '@/utils/lessons';

const statuses: AttendanceStatus[] = ['present', 'late', 'absent'];

export function AttendanceTotals({ roster }: { roster: LessonStudent[] }): ReactElement {
  const markedItems = statuses.map((status) => {
    const { label, tone } = attendanceAppearances[status];
    return { label, value: countStudents(roster, status), color: tone };
  });
  return (
    <StatRow
      items={[...markedItems, { label: 'Unmarked', value: countStudents(roster, undefined) }]}
    />
  );
}
