import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TakePaymentScreen } from '@/components/payments/TakePaymentScreen';

import { InMemoryServer, renderScreen } from '../support';
import { createUnpaidCharge, duePreview, paymentRecord, student } from './fixtures';

function createServer(): InMemoryServer {
  const server = new InMemoryServer();
  server.respond('post', '/payments/preview', duePreview);
  return server;
}

async function renderForm(server: InMemoryServer): ReturnType<typeof renderScreen> {
  const result = await renderScreen(<TakePaymentScreen initialStudentId={student.id} />, {
    server,
  });
  await screen.findByLabelText('Amount');
  return result;
}

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: /^Save payment/ }));
}

test('the form opens with one request and the amount due', async () => {
  const server = createServer();

  await renderForm(server);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('90');
  expect(server.getRequests('post', '/payments/preview')).toHaveLength(1);
});

test('the save button repeats a typed amount as it was understood', async () => {
  await renderForm(createServer());

  fireEvent.changeText(screen.getByLabelText('Amount'), '1.200,5');

  expect(await screen.findByRole('button', { name: 'Save payment of $1,200.50' })).toBeEnabled();
});

test('an amount of zero is refused at the field', async () => {
  await renderForm(createServer());

  fireEvent.changeText(screen.getByLabelText('Amount'), '0');
  pressSave();

  expect(await screen.findByText('Enter an amount above zero')).toBeOnTheScreen();
});

test('the oldest unpaid month is offered as a quick amount', async () => {
  const server = createServer();
  const olderCharge = createUnpaidCharge(2, { month: '2027-02', unpaidMinor: 4000 });
  server.respond('post', '/payments/preview', {
    ...duePreview,
    amountDueMinor: 13000,
    charges: [
      { charge: olderCharge, settledMinor: 4000, canBeFirst: false },
      ...duePreview.charges,
    ],
  });
  await renderForm(server);

  fireEvent.press(screen.getByRole('button', { name: 'February $40' }));

  expect(await screen.findByRole('button', { name: 'Save payment of $40' })).toBeEnabled();
});

test('a server error asks to connect and keeps the input', async () => {
  const server = createServer();
  server.fail('post', '/payments', { status: 503, code: 'unavailable', title: 'Try later' });
  await renderForm(server);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Paid by an uncle');

  pressSave();

  expect(await screen.findByText('Connect to record payments')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Paid by an uncle');
});

test('a changed ledger is shown first, and the next save carries its version', async () => {
  const server = createServer();
  server.fail('post', '/payments', { status: 409, code: 'ledger_changed', title: 'Changed' });
  const { getPath } = await renderForm(server);
  server.respond('post', '/payments/preview', { ...duePreview, ledgerVersion: 2 });

  pressSave();
  await screen.findByText('The balance has just changed');
  server.respond('post', '/payments', paymentRecord);
  pressSave();

  await waitFor(() => expect(getPath()).toContain(`/admin/payments/${paymentRecord.id}`));
  const versions = server.getRequests('post', '/payments').map(({ body }) => body.ledgerVersion);
  expect(versions).toEqual([1, 2]);
});

test('a course without students leads from the payer list to a new student', async () => {
  const server = new InMemoryServer();
  server.respond('get', '/students', { items: [] });
  const { getPath } = await renderScreen(<TakePaymentScreen />, { server });

  fireEvent.press(await screen.findByRole('button', { name: 'New student' }));

  expect(getPath()).toBe('/admin/students/new');
});
