import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditSplitScreen } from '@/components/payments/EditSplitScreen';

export default function EditSplitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSplitScreen paymentId={id} />;
}
