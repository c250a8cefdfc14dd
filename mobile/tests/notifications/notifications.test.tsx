import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestMembership, createTestUuid, renderApp, testCourse } from '../support';
import { createNotificationServer, testNotification } from '../support/notificationFixtures';

const { title, body, target } = testNotification;
const lessonPath = `/staff/lessons/${target.lessonId}`;
const unreadPage = { items: [testNotification], unreadCount: 1 };

describe('delivery', () => {
  test('push delivery registers the token and asks for no local reminders', async () => {
    const server = createNotificationServer('push');
    server.respond('get', '/reminders', { items: [] });
    const { pushGateway } = await renderApp('/inbox', { role: 'teacher', server });

    await waitFor(() => expect(server.getRequests('put', '/device-token')).toHaveLength(1));

    const [request] = server.getRequests('put', '/device-token');
    expect(request?.body.token).toBe(pushGateway.registeredToken?.pushId);
    expect(server.getRequests('get', '/reminders')).toEqual([]);
  });

  test("local delivery schedules by the server's clock and registers no token", async () => {
    const server = createNotificationServer('local');
    const remindAt = '2027-03-16T10:40:00Z';
    server.respond('get', '/reminders', { items: [{ title, body, target, remindAt }] });
    const { pushGateway } = await renderApp('/inbox', { role: 'teacher', server });

    await waitFor(() => expect(pushGateway.reminders).toHaveLength(1));

    const delayMs = Number(pushGateway.reminders[0]?.deliverAt) - Date.now();
    expect(Math.round(delayMs / 60_000)).toBe(60);
    expect(server.getRequests('put', '/device-token')).toEqual([]);
  });

  test('a parent is asked for the permission on first use', async () => {
    const { pushGateway } = await renderApp('/inbox', {
      role: 'parent',
      server: createNotificationServer(),
      arrange: (environment) => (environment.pushGateway.permission = 'undetermined'),
    });

    await waitFor(() => expect(pushGateway.permission).toBe('granted'));
  });
});

describe('opening a notification', () => {
  test('a tap opens the lesson', async () => {
    const { pushGateway, getPath } = await renderApp('/teacher/settings', { role: 'teacher' });
    await screen.findByText('Appearance');

    act(() => pushGateway.tapMessage(testNotification));

    await waitFor(() => expect(getPath()).toBe(lessonPath));
  });

  test("a tap on another course's lesson switches to that course", async () => {
    const otherCourse = { ...testCourse, id: createTestUuid(2) };
    const server = createNotificationServer();
    server.respond('get', '/courses', { items: [createTestMembership('teacher', otherCourse)] });
    const { pushGateway, getPath } = await renderApp('/admin/settings', { server });
    await screen.findByText('Appearance');

    act(() => {
      pushGateway.tapMessage({ title, body, target: { ...target, courseId: otherCourse.id } });
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Switch' }));

    await waitFor(() => expect(getPath()).toBe(lessonPath));
    const lastRequest = server.getRequests('get', '/notifications').at(-1);
    expect(lastRequest?.headers.get('X-Course-Id')).toBe(otherCourse.id);
  });
});

describe('in the app', () => {
  test('a reminder shows a banner although the permission is denied', async () => {
    const { server, webSockets } = await renderApp('/portal/settings', {
      role: 'student',
      server: createNotificationServer(),
      arrange: ({ pushGateway }) => (pushGateway.permission = 'denied'),
    });
    await screen.findByText('Lesson reminders');

    server.respond('get', '/notifications', unreadPage);
    act(() => webSockets[0]?.receiveMessage({ type: 'changed', topic: 'inbox' }));

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('a dismissed push does not return when it reaches the inbox', async () => {
    const { server, pushGateway, webSockets } = await renderApp('/teacher/settings', {
      role: 'teacher',
      server: createNotificationServer(),
    });
    await screen.findByText('Lesson reminders');
    act(() => pushGateway.deliverMessage({ title, body, target }));
    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

    server.respond('get', '/notifications', unreadPage);
    act(() => webSockets[0]?.receiveMessage({ type: 'changed', topic: 'inbox' }));

    await screen.findByRole('button', { name: 'Notifications, 1 unread' });
    expect(screen.queryByText(title)).toBeNull();
  });

  test('the empty inbox leads to the reminder settings', async () => {
    const server = createNotificationServer();
    const { getPath } = await renderApp('/teacher/today', { role: 'teacher', server });
    fireEvent.press(await screen.findByRole('button', { name: 'Notifications' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Reminder settings' }));

    await waitFor(() => expect(getPath()).toBe('/teacher/settings'));
  });

  test('opening the inbox marks it as read and keeps the New badge', async () => {
    const server = createNotificationServer();
    server.respond('get', '/notifications', unreadPage);
    server.handle('post', '/notifications/read', () => {
      const items = [{ ...testNotification, isRead: true }];
      server.respond('get', '/notifications', { items, unreadCount: 0 });
      return undefined;
    });
    await renderApp('/inbox', { role: 'teacher', server });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    const bodies = server.getRequests('post', '/notifications/read').map((request) => request.body);
    expect(bodies).toEqual([{ lastId: testNotification.id }]);
    expect(screen.getByText('New')).toBeOnTheScreen();
  });
});
