import type { ReactElement } from 'react';

import { PortalScheduleScreen } from '@/components/portal/PortalScheduleScreen';
import { PortalTab } from '@/components/portal/PortalTab';

export default function PortalScheduleRoute(): ReactElement {
  return <PortalTab screen={PortalScheduleScreen} />;
}
