import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui';
import { usePushPermission } from '@/hooks/useNotificationSettings';

export function PermissionBanner(): ReactElement | null {
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are turned off"
        message="Reminders still appear inside the app. Tap to allow them in your phone's settings."
        onPress={() => void Linking.openSettings()}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="accent"
        icon="notifications"
        title="Allow notifications"
        message="Get reminders even when the app is closed."
        onPress={() => requestPermission()}
      />
    );
  }
  return null;
}
