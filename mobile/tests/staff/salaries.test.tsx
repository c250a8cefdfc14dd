import { fireEvent, screen } from '@testing-library/react-native';

import type { Salary } from '@/api/schema';
import { RecordPayoutScreen } from '@/components/salaries/RecordPayoutScreen';
import { SalariesSection } from '@/components/salaries/SalariesSection';

import { InMemoryServer, renderScreen } from '../support';
import { createBreakdown, createSalary, createSalaryList, nora } from './fixtures';

const loweredSalary = createSalary({ runningTotalMinor: 150_00, suggestedPayoutMinor: 150_00 });

async function renderSalaries(salaries: Salary[]): Promise<void> {
  const server = new InMemoryServer();
  server.respond('get', '/salaries', createSalaryList(salaries));
  await renderScreen(<SalariesSection month="2027-03" onMonthChange={jest.fn()} />, { server });
}

async function renderPayout(salary: Salary): ReturnType<typeof renderScreen> {
  const server = new InMemoryServer();
  server.respond('get', '/salaries/{id}', createBreakdown(salary));
  return renderScreen(<RecordPayoutScreen membershipId={nora.id} month="2027-03" />, { server });
}

test('a month below zero says Overpaid and offers no payout', async () => {
  await renderSalaries([createSalary({ paidMinor: 250_00, remainingMinor: -50_00 })]);

  expect(await screen.findByText('Overpaid $50')).toBeOnTheScreen();
  expect(screen.queryByText('Record payout')).toBeNull();
});

test('a course without salaries leads to inviting a teacher', async () => {
  await renderSalaries([]);

  expect(await screen.findByRole('button', { name: 'Invite a teacher' })).toBeOnTheScreen();
});

test('the payout starts at the suggested amount and says why it is lower', async () => {
  await renderPayout(loweredSalary);

  expect(await screen.findByRole('button', { name: 'Save payout of $150' })).toBeOnTheScreen();
  expect(screen.getByText(/overpayment in another month lowers/)).toBeOnTheScreen();
});

test('declining the override sends no confirmed payout', async () => {
  const { server } = await renderPayout(createSalary());
  server.fail('post', '/payouts', {
    status: 409,
    code: 'payout_exceeds_salary',
    title: 'Too much',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Save payout of $200' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(await screen.findByRole('button', { name: /^Save payout/, busy: false })).toBeEnabled();
  expect(server.getRequests('post', '/payouts')).toMatchObject([
    { body: { isOverrideConfirmed: false } },
  ]);
});

test('a payout cannot be saved offline', async () => {
  const { setOnline } = await renderPayout(createSalary());
  const button = await screen.findByRole('button', { name: 'Save payout of $200' });

  await setOnline(false);

  expect(screen.getByText('Connect to record payments')).toBeOnTheScreen();
  expect(button).toBeDisabled();
});

test('the current month leads to the previous one while an earlier salary is unpaid', async () => {
  const server = new InMemoryServer();
  const outstanding = { amountMinor: 200_00, teacherCount: 1 };
  server.respond('get', '/salaries', { ...createSalaryList([createSalary()]), outstanding });
  const onMonthChange = jest.fn();
  await renderScreen(<SalariesSection month="2027-03" onMonthChange={onMonthChange} />, { server });

  fireEvent.press(await screen.findByRole('button', { name: 'See February' }));

  expect(onMonthChange).toHaveBeenCalledWith('2027-02');
});
