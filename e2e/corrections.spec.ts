import type { Page } from '@playwright/test';

import { createBillingCourse, getVisibleText } from './support/billingCourse';
import { expect, test } from './support/fixtures';

async function chooseCorrection(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Correct payment' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a void names each salary that changes, and keeps the receipt', async ({
  page,
  app,
  server,
}) => {
  const course = await createBillingCourse(server);
  const payment = await course.recordPayment(9000);
  await app.signIn(course.admin, `/admin/payments/${payment.id}`);

  await chooseCorrection(page, /^Void This payment/);
  const dialog = page.getByRole('dialog', { name: 'Void this payment?' });
  await expect(dialog).toContainText(/Nora Hale.*−\$25\.20.*Omar Reyes.*−\$10\.80/);
  await dialog.getByRole('textbox', { name: 'Reason' }).fill('Wrong student');
  await dialog.getByRole('button', { name: 'Void payment' }).click();

  await expect(page.getByText('Voided on 16 March')).toBeVisible();
  await expect(page.getByText('Owes $90 now')).toBeVisible();
});

test('"Void and re-enter" fills a new payment from the wrong one', async ({
  page,
  app,
  server,
}) => {
  const course = await createBillingCourse(server);
  const payment = await course.recordPayment(90000);
  await app.signIn(course.admin, `/admin/payments/${payment.id}`);

  await chooseCorrection(page, /^Void and re-enter/);
  await page.getByRole('textbox', { name: 'Reason' }).fill('One zero too many');
  await page.getByRole('button', { name: 'Void and re-enter', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('900');
  await page.getByRole('button', { name: 'All due $90' }).click();
  await page.getByRole('button', { name: 'Save payment of $90', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Receipt 2' })).toBeVisible();
  await expect(getVisibleText(page, 'Nothing due now')).toBeVisible();
});

test('a saved split can give a part to the course', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  const payment = await course.recordPayment(9000);
  await app.signIn(course.admin, `/admin/payments/${payment.id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Split for Nora Hale' }).fill('53');
  await page.getByRole('button', { name: 'Add a line' }).click();
  await page.getByRole('radio', { name: 'The course' }).click();
  await page.getByRole('textbox', { name: 'Split for The course' }).fill('10');
  await expect(page.getByText('March · −$10 collected')).toBeVisible();
  await page.getByRole('button', { name: 'Save split' }).click();

  await expect(
    page.getByRole('img', { name: 'Nora Hale $53, Omar Reyes $27, The course $10' }),
  ).toBeVisible();
});

test('a paid month is reduced and refunded in one step', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  const payment = await course.recordPayment(9000);
  await app.signIn(course.admin, `/admin/payments/${payment.id}`);

  await chooseCorrection(page, /^Refund/);
  await page.getByRole('textbox', { name: 'Reduce charge to' }).fill('60');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Missed two weeks');
  await page.getByRole('button', { name: 'Save refund of $30' }).click();

  await expect(page.getByRole('img', { name: 'Nora Hale −$21, Omar Reyes −$9' })).toBeVisible();
  await expect(getVisibleText(page, 'Nothing due now')).toBeVisible();
});

test('voiding a refund gives the credit back', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  await course.recordPayment(12000);
  await app.signIn(course.admin, `/admin/refunds/new?studentId=${course.studentId}`);
  await page.getByRole('button', { name: 'Save refund of $30' }).click();

  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Never handed over');
  await page.getByRole('button', { name: 'Void refund' }).click();

  await expect(page.getByText('$30 credit now')).toBeVisible();
});

test("Activity filters to one student's changes, with values before and after", async ({
  page,
  app,
  server,
}) => {
  const course = await createBillingCourse(server);
  const payment = await course.recordPayment(9000);
  await course.admin.client.POST('/payments/{id}/void', {
    params: { path: { id: payment.id } },
    body: { reason: 'Wrong student' },
  });
  await app.signIn(course.admin, '/admin/activity');
  await expect(page.getByRole('button', { name: /Omar Reyes/ }).first()).toBeVisible();

  await page.getByRole('button', { name: 'Student', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Adam Novak/ })
    .click();

  await expect(page.getByRole('button', { name: /Omar Reyes/ })).toBeHidden();
  await expect(page.getByText('“Wrong student”')).toBeVisible();
  await expect(page.getByLabel('Balance: was Nothing due, now Owes $90').first()).toBeVisible();
});
