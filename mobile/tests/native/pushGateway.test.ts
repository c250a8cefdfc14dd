import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushGateway } from '@/services/native/pushGateway';
import type { LocalReminder } from '@/services/types';

import { createTestUuid } from '../support/fixtures';

let mockScheduledTitles: string[] = [];

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: async (request: { content: { title: string } }) => {
    mockScheduledTitles.push(request.content.title);
  },
  cancelAllScheduledNotificationsAsync: async () => {
    mockScheduledTitles = [];
  },
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const gateway = createExpoPushGateway();
const target = { courseId: createTestUuid(1), lessonId: createTestUuid(2) };

function createReminder(minutesFromNow: number): LocalReminder {
  const deliverAt = new Date(Date.now() + minutesFromNow * 60_000);
  return { title: String(minutesFromNow), body: '', target, deliverAt };
}

test('schedules the 64 earliest future reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => createReminder(68 - index));

  await gateway.scheduleReminders(reminders);

  expect(mockScheduledTitles).toEqual(Array.from({ length: 64 }, (_, index) => String(index + 1)));
});

test('registering for remote pushes cancels the local reminders', async () => {
  await gateway.scheduleReminders([createReminder(5)]);

  await gateway.register({ platform: 'ios', pushId: 'token' });

  expect(mockScheduledTitles).toEqual([]);
});

test('unregistering while reminders are being scheduled leaves none', async () => {
  const scheduling = gateway.scheduleReminders([createReminder(5), createReminder(10)]);

  await Promise.all([scheduling, gateway.unregister()]);

  expect(mockScheduledTitles).toEqual([]);
});

test('creates a channel for the permission prompt on Android only', async () => {
  jest.mocked(Notifications.setNotificationChannelAsync).mockClear();

  await gateway.requestPermission();

  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  { status: 'granted', granted: true, canAskAgain: true, expected: 'granted' },
  { status: 'denied', granted: false, canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', granted: false, canAskAgain: false, expected: 'denied' },
])('status $status with canAskAgain $canAskAgain is $expected', async (testCase) => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(testCase);

  expect(await gateway.getPermission()).toBe(testCase.expected);
});

test('has no device token where asking for one throws', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error('Expo Go'));

  expect(await gateway.getDeviceToken()).toBeUndefined();
});

test.each([
  { source: 'a local reminder', data: target, trigger: null },
  { source: 'an APNs push', data: undefined, trigger: { type: 'push', payload: target } },
  { source: 'an FCM push', data: {}, trigger: { type: 'push', remoteMessage: { data: target } } },
])('reads the lesson from $source that launched the app', ({ data, trigger }) => {
  const content = { title: 'IELTS starts at 10:00', body: 'Tuesday', data };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
    notification: { request: { content, trigger } },
  });
  const handler = jest.fn();

  gateway.onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ title: content.title, body: content.body, target });
});
