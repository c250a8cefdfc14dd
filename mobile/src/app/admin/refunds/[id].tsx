import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RefundDetailScreen } from '@/components/refunds/RefundDetailScreen';

export default function RefundRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RefundDetailScreen refundId={id} />;
}
