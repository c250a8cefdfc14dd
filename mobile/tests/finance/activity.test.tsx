import { fireEvent, screen } from '@testing-library/react-native';

import type { Teacher } from '@/api/schema';
import { ActivityScreen } from '@/components/activity/ActivityScreen';

import { InMemoryServer, renderScreen } from '../support';
import { teacher } from './fixtures';

const deactivatedTeacher: Teacher = {
  id: teacher.id,
  displayName: teacher.name,
  email: 'omar@example.com',
  role: 'teacher',
  isActive: false,
  hasSignedIn: true,
  salaryTerms: { mode: 'percent', rateBasisPoints: 5000, rateMinor: 0 },
  groups: [],
  version: 1,
};

test('the staff filter lists deactivated staff', async () => {
  const server = new InMemoryServer();
  server.respond('get', '/audit-logs', { items: [] });
  server.respond('get', '/teachers', { items: [deactivatedTeacher] });
  await renderScreen(<ActivityScreen />, { server });

  fireEvent.press(await screen.findByText('Staff'));

  expect(await screen.findByText(teacher.name)).toBeOnTheScreen();
});
