import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useSignOutWarning } from '@/hooks/useSignOut';

import { renderScreen } from '../support';
import { createNotificationServer } from '../support/notificationFixtures';

test('choosing a lead time saves it', async () => {
  const { server } = await renderScreen(<SettingsScreen />, { server: createNotificationServer() });

  fireEvent.press(await screen.findByText('60 min'));

  await waitFor(() =>
    expect(server.getRequests('put', '/notification-preferences')[0]?.body.leadMinutes).toBe(60),
  );
});

test('a failed save is reported and reminders stay on', async () => {
  const server = createNotificationServer();
  server.fail('put', '/notification-preferences', { status: 500, code: 'x', title: 'Not saved' });
  await renderScreen(<SettingsScreen />, { server });

  fireEvent(await screen.findByLabelText('Lesson reminders'), 'valueChange', false);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(await screen.findByText('How long before')).toBeOnTheScreen();
});

test('a denied permission shows a banner that opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(<SettingsScreen />, {
    server: createNotificationServer(),
    arrange: ({ pushGateway }) => (pushGateway.permission = 'denied'),
  });

  fireEvent.press(await screen.findByText('Notifications are turned off'));

  expect(openSettings).toHaveBeenCalled();
});

test.each([
  { role: 'admin', expected: ['Access codes', 'Switch course', 'Delete account', 'Sign out'] },
  { role: 'teacher', expected: ['Switch course', 'Delete account', 'Sign out'] },
  { role: 'parent', expected: ['Sign out'] },
] as const)('role $role has the rows $expected', async ({ role, expected }) => {
  await renderScreen(<SettingsScreen />, { role, server: createNotificationServer() });
  await screen.findByText('Lesson reminders');

  const rows = ['Access codes', 'Switch course', 'Delete account', 'Sign out'];
  expect(rows.filter((title) => screen.queryByText(title))).toEqual(expected);
});

test('sign-out names the work that would be lost', async () => {
  function SettingsWithUnsentWork(): ReactElement {
    useSignOutWarning(() => '3 changes are not synced yet.');
    return <SettingsScreen />;
  }
  await renderScreen(<SettingsWithUnsentWork />, { server: createNotificationServer() });

  fireEvent.press(await screen.findByText('Sign out'));

  expect(await screen.findByText('3 changes are not synced yet.')).toBeOnTheScreen();
});
