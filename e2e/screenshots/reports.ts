import type { Page } from '@playwright/test';

import { defineScreenshots, type Screenshot } from '../support/screenshots';

const reports = { as: 'admin', path: '/staff/reports' } as const;
const pressButton = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name }).click();

defineScreenshots('reports', [
  ...['payments', 'debts', 'salaries', 'attendance', 'grades'].map((type): Screenshot => ({
    name: type,
    as: 'admin',
    path: `/staff/reports?type=${type}`,
    height: 1300,
  })),
  { name: 'teacher', as: 'teacher', path: '/staff/reports' },
  { ...reports, name: 'period', steps: ({ page }) => pressButton(page, 'Period') },
  {
    ...reports,
    name: 'custom-range',
    steps: async ({ page }) => {
      await pressButton(page, 'Period');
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
      await pressButton(page, 'Export as PDF');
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
