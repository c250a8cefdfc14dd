import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EditStudentScreen } from '@/components/students/StudentEditorScreen';

import { InMemoryServer, renderScreen } from '../support';
import { algebra, effect, student } from './fixtures';

async function renderEditor(loadedStudent = student): Promise<InMemoryServer> {
  const server = new InMemoryServer();
  server.respond('get', '/students/{id}', loadedStudent);
  server.respond('post', '/students/preview', effect);
  server.respond('put', '/students/{id}', loadedStudent);
  server.respond('get', '/codes', { items: [] });
  await renderScreen(<EditStudentScreen />, { server, role: 'admin', params: { id: student.id } });
  await screen.findByLabelText('Full name');
  return server;
}

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Save student' }));
}

async function saveAfterPreview(server: InMemoryServer): Promise<unknown> {
  await screen.findByText('Owes $75');
  pressSave();
  await waitFor(() => expect(server.getRequests('put', '/students/{id}')).toHaveLength(1));
  return server.getRequests('put', '/students/{id}')[0]?.body;
}

test('a new discount is saved against the preview that was shown', async () => {
  const server = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Discount'), '25');

  expect(await saveAfterPreview(server)).toMatchObject({
    discountBasisPoints: 2500,
    discountTiming: 'thisMonth',
    version: 3,
    ledgerVersion: 7,
  });
});

test('"Next month" is preselected once this month has a payment', async () => {
  await renderEditor({ ...student, currentMonthCharges: { chargeCount: 1, hasPayments: true } });

  fireEvent.changeText(screen.getByLabelText('Discount'), '25');

  expect(await screen.findByRole('tab', { name: 'Next month' })).toBeSelected();
});

test('removing a frozen month sends only that change', async () => {
  const server = await renderEditor();

  fireEvent.press(screen.getByRole('button', { name: 'Unfreeze February 2027' }));

  expect(await saveAfterPreview(server)).toMatchObject({
    freezes: [],
    unfreezes: [{ month: '2027-02', groupIds: [algebra.id] }],
  });
});

test('a refused phone shows its message at the field and keeps what was typed', async () => {
  const server = await renderEditor();
  const message = 'Enter one phone number';
  server.fail('put', '/students/{id}', {
    status: 422,
    code: 'validation_failed',
    title: 'Check the marked fields',
    errors: [{ field: 'phone', message }],
  });

  fireEvent.changeText(screen.getByLabelText('Phone'), '12');
  pressSave();

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('12');
});

test('after a conflict, the latest version can be loaded into the form', async () => {
  const server = await renderEditor();
  server.fail('put', '/students/{id}', { status: 409, code: 'version_stale', title: 'Changed' });
  server.respond('get', '/students/{id}', { ...student, fullName: 'Adam Nowak', version: 4 });
  pressSave();

  fireEvent.press(await screen.findByRole('button', { name: 'Reload student' }));

  expect(await screen.findByDisplayValue('Adam Nowak')).toBeVisible();
});

test('the editor offers both access codes', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Generate student code' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate parent code' })).toBeOnTheScreen();
});
