import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { LocalReminder, PushGateway, PushMessage, PushPermission } from '../types';

const CHANNEL_ID = 'lessons';
/** iOS drops scheduled notifications beyond this count. */
const MAX_SCHEDULED_COUNT = 64;

const targetSchema = z.object({
  courseId: z.guid(),
  lessonId: z.guid(),
  studentId: z.guid().optional(),
});

export function createExpoPushGateway(): PushGateway {
  // In the foreground the app shows its own banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Scheduling is several native calls. In sequence, a sign-out cannot leave reminders behind.
  let lastOperation: Promise<unknown> = Promise.resolve();
  function runInSequence(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async getDeviceToken() {
      await createAndroidChannel();
      // This rejects in Expo Go, and on a phone without Google Play services.
      const token = await Notifications.getDevicePushTokenAsync().catch(() => undefined);
      if (token?.type !== 'ios' && token?.type !== 'android') return undefined;
      return { platform: token.type, pushId: String(token.data) };
    },

    register: () => runInSequence(Notifications.cancelAllScheduledNotificationsAsync),

    unregister: () =>
      runInSequence(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        // This rejects offline, and where no token was issued. The server drops the token too.
        await Notifications.unregisterForNotificationsAsync().catch(() => undefined);
      }),

    scheduleReminders: (reminders) => runInSequence(() => replaceReminders(reminders)),

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(toMessage(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        handler(toMessage(response.notification));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

/** Android 13 shows no permission prompt before a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Lesson reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceReminders(reminders: LocalReminder[]): Promise<void> {
  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  const earliestReminders = reminders
    .filter((reminder) => reminder.deliverAt.getTime() > Date.now())
    .sort((first, second) => first.deliverAt.getTime() - second.deliverAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  for (const { title, body, deliverAt, target } of earliestReminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: deliverAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Android reports the status 'denied' before the first prompt, so `canAskAgain` decides. */
function toPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

/** A relay's custom fields arrive beside the content, in a place that depends on the platform. */
function toMessage({ request }: Notifications.Notification): PushMessage {
  const { content, trigger } = request;
  const pushTrigger = trigger && 'type' in trigger && trigger.type === 'push' ? trigger : undefined;
  const payload = { ...pushTrigger?.remoteMessage?.data, ...pushTrigger?.payload, ...content.data };
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    target: targetSchema.safeParse(payload).data,
  };
}
