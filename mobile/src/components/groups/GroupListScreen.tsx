import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { GroupFilter, GroupSummary } from '@/api/schema';
import { Chip, ChipRow, EmptyState, IconButton, ListScreen, SearchField } from '@/components/ui';
import { useGroups } from '@/hooks/useGroups';
import { useMoney } from '@/hooks/useMoney';
import { matchesSearch } from '@/utils/text';

import { GroupCard, GroupCardsSkeleton } from './GroupCard';

interface GroupListScreenProps {
  filter: GroupFilter;
  onFilterChange: (filter: GroupFilter) => void;
}

function openNewGroup(): void {
  router.push('/admin/groups/new');
}

const emptyStates: Record<GroupFilter, ReactElement> = {
  active: (
    <EmptyState
      icon="albums"
      title="Create your first group"
      message="Give it a fee and weekly times. Lessons and monthly charges follow on their own."
      action={{ label: 'Create group', icon: 'add', onPress: openNewGroup }}
    />
  ),
  noSchedule: (
    <EmptyState icon="checkmark-circle" tone="success" title="Every group has a schedule" />
  ),
  archived: (
    <EmptyState
      icon="archive"
      title="No archived groups"
      message="Archive a group when it ends. Its history and debts stay."
    />
  ),
};

function listTeacherNames(group: GroupSummary): string[] {
  return group.teachers.map((teacher) => teacher.displayName);
}

export function GroupListScreen({ filter, onFilterChange }: GroupListScreenProps): ReactElement {
  const { formatMoney } = useMoney();
  const [searchText, setSearchText] = useState('');
  const query = useGroups(filter);
  // The active list is already cached, so the chips keep their counts while another list loads.
  const activeQuery = useGroups('active');
  const counts = query.data ?? activeQuery.data;
  const chips = [
    { value: 'active', label: 'All', count: counts?.activeCount },
    { value: 'noSchedule', label: 'No schedule', count: counts?.noScheduleCount },
    { value: 'archived', label: 'Archived', count: counts?.archivedCount },
  ] as const;
  const isNewCourse = filter === 'active' && counts?.activeCount === 0 && !counts.archivedCount;

  return (
    <ListScreen
      variant="tab"
      title="Groups"
      actions={<IconButton icon="add" label="New group" variant="primary" onPress={openNewGroup} />}
      toolbar={
        !isNewCourse && (
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder="Name, subject or teacher"
            />
            <ChipRow>
              {chips.map(({ value, label, count }) => (
                <Chip
                  key={value}
                  label={count ? `${label} ${count}` : label}
                  isSelected={filter === value}
                  onPress={() => onFilterChange(value)}
                />
              ))}
            </ChipRow>
          </>
        )
      }
      query={query}
      items={query.data?.items.filter((group) =>
        matchesSearch(
          [group.name, group.subject, ...listTeacherNames(group)].join(' '),
          searchText,
        ),
      )}
      isCarded={false}
      keyExtractor={(group) => group.id}
      renderItem={(group) => (
        <GroupCard
          group={{ ...group, teacherNames: listTeacherNames(group) }}
          fee={formatMoney(group.monthlyFeeMinor)}
          onPress={() => router.push(`/admin/groups/${group.id}`)}
        />
      )}
      skeleton={<GroupCardsSkeleton />}
      empty={
        searchText ? (
          <EmptyState
            icon="search"
            title="No groups found"
            message="Check the spelling, or try another filter."
            secondaryAction={{ label: 'Clear search', onPress: () => setSearchText('') }}
          />
        ) : (
          emptyStates[filter]
        )
      }
    />
  );
}
