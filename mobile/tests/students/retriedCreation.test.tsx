import { fireEvent, screen } from '@testing-library/react-native';

import { NewChargeScreen } from '@/components/charges/NewChargeScreen';
import { NewStudentScreen } from '@/components/students/StudentEditorScreen';

import { InMemoryServer, renderScreen } from '../support';
import { createProblemResponse } from '../support/testServices';
import { effect, student } from './fixtures';

const lostResponse = { status: 504, code: 'gateway_timeout', title: 'No answer' };

async function saveTwice(buttonName: string): Promise<void> {
  for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    await screen.findByText(lostResponse.title);
  }
}

test('a retried new student repeats its client id', async () => {
  const server = new InMemoryServer();
  server.fail('post', '/students', lostResponse);
  await renderScreen(<NewStudentScreen />, { server });
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Adam Novak');

  await saveTwice('Save student');

  const clientIds = server.getRequests('post', '/students').map(({ body }) => body.clientId);
  expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});

test('a retried one-off charge repeats its client id', async () => {
  const server = new InMemoryServer();
  server.respond('get', '/students/{id}', student);
  server.handle('post', '/charges', ({ body }) =>
    body.dryRun ? effect : createProblemResponse(lostResponse),
  );
  await renderScreen(<NewChargeScreen />, { server, params: { studentId: student.id } });
  fireEvent.changeText(await screen.findByLabelText('Amount'), '15');
  fireEvent.changeText(screen.getByLabelText('What is it for?'), 'Books');
  await screen.findByText('Owes $75');

  await saveTwice('Charge $15');

  const saves = server.getRequests('post', '/charges').filter(({ body }) => !body.dryRun);
  const clientIds = saves.map(({ body }) => body.clientId);
  expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});
