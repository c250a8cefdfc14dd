import type { ReactElement } from 'react';

import { FreezeScreen } from '@/components/enrollments/FreezeScreen';

export default function UnfreezeRoute(): ReactElement {
  return <FreezeScreen mode="unfreeze" />;
}
