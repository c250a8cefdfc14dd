import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TeacherDetailScreen } from '@/components/teachers/TeacherDetailScreen';

export default function TeacherRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeacherDetailScreen membershipId={id} />;
}
