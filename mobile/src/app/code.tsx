import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/components/codes/CodeEntryScreen';

export default function CodeEntryRoute(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <CodeEntryScreen key={String(code)} linkedCode={String(code)} />;
}
