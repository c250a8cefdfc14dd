import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditGroupScreen } from '@/components/groups/editor/GroupEditorScreen';

export default function EditGroupRoute(): ReactElement {
  const { id, open } = useLocalSearchParams<{ id: string; open?: string }>();
  return <EditGroupScreen groupId={id} opensStudents={open === 'students'} />;
}
