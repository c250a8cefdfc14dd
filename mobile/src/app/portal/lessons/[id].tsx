import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PortalLessonScreen } from '@/components/portal/PortalLessonScreen';

export default function PortalLessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PortalLessonScreen lessonId={id} />;
}
