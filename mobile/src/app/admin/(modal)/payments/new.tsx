import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReenterPaymentScreen, TakePaymentScreen } from '@/components/payments/TakePaymentScreen';

export default function NewPaymentRoute(): ReactElement {
  const { studentId, voidedPaymentId, manualSplit } = useLocalSearchParams<{
    studentId?: string;
    voidedPaymentId?: string;
    manualSplit?: string;
  }>();
  if (voidedPaymentId) {
    return <ReenterPaymentScreen paymentId={voidedPaymentId} manualSplit={manualSplit} />;
  }
  return <TakePaymentScreen initialStudentId={studentId} />;
}
