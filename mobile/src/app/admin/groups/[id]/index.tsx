import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupDetailScreen } from '@/components/groups/GroupDetailScreen';

export default function GroupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupDetailScreen groupId={id} />;
}
