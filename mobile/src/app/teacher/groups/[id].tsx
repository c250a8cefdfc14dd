import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TeachingGroupScreen } from '@/components/groups/TeachingGroupScreen';

export default function TeachingGroupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeachingGroupScreen groupId={id} />;
}
