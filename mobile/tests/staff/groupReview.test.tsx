import { fireEvent, screen } from '@testing-library/react-native';

import { GroupReviewForm } from '@/components/groups/editor/GroupReviewForm';
import type { GroupReview } from '@/components/groups/editor/reviewForm';
import { parseLocalDate } from '@/utils/calendar';

import { student } from '../finance/fixtures';
import { InMemoryServer, renderScreen, TEST_TODAY } from '../support';
import { algebra } from './fixtures';

const review: GroupReview = {
  groupId: algebra.id,
  input: { ...algebra, joining: { studentIds: [student.id], startDate: TEST_TODAY } },
  preview: { doubleBookings: [], memberCharges: [] },
  memberChanges: { joining: [student], leaving: [] },
};

async function renderReview(): Promise<jest.Mock> {
  const onConfirm = jest.fn();
  const server = new InMemoryServer();
  server.respond('post', '/group-previews', review.preview);
  await renderScreen(<GroupReviewForm review={review} onConfirm={onConfirm} />, { server });
  await screen.findByText('1 student joining');
  return onConfirm;
}

test('a first day in an earlier month offers the first month to charge', async () => {
  const onConfirm = await renderReview();
  fireEvent.press(screen.getByRole('button', { name: /^First day/ }));
  fireEvent(screen.UNSAFE_getByProps({ saveLabel: 'Done' }), 'confirm', {
    date: parseLocalDate('2027-01-11'),
  });

  fireEvent.press(screen.getByRole('button', { name: /^First month to charge/ }));
  fireEvent.press(await screen.findByLabelText('February 2027'));
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm and save', disabled: false }));

  expect(onConfirm.mock.lastCall[0].joining).toMatchObject({
    startDate: '2027-01-11',
    firstBillingMonth: '2027-02',
  });
});

test('another amount must be entered before the save', async () => {
  await renderReview();

  fireEvent.press(screen.getByText('Another amount'));

  expect(screen.getByRole('button', { name: 'Confirm and save' })).toBeDisabled();
});
