import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text, Touchable } from '@/components/ui';

const shortcuts = [
  { label: 'Teachers', icon: 'school', tone: 'info', path: '/admin/teachers' },
  { label: 'Schedule', icon: 'calendar', tone: 'success', path: '/admin/schedule' },
  { label: 'Reports', icon: 'document-text', tone: 'warning', path: '/staff/reports' },
  { label: 'Activity', icon: 'time', tone: 'accent', path: '/admin/activity' },
] as const;

/** Links to the admin screens that have no tab. */
export function Shortcuts(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {shortcuts.map(({ label, icon, tone, path }) => (
        <Touchable
          key={path}
          accessibilityLabel={label}
          className="min-w-[25%] grow items-center gap-1"
          onPress={() => router.push(path)}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="caption" color="text">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
