import type { InboxNotification, NotificationDelivery, NotificationSettings } from '@/api/schema';

import { createTestUuid, TEST_TODAY, testCourse } from './fixtures';
import { InMemoryServer } from './testServices';

export const testNotification: InboxNotification = {
  id: 7,
  kind: 'reminder',
  title: 'IELTS Express starts at 10:00',
  body: 'Tuesday, 16 March · Northside School',
  target: { courseId: testCourse.id, lessonId: createTestUuid(1) },
  date: TEST_TODAY,
  time: '09:30',
  isRead: false,
};

/** Returns a server with an empty inbox that stores the notification preferences. */
export function createNotificationServer(delivery: NotificationDelivery = 'push'): InMemoryServer {
  const settings: NotificationSettings = {
    delivery,
    preferences: { remindersEnabled: true, changesEnabled: true, leadMinutes: 30 },
  };
  const server = new InMemoryServer();
  server.respond('get', '/notification-preferences', settings);
  server.handle('put', '/notification-preferences', ({ body }) =>
    Object.assign(settings, { preferences: body }),
  );
  server.respond('get', '/notifications', { items: [], unreadCount: 0 });
  server.respond('post', '/notifications/read', undefined);
  server.respond('put', '/device-token', undefined);
  return server;
}
