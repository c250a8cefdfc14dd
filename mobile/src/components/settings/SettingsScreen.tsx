import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { InboxButton } from '@/components/notifications/InboxButton';
import { Screen, SectionHeader, SegmentedControl, Text } from '@/components/ui';
import { type ThemePreference, useTheme } from '@/contexts/ThemeContext';
import { useAccount } from '@/hooks/useCourse';

import { AccountSection } from './AccountSection';
import { CourseSection } from './CourseSection';
import { NotificationSection } from './NotificationSection';
import { ProfileCard } from './ProfileCard';

const themeOptions: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const isStaff = useAccount().kind === 'user';
  const { preference, setPreference } = useTheme();

  return (
    <Screen
      variant="tab"
      title="Settings"
      actions={<InboxButton />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ProfileCard />
      {isStaff && <CourseSection />}
      <NotificationSection />
      <SectionHeader title="Appearance" />
      <SegmentedControl options={themeOptions} value={preference} onChange={setPreference} />
      <AccountSection canDeleteAccount={isStaff} />
      <Text variant="caption" align="center">
        Classtally {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
