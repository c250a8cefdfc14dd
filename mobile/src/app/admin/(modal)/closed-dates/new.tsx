import type { ReactElement } from 'react';

import { CloseDatesScreen } from '@/components/schedule/CloseDatesScreen';

export default function CloseDatesRoute(): ReactElement {
  return <CloseDatesScreen />;
}
