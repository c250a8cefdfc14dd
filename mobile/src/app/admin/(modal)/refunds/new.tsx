import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RefundFormScreen } from '@/components/refunds/RefundFormScreen';

export default function NewRefundRoute(): ReactElement {
  const { studentId, chargeId } = useLocalSearchParams<{ studentId: string; chargeId?: string }>();
  return <RefundFormScreen studentId={studentId} chargeId={chargeId} />;
}
