import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flattenPages } from '@/api/paging';
import type { InboxNotification, NotificationKind } from '@/api/schema';
import {
  Badge,
  EmptyState,
  type IconName,
  IconTile,
  ListRow,
  ListScreen,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useInbox, useMarkAsRead } from '@/hooks/useInbox';
import type { Tone } from '@/theme/tokens';
import { formatRelativeDate } from '@/utils/dates';

import { getLessonPath } from './lessonPath';

const appearances: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  reminder: { icon: 'alarm-outline', tone: 'accent' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  moved: { icon: 'calendar-outline', tone: 'warning' },
  restored: { icon: 'checkmark-circle-outline', tone: 'success' },
};

export function InboxScreen(): ReactElement {
  const { stage } = useSession();
  const today = useToday();
  const query = useInbox();
  const notifications = flattenPages(query.data);
  const newIds = useMarkAsRead(notifications);

  function renderNotification(notification: InboxNotification): ReactElement {
    return (
      <ListRow
        title={notification.title}
        subtitle={notification.body}
        leading={<IconTile {...appearances[notification.kind]} />}
        trailing={
          <View className="items-end gap-1">
            <Text variant="caption">{notification.time}</Text>
            {newIds.has(notification.id) && <Badge label="New" tone="accent" />}
          </View>
        }
        onPress={() => router.push(getLessonPath(notification.target, stage))}
      />
    );
  }

  return (
    <ListScreen
      title="Notifications"
      query={query}
      items={notifications}
      keyExtractor={({ id }) => String(id)}
      getSectionTitle={({ date }) => formatRelativeDate(date, today)}
      renderItem={renderNotification}
      empty={
        <EmptyState
          icon="notifications"
          title="No notifications yet"
          message="Lesson reminders and changes to your schedule will appear here."
          action={{
            label: 'Reminder settings',
            onPress: () => router.dismissTo(`/${stage}/settings`),
          }}
        />
      }
    />
  );
}
