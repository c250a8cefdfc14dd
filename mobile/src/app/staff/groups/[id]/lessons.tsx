import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupLessonsScreen } from '@/components/lessons/GroupLessonsScreen';

export default function GroupLessonsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupLessonsScreen groupId={id} />;
}
