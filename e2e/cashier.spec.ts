import type { Page } from '@playwright/test';

import { requireData } from '@/api/client';

import { type BillingCourse, createBillingCourse, getVisibleText } from './support/billingCourse';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';

async function listPaymentAmounts({ admin }: BillingCourse): Promise<number[]> {
  const query = { from: '2027-03-01', to: '2027-03-31' };
  const { items } = requireData(await admin.client.GET('/payments', { params: { query } }));
  return items.map((entry) => entry.amountMinor);
}

/** Presses `buttonName`. The server records the payment, and its response never arrives. */
async function saveWithLostResponse(
  page: Page,
  server: DevServer,
  buttonName: string,
): Promise<void> {
  await page.route(
    `${server.url}/payments`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText('Connect to record payments')).toBeVisible();
}

test("two taps lead from a debtor's row to a saved payment", async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  await app.signIn(course.admin, '/admin/finance?section=debts');

  await page.getByRole('button', { name: /Adam Novak Algebra/ }).click();
  await page.getByRole('button', { name: 'Save payment of $90' }).click();

  await expect(page.getByRole('heading', { name: 'Receipt 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'Nobody owes anything' })).toBeVisible();
});

test("a payment from the dashboard reaches the day's totals", async ({ page, app, server }) => {
  const { admin } = await createBillingCourse(server);
  await app.signIn(admin, '/admin/home');

  await page.getByRole('button', { name: 'Take payment' }).click();
  await page.getByRole('button', { name: /Adam Novak/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('40,5');
  await page.getByRole('tab', { name: 'Card' }).click();
  await page.getByRole('button', { name: 'Save payment of $40.50' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Today $40.50 · 1 payment' }).click();

  await expect(page.getByLabel('Card: $40.50')).toBeVisible();
});

test('the cashier chooses which charge of a month is first', async ({ page, app, server }) => {
  const { admin, studentId } = await createBillingCourse(server);
  await admin.client.POST('/charges', {
    body: { studentId, description: 'Books', amountMinor: 2500 },
  });
  await app.signIn(admin, `/admin/payments/new?studentId=${studentId}`);

  await page.getByRole('textbox', { name: 'Amount' }).fill('20');
  await page.getByRole('button', { name: 'Pay first in March: Algebra' }).click();
  await page.getByRole('radio', { name: /Books/ }).click();
  await page.getByRole('button', { name: 'Save payment of $20' }).click();

  await expect(page.getByRole('button', { name: 'March 2027 Books $20.00' })).toBeVisible();
});

test('a retry after a lost response records the payment once', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  await app.signIn(course.admin, `/admin/payments/new?studentId=${course.studentId}`);
  await saveWithLostResponse(page, server, 'Save payment of $90');

  await page.getByRole('button', { name: 'Save payment of $90' }).click();

  await expect(page.getByRole('heading', { name: 'Receipt 1' })).toBeVisible();
  expect(await listPaymentAmounts(course)).toEqual([9000]);
});

test('after a restart, an unconfirmed payment is reported before the next', async ({
  page,
  app,
  server,
}) => {
  const course = await createBillingCourse(server);
  const formPath = `/admin/payments/new?studentId=${course.studentId}`;
  await app.signIn(course.admin, formPath);
  await page.getByRole('textbox', { name: 'Amount' }).fill('50');
  await saveWithLostResponse(page, server, 'Save payment of $50');

  await app.open(formPath);
  await page.getByRole('button', { name: 'Save payment of $40' }).click();

  await expect(page.getByRole('heading', { name: 'An earlier payment was saved' })).toBeVisible();
  expect(await listPaymentAmounts(course)).toEqual([5000]);
});

test('without a connection the form keeps its input and cannot save', async ({
  page,
  app,
  server,
}) => {
  const { admin, studentId } = await createBillingCourse(server);
  await app.signIn(admin, `/admin/payments/new?studentId=${studentId}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('50');
  const saveButton = page.getByRole('button', { name: 'Save payment of $50' });

  await app.setOffline(true);
  await expect(page.getByText('Connect to record payments')).toBeVisible();
  await expect(saveButton).toBeDisabled();

  await app.setOffline(false);
  await expect(saveButton).toBeEnabled();
});

test('a shared reminder names the debt and marks the row', async ({ page, app, server }) => {
  const { admin } = await createBillingCourse(server);
  await app.signIn(admin, '/admin/finance?section=debts');

  await page.getByRole('button', { name: 'Remind Adam Novak' }).click();
  const message = await app.captureShare(() =>
    page.getByRole('button', { name: 'Share message' }).click(),
  );

  expect(message.text).toContain('$90 is due for Adam Novak, for March');
  await expect(getVisibleText(page, /Reminded today\sAlgebra/)).toBeVisible();
});

test('a dashboard figure resets the period that the cashier was left on', async ({
  page,
  app,
  server,
}) => {
  const course = await createBillingCourse(server);
  await course.recordPayment(4000);
  await app.signIn(course.admin, '/admin/finance');
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByRole('heading', { name: 'No payments on this day' })).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Today $40 · 1 payment' }).click();

  await expect(page.getByLabel('Cash: $40', { exact: true })).toBeVisible();
});
