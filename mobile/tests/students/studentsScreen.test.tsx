import { act, fireEvent, screen } from '@testing-library/react-native';

import { StudentsScreen } from '@/components/students/StudentsScreen';

import { InMemoryServer, renderScreen } from '../support';
import { summary } from './fixtures';

async function renderStudents(server: InMemoryServer): Promise<void> {
  await renderScreen(<StudentsScreen />, { server, role: 'admin' });
}

test('a course without students offers to add or import them', async () => {
  const server = new InMemoryServer();
  server.respond('get', '/students', { items: [] });

  await renderStudents(server);

  expect(await screen.findByRole('button', { name: 'Import from Excel' })).toBeVisible();
});

test('a search without matches differs from an empty course', async () => {
  const server = new InMemoryServer();
  server.handle('get', '/students', ({ query }) => ({
    items: query.has('query') ? [] : [summary],
  }));
  await renderStudents(server);
  await screen.findByText('Adam Novak');

  fireEvent.changeText(screen.getByLabelText('Search by name or phone'), 'Zed');

  expect(await screen.findByText('No students found')).toBeVisible();
});

test('a failed load can be retried', async () => {
  const server = new InMemoryServer();
  server.fail('get', '/students', { status: 500, code: 'internal', title: 'Something went wrong' });
  await renderStudents(server);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  server.respond('get', '/students', { items: [summary] });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Adam Novak')).toBeVisible();
});

test('the unfiltered list opens offline after a restart', async () => {
  const server = new InMemoryServer();
  server.respond('get', '/students', { items: [summary] });
  const { unmount } = await renderScreen(<StudentsScreen />, { server });
  await screen.findByText('Adam Novak');
  // Writes of the query cache are throttled.
  await act(() => jest.advanceTimersByTimeAsync(2000));
  unmount();
  server.isReachable = false;

  await renderStudents(server);

  expect(await screen.findByText('Adam Novak')).toBeVisible();
});
