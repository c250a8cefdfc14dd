import type { ReactElement } from 'react';

import { PortalBalanceScreen } from '@/components/portal/PortalBalanceScreen';
import { PortalTab } from '@/components/portal/PortalTab';

export default function PortalBalanceRoute(): ReactElement {
  return <PortalTab screen={PortalBalanceScreen} />;
}
