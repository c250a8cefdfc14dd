import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestMembership, InMemoryServer, renderApp } from '../support';

test.each([
  { role: 'signedOut', path: '/admin/settings', expected: '/welcome' },
  { role: 'choosingCourse', path: '/inbox', expected: '/courses' },
  { role: 'teacher', path: '/admin/settings', expected: '/teacher/today' },
  { role: 'parent', path: '/staff/reports', expected: '/portal/home' },
  { role: 'admin', path: '/welcome', expected: '/admin/home' },
] as const)('role $role is led from $path to $expected', async ({ role, path, expected }) => {
  const { getPath } = await renderApp(path, { role });

  await waitFor(() => expect(getPath()).toBe(expected));
});

test("an admin who was made a teacher moves to the teacher's home", async () => {
  const server = new InMemoryServer();
  server.respond('get', '/course', createTestMembership('teacher'));

  const { getPath } = await renderApp('/admin/settings', { role: 'admin', server });

  await waitFor(() => expect(getPath()).toBe('/teacher/today'));
});

test('a code that is revoked while the app is open returns to Welcome with the reason', async () => {
  const { server, webSockets } = await renderApp('/portal/settings', { role: 'student' });
  await screen.findByText('Appearance');

  server.fail('get', '/account', { status: 401, code: 'session_ended' });
  act(() => webSockets[0]?.onclose?.({ code: 4401 }));

  expect(await screen.findByText(/Your access has ended/)).toBeOnTheScreen();
});
