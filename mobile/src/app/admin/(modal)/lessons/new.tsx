import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewLessonScreen } from '@/components/schedule/NewLessonScreen';

export default function NewLessonRoute(): ReactElement {
  const { date, groupId } = useLocalSearchParams<{ date?: string; groupId?: string }>();
  return <NewLessonScreen kind="extra" initialDate={date} initialGroupId={groupId} />;
}
