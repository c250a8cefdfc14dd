import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditTeacherScreen } from '@/components/teachers/EditTeacherScreen';

export default function EditTeacherRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTeacherScreen membershipId={id} />;
}
