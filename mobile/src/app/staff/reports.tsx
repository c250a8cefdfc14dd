import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportsScreen } from '@/components/reports/ReportsScreen';

export default function ReportsRoute(): ReactElement {
  const params = useLocalSearchParams<{ type?: string; groupId?: string; month?: string }>();
  return <ReportsScreen link={params} />;
}
