import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupCodesScreen } from '@/components/codes/GroupCodesScreen';

export default function GroupCodesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupCodesScreen groupId={id} />;
}
