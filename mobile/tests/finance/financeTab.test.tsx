import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Debtor } from '@/api/schema';
import { FinanceScreen } from '@/components/finance/FinanceScreen';

import { createTestUuid, InMemoryServer, renderScreen } from '../support';
import { student } from './fixtures';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

function createDebtServer(debtors: Debtor[]): InMemoryServer {
  const server = new InMemoryServer();
  const totalMinor = debtors.length * 9000;
  server.respond('get', '/debts', {
    totalMinor,
    monthlyMinor: totalMinor,
    carriedMinor: 0,
    studentCount: debtors.length,
    months: [{ month: '2027-03', amountMinor: totalMinor, studentCount: debtors.length }],
    month: '2027-03',
    items: debtors,
  });
  server.respond('get', '/debts/carried', { items: [] });
  return server;
}

test('offline, the cashier asks to connect', async () => {
  const server = new InMemoryServer();
  server.isReachable = false;

  await renderScreen(<FinanceScreen />, { server });

  expect(await screen.findByText('Connect to record payments')).toBeOnTheScreen();
});

test('after a server error, the cashier asks to connect', async () => {
  const server = new InMemoryServer();
  server.fail('get', '/payments', { status: 503, code: 'unavailable', title: 'Try later' });

  await renderScreen(<FinanceScreen />, { server });

  expect(await screen.findByText('Connect to record payments')).toBeOnTheScreen();
});

test('the export button opens the report of the section and month on screen', async () => {
  const params = { section: 'cashier', period: 'month', date: '2027-01-31' };
  const { getPath } = await renderScreen(<FinanceScreen />, { params });

  fireEvent.press(await screen.findByRole('button', { name: 'Export payments report' }));

  expect(getPath()).toBe('/staff/reports?type=payments&month=2027-01');
});

test('a month shows five debtors until more are asked for', async () => {
  const debtors = Array.from({ length: 6 }, (_, index) => ({
    student: { id: createTestUuid(index), name: `Student ${index + 1}` },
    amountMinor: 9000,
    titles: [],
  }));
  await renderScreen(<FinanceScreen />, {
    server: createDebtServer(debtors),
    params: { section: 'debts' },
  });
  await screen.findByText('Student 5');
  expect(screen.queryByText('Student 6')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show 1 more' }));

  expect(await screen.findByText('Student 6')).toBeOnTheScreen();
});

test("a text reminder opens the platform's messages app with the debt filled in", async () => {
  const server = createDebtServer([{ student, amountMinor: 9000, titles: [] }]);
  server.respond('get', '/students/{id}/debt-reminder', {
    student,
    amountMinor: 9000,
    months: ['2027-03'],
    phone: '',
    parentName: 'Eva Novak',
    parentPhone: '+1 (555) 010-2000',
  });
  await renderScreen(<FinanceScreen />, { server, params: { section: 'debts' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Remind Adam Novak' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Text Eva Novak' }));

  const separator = Platform.OS === 'ios' ? '&' : '?';
  const message =
    'Hello! A reminder from Northside School: $90 is due for Adam Novak, for March. Thank you.';
  expect(openURL).toHaveBeenCalledWith(
    `sms:+15550102000${separator}body=${encodeURIComponent(message)}`,
  );
});
