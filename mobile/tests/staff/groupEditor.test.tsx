import { fireEvent, screen } from '@testing-library/react-native';

import { EditGroupScreen, NewGroupScreen } from '@/components/groups/editor/GroupEditorScreen';

import { InMemoryServer, renderScreen } from '../support';
import { algebra, nora } from './fixtures';

async function renderEditor(): Promise<InMemoryServer> {
  const server = new InMemoryServer();
  server.respond('get', '/groups/{id}', algebra);
  server.respond('post', '/group-previews', { doubleBookings: [], memberCharges: [] });
  server.respond('put', '/groups/{id}', algebra);
  await renderScreen(<EditGroupScreen groupId={algebra.id} opensStudents={false} />, { server });
  await screen.findByText('Teachers and shares');
  return server;
}

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Save group' }));
}

test('a new group starts with the admin at 100%', async () => {
  await renderScreen(<NewGroupScreen />);

  expect(await screen.findByLabelText('Share of Nora Hale')).toHaveDisplayValue('100');
});

test('a save without consequences skips the review and sends the loaded version', async () => {
  const server = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Algebra 9');
  pressSave();

  await screen.findByText('Group saved');
  expect(server.getRequests('put', '/groups/{id}')).toMatchObject([
    { body: { name: 'Algebra 9', monthlyFeeMinor: 90_00, version: 4 } },
  ]);
});

test.each(['slots', 'teachers'])("the server's error for %s is shown", async (field) => {
  const server = await renderEditor();
  const errors = [{ field, message: 'Refused by the server' }];
  server.fail('post', '/group-previews', { status: 422, code: 'invalid', title: 'Check', errors });

  pressSave();

  expect(await screen.findByText('Refused by the server')).toBeOnTheScreen();
});

test('a double booking is shown before anything is saved', async () => {
  const server = await renderEditor();
  const booking = { teacher: nora, group: { ...nora, name: 'Physics' }, weekday: 2 };
  server.respond('post', '/group-previews', {
    doubleBookings: [{ ...booking, startTime: '09:30', durationMinutes: 60 }],
    memberCharges: [],
  });

  pressSave();

  expect(
    await screen.findByText('Nora Hale teaches Physics on Tuesday, 09:30 to 10:30.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('put', '/groups/{id}')).toEqual([]);
});

test('a refused save keeps what was typed', async () => {
  const server = await renderEditor();
  server.fail('put', '/groups/{id}', { status: 409, code: 'version_stale', title: 'Reload it' });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Algebra 9');
  pressSave();

  expect(await screen.findByText('Reload it')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Algebra 9');
});

test('a retried creation repeats its client id', async () => {
  const server = new InMemoryServer();
  server.respond('post', '/group-previews', { doubleBookings: [], memberCharges: [] });
  server.fail('post', '/groups', { status: 504, code: 'gateway_timeout', title: 'No answer' });
  await renderScreen(<NewGroupScreen />, { server });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Algebra');
  fireEvent.changeText(screen.getByLabelText('Monthly fee'), '90');
  pressSave();
  await screen.findByText('No answer');

  server.respond('post', '/groups', algebra);
  pressSave();

  await screen.findByText('Group created');
  const clientIds = server.getRequests('post', '/groups').map(({ body }) => body.clientId);
  expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});
