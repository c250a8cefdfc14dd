import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewExamScreen } from '@/components/exams/NewExamScreen';

export default function NewExamRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <NewExamScreen groupId={groupId} />;
}
