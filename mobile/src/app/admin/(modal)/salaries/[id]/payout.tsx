import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordPayoutScreen } from '@/components/salaries/RecordPayoutScreen';

export default function PayoutRoute(): ReactElement {
  const { id, month } = useLocalSearchParams<{ id: string; month?: string }>();
  return <RecordPayoutScreen membershipId={id} month={month} />;
}
