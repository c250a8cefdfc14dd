import type { ReactElement } from 'react';

import { RoleTabs } from '@/components/app/RoleTabs';

export default function TeacherTabsLayout(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { name: 'today', title: 'Today', icon: 'today' },
        { name: 'groups', title: 'Groups', icon: 'albums' },
        { name: 'salary', title: 'Salary', icon: 'wallet' },
        { name: 'settings', title: 'Settings', icon: 'settings' },
      ]}
    />
  );
}
