import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExamListScreen } from '@/components/exams/ExamListScreen';

export default function ExamListRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExamListScreen groupId={id} />;
}
