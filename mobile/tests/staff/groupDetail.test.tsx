import { screen } from '@testing-library/react-native';

import type { StudentSummary } from '@/api/schema';
import { GroupDetailScreen } from '@/components/groups/GroupDetailScreen';

import { summary } from '../students/fixtures';
import { InMemoryServer, renderScreen } from '../support';
import { algebra } from './fixtures';

async function renderEmptyGroup(courseStudents: StudentSummary[]): Promise<void> {
  const server = new InMemoryServer();
  server.respond('get', '/groups/{id}', algebra);
  server.respond('get', '/students', { items: courseStudents });
  await renderScreen(<GroupDetailScreen groupId={algebra.id} />, { server });
  await screen.findByText('No students yet');
}

test("an empty group offers to choose from the course's students", async () => {
  await renderEmptyGroup([summary]);

  expect(screen.getByRole('button', { name: 'Add students' })).toBeOnTheScreen();
});

test('an empty group offers the import in place of the picker in a course without students', async () => {
  await renderEmptyGroup([]);

  expect(screen.getByRole('button', { name: 'Import from Excel' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add students' })).toBeNull();
});
