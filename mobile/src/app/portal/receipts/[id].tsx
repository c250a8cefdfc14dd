import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PortalReceiptScreen } from '@/components/portal/PortalReceiptScreen';

export default function PortalReceiptRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PortalReceiptScreen paymentId={id} />;
}
