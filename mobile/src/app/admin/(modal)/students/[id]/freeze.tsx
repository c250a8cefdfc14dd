import type { ReactElement } from 'react';

import { FreezeScreen } from '@/components/enrollments/FreezeScreen';

export default function FreezeRoute(): ReactElement {
  return <FreezeScreen mode="freeze" />;
}
