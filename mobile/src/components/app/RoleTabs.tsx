import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { createTabIcon, TabBar } from '@/components/ui';

interface RoleTabsProps {
  tabs: { name: string; title: string; icon: Parameters<typeof createTabIcon>[0] }[];
}

export function RoleTabs({ tabs }: RoleTabsProps): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen key={name} name={name} options={{ title, tabBarIcon: createTabIcon(icon) }} />
      ))}
    </Tabs>
  );
}
