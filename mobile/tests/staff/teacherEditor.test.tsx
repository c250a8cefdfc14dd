import { fireEvent, screen } from '@testing-library/react-native';

import type { Teacher } from '@/api/schema';
import { EditTeacherScreen } from '@/components/teachers/EditTeacherScreen';
import { InviteTeacherScreen } from '@/components/teachers/InviteTeacherScreen';

import { InMemoryServer, renderScreen } from '../support';
import { nora } from './fixtures';

const teacher: Teacher = {
  id: nora.id,
  displayName: nora.name,
  email: 'nora@example.com',
  role: 'teacher',
  isActive: true,
  hasSignedIn: true,
  salaryTerms: { mode: 'percent', rateBasisPoints: 4000, rateMinor: 0 },
  groups: [],
  version: 2,
};

async function renderEditor(): Promise<InMemoryServer> {
  const server = new InMemoryServer();
  server.respond('get', '/teachers/{id}', { teacher, salaryPeriods: [] });
  server.respond('put', '/teachers/{id}', { teacher, salaryPeriods: [] });
  await renderScreen(<EditTeacherScreen membershipId={teacher.id} />, { server });
  await screen.findByLabelText('Full name');
  return server;
}

async function saveTeacher(server: InMemoryServer): Promise<unknown> {
  fireEvent.press(screen.getByRole('button', { name: 'Save teacher' }));
  await screen.findByText('Teacher saved');
  return server.getRequests('put', '/teachers/{id}')[0]?.body;
}

test('a rename leaves the salary terms alone', async () => {
  const server = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Full name'), 'Nora H.');

  expect(await saveTeacher(server)).not.toHaveProperty('salaryChange');
});

test("a new mode applies from this month, without the other mode's rate", async () => {
  const server = await renderEditor();

  fireEvent.press(screen.getByRole('tab', { name: 'Per lesson' }));
  fireEvent.changeText(await screen.findByLabelText('Amount per lesson'), '25');

  expect(await saveTeacher(server)).toHaveProperty('salaryChange', {
    fromMonth: '2027-03',
    terms: { mode: 'perLesson', rateBasisPoints: 0, rateMinor: 25_00 },
  });
});

test('an invitation whose mail failed can be shared instead', async () => {
  const server = new InMemoryServer();
  server.respond('post', '/teachers', { teacher, mailStatus: 'failed' });
  const { services } = await renderScreen(<InviteTeacherScreen />, { server });

  fireEvent.changeText(await screen.findByLabelText('Full name'), teacher.displayName);
  fireEvent.changeText(screen.getByLabelText('Google e-mail'), teacher.email);
  fireEvent.changeText(screen.getByLabelText('Percentage of collected fees'), '40');
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
  fireEvent.press(await screen.findByText('Share'));

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(teacher.email));
});
