import type { AttendanceStatus, ProgressMark } from '@/api/schema';
import type { HeatmapDay } from '@/components/ui';

import { attendanceAppearances } from './attendanceAppearance';

const statusesBySeverity: AttendanceStatus[] = ['absent', 'late', 'present'];

/** Returns one day per date. A day with several lessons takes the colour of its worst mark. */
export function createHeatmapDays(marks: readonly ProgressMark[]): HeatmapDay[] {
  return [...new Set(marks.map((mark) => mark.date))].map((date) => {
    const dayMarks = marks.filter((mark) => mark.date === date);
    const worstStatus = statusesBySeverity.find((status) =>
      dayMarks.some((mark) => mark.status === status),
    );
    const label = dayMarks
      .map((mark) => `${attendanceAppearances[mark.status].label} in ${mark.groupName}`)
      .join(', ');
    return { ...attendanceAppearances[worstStatus ?? 'present'], date, label };
  });
}
