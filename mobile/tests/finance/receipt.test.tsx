import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PaymentDetail } from '@/api/schema';
import { ReceiptScreen } from '@/components/payments/ReceiptScreen';

import { InMemoryServer, renderScreen } from '../support';
import { paymentDetail, student, teacher } from './fixtures';

async function renderReceipt(
  payment: PaymentDetail,
  server = new InMemoryServer(),
): ReturnType<typeof renderScreen> {
  server.respond('get', '/payments/{id}', payment);
  const result = await renderScreen(<ReceiptScreen paymentId={payment.id} isJustSaved={false} />, {
    server,
  });
  await screen.findByText('Receipt 1042');
  return result;
}

/** Returns the HTML that Share receipt hands to the printing service. */
async function shareReceipt(payment: PaymentDetail): Promise<string | undefined> {
  const { services } = await renderReceipt(payment);
  const shareHtmlAsPdf = jest.mocked(services.printing.shareHtmlAsPdf);
  fireEvent.press(screen.getByRole('button', { name: 'Share receipt' }));
  await waitFor(() => expect(shareHtmlAsPdf).toHaveBeenCalled());
  return shareHtmlAsPdf.mock.lastCall?.[0].html;
}

test('the PDF lists what was paid for, with the fraction of each amount', async () => {
  expect(await shareReceipt(paymentDetail)).toContain(
    '<th>March 2027 · Algebra</th><td>$90.00</td>',
  );
});

test('a name with markup stays text in the PDF', async () => {
  const html = await shareReceipt({
    ...paymentDetail,
    student: { ...student, name: '<b>A&B</b>' },
  });

  expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
});

test('the PDF holds neither the split nor the note', async () => {
  const html = await shareReceipt(paymentDetail);

  expect(html).not.toContain(teacher.name);
  expect(html).not.toContain(paymentDetail.note);
});

test('the PDF of a voided payment says so', async () => {
  const html = await shareReceipt({
    ...paymentDetail,
    void: { date: '2027-03-16', reason: 'Twice' },
  });

  expect(html).toContain('This is not proof of payment');
});

test('the split of a refunded payment cannot be edited', async () => {
  await renderReceipt({ ...paymentDetail, refundedMinor: 1000 });

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a void needs a reason', async () => {
  const server = new InMemoryServer();
  server.respond('post', '/payments/{id}/void', {
    ledgerVersion: 1,
    balanceBeforeMinor: 0,
    balanceAfterMinor: 9000,
    charges: [],
    teachers: [],
  });
  await renderReceipt(paymentDetail, server);
  fireEvent.press(screen.getByRole('button', { name: 'Correct payment' }));
  fireEvent.press(await screen.findByText('Void'));
  await screen.findByText('Owes $90');

  fireEvent.press(screen.getByRole('button', { name: 'Void payment' }));

  expect(screen.getByText('Enter a reason')).toBeOnTheScreen();
  expect(server.getRequests('post', '/payments/{id}/void').map(({ body }) => body)).toEqual([
    { dryRun: true },
  ]);
});
