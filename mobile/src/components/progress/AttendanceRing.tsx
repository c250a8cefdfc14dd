import type { ReactElement } from 'react';

import type { ProgressAttendance } from '@/api/schema';
import { Ring } from '@/components/ui';
import { formatRoundedPercent, fullBasisPoints } from '@/utils/percent';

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
      fraction={(rateBasisPoints ?? 0) / fullBasisPoints}
      label={rateBasisPoints === undefined ? '–' : formatRoundedPercent(rateBasisPoints)}
      caption={hasCaption ? 'attended' : undefined}
    />
  );
}
