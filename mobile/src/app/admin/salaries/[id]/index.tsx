import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SalaryBreakdownScreen } from '@/components/salaries/SalaryBreakdownScreen';

export default function SalaryRoute(): ReactElement {
  const { id, month } = useLocalSearchParams<{ id: string; month?: string }>();
  return <SalaryBreakdownScreen membershipId={id} initialMonth={month} />;
}
