import type { ReactElement } from 'react';

import { SyncScreen } from '@/components/lessonSync/SyncScreen';

export default function SyncRoute(): ReactElement {
  return <SyncScreen />;
}
