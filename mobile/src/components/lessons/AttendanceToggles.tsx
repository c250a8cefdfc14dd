import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AttendanceStatus } from '@/api/schema';
import { attendanceAppearances } from '@/components/progress/attendanceAppearance';
import { Icon, Touchable } from '@/components/ui';
import { joinClassNames } from '@/utils/text';

interface AttendanceTogglesProps {
  studentName: string;
  value?: AttendanceStatus;
  disabled: boolean;
  /** Fills the row. In Yoga a growing child also widens a parent that should fit its content. */
  isStretched: boolean;
  /** Receives undefined when the selected toggle is tapped again. */
  onChange: (status: AttendanceStatus | undefined) => void;
}

const toggles: { status: AttendanceStatus; selectedClassName: string }[] = [
  { status: 'present', selectedClassName: 'bg-success' },
  { status: 'late', selectedClassName: 'bg-warning' },
  { status: 'absent', selectedClassName: 'bg-danger' },
];

export function AttendanceToggles({
  studentName,
  value,
  disabled,
  isStretched,
  onChange,
}: AttendanceTogglesProps): ReactElement {
  return (
    <View
      accessibilityRole="radiogroup"
      className={joinClassNames('flex-row gap-1', isStretched && 'grow')}
    >
      {toggles.map(({ status, selectedClassName }) => {
        const isSelected = status === value;
        return (
          <Touchable
            key={status}
            haptic
            disabled={disabled}
            accessibilityRole="radio"
            accessibilityLabel={`${studentName} ${status}`}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undefined : status)}
            className={joinClassNames(
              'h-11 w-11 items-center justify-center rounded-tile',
              isStretched && 'grow',
              isSelected ? selectedClassName : 'bg-surface',
              disabled && !isSelected && 'opacity-30',
            )}
          >
            <Icon
              name={attendanceAppearances[status].icon}
              color={isSelected ? 'onTone' : 'muted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
