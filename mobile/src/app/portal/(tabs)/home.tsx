import type { ReactElement } from 'react';

import { PortalHomeScreen } from '@/components/portal/PortalHomeScreen';
import { PortalTab } from '@/components/portal/PortalTab';

export default function PortalHomeRoute(): ReactElement {
  return <PortalTab screen={PortalHomeScreen} />;
}
