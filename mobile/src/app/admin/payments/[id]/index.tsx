import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReceiptScreen } from '@/components/payments/ReceiptScreen';

export default function ReceiptRoute(): ReactElement {
  const { id, status } = useLocalSearchParams<{ id: string; status?: string }>();
  return <ReceiptScreen paymentId={id} isJustSaved={status === 'saved'} />;
}
