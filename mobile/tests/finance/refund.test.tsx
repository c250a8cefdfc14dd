import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RefundRecord } from '@/api/schema';
import { RefundFormScreen } from '@/components/refunds/RefundFormScreen';

import { effect } from '../students/fixtures';
import { createTestUuid, InMemoryServer, renderScreen, TEST_TODAY } from '../support';
import { createProblemResponse } from '../support/testServices';
import { duePreview, student } from './fixtures';

const refund: RefundRecord = {
  id: createTestUuid(5),
  studentId: student.id,
  amountMinor: 3000,
  method: 'cash',
  refundedOn: TEST_TODAY,
};

/** Refunds all of the credit, loses the response, and reconnects, which refreshes the form. */
async function loseRefundResponse(): ReturnType<typeof renderScreen> {
  let refundableMinor = refund.amountMinor;
  const server = new InMemoryServer();
  server.respond('post', '/payments/preview', duePreview);
  server.respond('get', '/students/{id}/charges', { items: [] });
  server.respond('get', '/client-ids/refunds/{clientId}', refund);
  server.handle('post', '/refunds', ({ body }) => {
    if (body.dryRun) return { refundableMinor, effect };
    refundableMinor = 0;
    return createProblemResponse({ status: 504, code: 'gateway_timeout' });
  });
  const result = await renderScreen(<RefundFormScreen studentId={student.id} />, { server });

  fireEvent.press(await screen.findByRole('button', { name: 'Save refund of $30' }));
  await screen.findByText('Connect to record payments');
  await result.setOnline(false);
  await result.setOnline(true);
  await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0'));
  return result;
}

test('a full refund whose response was lost is not reported as missing credit', async () => {
  await loseRefundResponse();

  expect(screen.queryByText(/There is no credit/)).toBeNull();
});

test('a full refund whose response was lost can be opened from the form', async () => {
  const { getPath } = await loseRefundResponse();

  fireEvent.press(await screen.findByRole('button', { name: 'View' }));

  await waitFor(() => expect(getPath()).toContain(`/admin/refunds/${refund.id}`));
});
