import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LessonScreen } from '@/components/lessons/LessonScreen';

export default function LessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonScreen lessonId={id} />;
}
