import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, ListScreen } from '@/components/ui';
import { useTeachingGroups } from '@/hooks/useGroups';

import { GroupCard, GroupCardsSkeleton } from './GroupCard';

export function TeachingGroupListScreen(): ReactElement {
  const query = useTeachingGroups();
  return (
    <ListScreen
      variant="tab"
      title="Groups"
      query={query}
      items={query.data?.items}
      isCarded={false}
      keyExtractor={(group) => group.id}
      renderItem={(group) => (
        <GroupCard group={group} onPress={() => router.push(`/teacher/groups/${group.id}`)} />
      )}
      skeleton={<GroupCardsSkeleton />}
      empty={
        <EmptyState
          icon="albums"
          title="No groups yet"
          message="Ask your course's admin to add you to a group. It will appear here."
        />
      }
    />
  );
}
