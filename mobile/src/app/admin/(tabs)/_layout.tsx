import type { ReactElement } from 'react';

import { RoleTabs } from '@/components/app/RoleTabs';

export default function AdminTabsLayout(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { name: 'home', title: 'Home', icon: 'home' },
        { name: 'groups', title: 'Groups', icon: 'albums' },
        { name: 'students', title: 'Students', icon: 'people' },
        { name: 'finance', title: 'Finance', icon: 'wallet' },
        { name: 'settings', title: 'Settings', icon: 'settings' },
      ]}
    />
  );
}
