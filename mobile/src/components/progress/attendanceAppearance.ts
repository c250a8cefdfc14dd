import type { AttendanceStatus } from '@/api/schema';
import type { IconName, Tone } from '@/components/ui';

export const attendanceAppearances: Record<
  AttendanceStatus,
  { label: string; tone: Tone; icon: IconName }
> = {
  present: { label: 'Present', tone: 'success', icon: 'checkmark' },
  late: { label: 'Late', tone: 'warning', icon: 'time-outline' },
  absent: { label: 'Absent', tone: 'danger', icon: 'close' },
};
