import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SyllabusScreen } from '@/components/syllabus/SyllabusScreen';

export default function SyllabusRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SyllabusScreen groupId={id} />;
}
