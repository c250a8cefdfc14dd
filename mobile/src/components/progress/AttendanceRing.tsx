import type { ReactElement } from 'react';

import type { ProgressAttendance } from '@/api/schema';
import { Ring } from '@/components/ui';
import { formatRoundedPercent, FULL_BASIS_POINTS } from '@/utils/percent';

interface AttendanceRingProps {
  attendance: ProgressAttendance | undefined;
  size?: number;
  hasCaption?: boolean;
}

export function AttendanceRing({
  attendance,
  size,
  hasCaption = true,
}: AttendanceRingProps): ReactElement | null {
  if (!attendance) return null;
  const { rateBasisPoints } = attendance;
  return (
    <Ring
      size={size}
      fraction={(rateBasisPoints ?? 0) / FULL_BASIS_POINTS}
      label={rateBasisPoints === undefined ? '–' : formatRoundedPercent(rateBasisPoints)}
      caption={hasCaption ? 'attended' : undefined}
    />
  );
}
