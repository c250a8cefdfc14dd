import type { ReactElement } from 'react';

import { OverdueLessonsScreen } from '@/components/schedule/OverdueLessonsScreen';

export default function OverdueLessonsRoute(): ReactElement {
  return <OverdueLessonsScreen />;
}
