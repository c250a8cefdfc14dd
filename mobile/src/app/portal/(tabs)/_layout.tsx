import type { ReactElement } from 'react';

import { RoleTabs } from '@/components/app/RoleTabs';

export default function PortalTabsLayout(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { name: 'home', title: 'Home', icon: 'home' },
        { name: 'schedule', title: 'Schedule', icon: 'calendar' },
        { name: 'progress', title: 'Progress', icon: 'ribbon' },
        { name: 'balance', title: 'Balance', icon: 'wallet' },
        { name: 'settings', title: 'Settings', icon: 'settings' },
      ]}
    />
  );
}
