import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupListScreen } from '@/components/groups/GroupListScreen';

export default function GroupsRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return (
    <GroupListScreen
      filter={filter === 'noSchedule' || filter === 'archived' ? filter : 'active'}
      onFilterChange={(nextFilter) => router.setParams({ filter: nextFilter })}
    />
  );
}
