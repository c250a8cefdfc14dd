import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditExamScreen } from '@/components/exams/EditExamScreen';

export default function EditExamRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditExamScreen examId={id} />;
}
