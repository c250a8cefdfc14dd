import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useInboxSummary } from '@/hooks/useInbox';

export function InboxButton(): ReactElement {
  const unreadCount = useInboxSummary().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      hasDot={unreadCount > 0}
      onPress={() => router.push('/inbox')}
    />
  );
}
