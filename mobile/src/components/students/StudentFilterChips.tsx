import type { ReactElement } from 'react';

import type { StudentCounts, StudentFilter } from '@/api/schema';
import { GroupPicker } from '@/components/groups/GroupPicker';
import { Chip, ChipRow, useDisclosure } from '@/components/ui';
import { useGroupOptions } from '@/hooks/useGroups';

interface StudentFilterChipsProps {
  filter: StudentFilter;
  groupId: string | undefined;
  counts: StudentCounts | undefined;
  onChange: (change: { filter: StudentFilter } | { groupId: string | undefined }) => void;
}

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count.toLocaleString()}` : label;
}

export function StudentFilterChips({
  filter,
  groupId,
  counts,
  onChange,
}: StudentFilterChipsProps): ReactElement {
  const picker = useDisclosure();
  const groupName = useGroupOptions().data?.find(({ id }) => id === groupId)?.name;
  const renderChip = (value: StudentFilter, label: string): ReactElement => (
    <Chip label={label} isSelected={filter === value} onPress={() => onChange({ filter: value })} />
  );

  return (
    <>
      <ChipRow>
        {renderChip('active', appendCount('All', counts?.activeCount))}
        {renderChip('debt', appendCount('In debt', counts?.debtCount))}
        <Chip
          label={groupName ?? 'Group'}
          isSelected={groupId !== undefined}
          hasMenu
          onPress={picker.open}
        />
        {renderChip('archived', 'Archived')}
      </ChipRow>
      <GroupPicker
        isOpen={picker.isOpen}
        selectedId={groupId}
        noneLabel="All groups"
        onSelect={(group) => onChange({ groupId: group?.id })}
        onClose={picker.close}
      />
    </>
  );
}
