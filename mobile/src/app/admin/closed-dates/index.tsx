import type { ReactElement } from 'react';

import { ClosedDatesScreen } from '@/components/schedule/ClosedDatesScreen';

export default function ClosedDatesRoute(): ReactElement {
  return <ClosedDatesScreen />;
}
