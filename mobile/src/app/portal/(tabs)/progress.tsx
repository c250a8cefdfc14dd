import type { ReactElement } from 'react';

import { PortalProgressScreen } from '@/components/portal/PortalProgressScreen';
import { PortalTab } from '@/components/portal/PortalTab';

export default function PortalProgressRoute(): ReactElement {
  return <PortalTab screen={PortalProgressScreen} />;
}
