import { defineScreenshots, pressButton, type Screenshot } from '../support/screenshots';

const reports = { as: 'admin', path: '/staff/reports' } as const;

defineScreenshots('reports', [
  ...['payments', 'debts', 'salaries', 'attendance', 'grades'].map((type): Screenshot => ({
    name: type,
    as: 'admin',
    path: `/staff/reports?type=${type}`,
    height: 1300,
  })),
  { name: 'teacher', as: 'teacher', path: '/staff/reports' },
  { ...reports, name: 'period', steps: pressButton('Period') },
  {
    ...reports,
    name: 'custom-range',
    steps: async ({ page }) => {
      await page.getByRole('button', { name: 'Period' }).click();
      await page.getByRole('radio', { name: 'Custom range' }).click();
    },
  },
  {
    ...reports,
    name: 'exporting',
    isLoading: true,
    arrange: ({ page, server }) => page.route(`${server.url}/reports/payments`, () => undefined),
    steps: async ({ page }) => {
      await page.getByText('Received, less refunds').waitFor();
      await page.getByRole('button', { name: 'Export as PDF' }).click();
    },
  },
  { name: 'empty', as: 'admin', path: '/staff/reports?month=2025-01' },
  {
    ...reports,
    name: 'loading',
    isLoading: true,
    arrange: ({ page, server }) => page.route(`${server.url}/reports/*/preview*`, () => undefined),
    steps: ({ page }) => page.getByRole('tab', { name: 'Payments' }).waitFor(),
  },
  {
    ...reports,
    name: 'offline',
    steps: async ({ page, app }) => {
      await app.setOffline(true);
      await page.getByRole('tab', { name: 'Debts' }).click();
    },
  },
]);
