import type { ReactElement } from 'react';

import { GroupPicker } from '@/components/groups/GroupPicker';
import { TeacherPicker } from '@/components/teachers/TeacherPicker';
import { Chip, ChipRow, useDisclosure } from '@/components/ui';
import { useGroupOptions } from '@/hooks/useGroups';
import type { ScheduleFilter } from '@/hooks/useSchedule';
import { useTeacherOptions } from '@/hooks/useTeachers';

interface ScheduleFilterChipsProps {
  filter: ScheduleFilter;
  onChange: (filter: ScheduleFilter) => void;
  /** Absent while the schedule shows today. */
  onShowToday?: () => void;
}

export function ScheduleFilterChips({
  filter,
  onChange,
  onShowToday,
}: ScheduleFilterChipsProps): ReactElement {
  const teacherSheet = useDisclosure();
  const groupSheet = useDisclosure();
  const teacher = useTeacherOptions().data?.find(({ id }) => id === filter.teacherId);
  const group = useGroupOptions().data?.find(({ id }) => id === filter.groupId);
  return (
    <>
      <ChipRow>
        <Chip
          label={teacher?.name ?? 'Teacher'}
          isSelected={filter.teacherId !== undefined}
          hasMenu
          onPress={teacherSheet.open}
        />
        <Chip
          label={group?.name ?? 'Group'}
          isSelected={filter.groupId !== undefined}
          hasMenu
          onPress={groupSheet.open}
        />
        {onShowToday && <Chip label="Today" icon="today-outline" onPress={onShowToday} />}
      </ChipRow>
      <TeacherPicker
        isOpen={teacherSheet.isOpen}
        onClose={teacherSheet.close}
        noneLabel="All teachers"
        selectedId={filter.teacherId}
        onSelect={(selected) => onChange({ ...filter, teacherId: selected?.id })}
      />
      <GroupPicker
        isOpen={groupSheet.isOpen}
        onClose={groupSheet.close}
        noneLabel="All groups"
        selectedId={filter.groupId}
        onSelect={(selected) => onChange({ ...filter, groupId: selected?.id })}
      />
    </>
  );
}
