import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReenterPaymentScreen, TakePaymentScreen } from '@/components/payments/TakePaymentScreen';

export default function NewPaymentRoute(): ReactElement {
  const { studentId, voidedPaymentId } = useLocalSearchParams<{
    studentId?: string;
    voidedPaymentId?: string;
  }>();
  if (voidedPaymentId) return <ReenterPaymentScreen paymentId={voidedPaymentId} />;
  return <TakePaymentScreen initialStudentId={studentId} />;
}
