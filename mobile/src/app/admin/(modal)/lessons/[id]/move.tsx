import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MoveLessonScreen } from '@/components/schedule/MoveLessonScreen';

export default function MoveLessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MoveLessonScreen lessonId={id} />;
}
