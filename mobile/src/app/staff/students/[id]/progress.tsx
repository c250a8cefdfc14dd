import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StudentProgressScreen } from '@/components/progress/StudentProgressScreen';

export default function StudentProgressRoute(): ReactElement {
  const { id, groupId } = useLocalSearchParams<{ id: string; groupId?: string }>();
  return <StudentProgressScreen studentId={id} groupId={groupId || undefined} />;
}
