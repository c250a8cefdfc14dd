import type { Locator, Page } from '@playwright/test';

import { createBillingCourse, getVisibleText } from './support/billingCourse';
import { expect, test } from './support/fixtures';
import { collectFee, createGroupOf, inviteTeacher } from './support/records';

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
  await page.getByRole('textbox', { name: 'Reduce to' }).fill('60');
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

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).first().click();
}

function getStatementRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title} \\d`) });
}

test('lowering a paid charge shows the credit first, and explains it afterwards', async ({
  page,
  app,
  server,
}) => {
  const course = await createBillingCourse(server);
  await course.recordPayment(9000);
  await app.signIn(course.admin, `/admin/students/${course.studentId}`);

  await pressButtons(page, /^March fee/, /^Adjust amount/);
  await page.getByRole('textbox', { name: 'New amount' }).fill('60');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Ill for a week');
  await expect(page.getByLabel('Balance after saving: $30 credit')).toBeVisible();
  await pressButtons(page, 'Change to $60');

  await expect(getVisibleText(page, /\$90 to \$60.*Ill for a week/s)).toBeVisible();
});

test('a write-off reduces a charge to what was paid', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  await course.recordPayment(2000);
  await app.signIn(course.admin, `/admin/students/${course.studentId}`);

  await pressButtons(page, /^March fee/, /^Write off/);
  await page.getByRole('textbox', { name: 'Reason' }).fill('Moved away');
  await pressButtons(page, 'Write off $70');

  await expect(getVisibleText(page, 'Paid $20 · $0 left')).toBeVisible();
});

test('a one-off charge joins the statement', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  await app.signIn(course.admin, `/admin/students/${course.studentId}`);

  await pressButtons(page, 'More actions', /^Add a one-off charge/, /^Books$/);
  await page.getByRole('textbox', { name: 'Amount' }).fill('25,5');
  await pressButtons(page, 'Charge $25.50');

  await expect(getStatementRow(page, 'Books')).toContainText('owes $115.50');
});

test('a transfer prorates both groups and moves the money to the new teacher', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  const oldGroup = await createGroupOf(admin, await inviteTeacher(admin, 'Nora Hale'), {
    monthlyFeeMinor: 90_00,
  });
  await createGroupOf(admin, await inviteTeacher(admin, 'Omar Reyes'), {
    name: 'Physics',
    monthlyFeeMinor: 120_00,
    slots: [1, 3].map((weekday) => ({ weekday, startTime: '17:00', durationMinutes: 60 })),
  });
  await collectFee(admin, oldGroup, 90_00);
  await app.signIn(admin, '/admin/students');

  await pressButtons(page, /Adam Novak/);
  await page.getByRole('tab', { name: 'Groups' }).last().click();
  await pressButtons(page, /^Algebra Since/, 'Transfer to another group');
  await page.getByRole('radio', { name: 'Physics' }).click();
  await expect(page.getByText('March · −$50 collected')).toBeVisible();
  await expect(page.getByText('March · +$50 collected')).toBeVisible();
  await pressButtons(page, /^Transfer$/);

  await page.getByRole('tab', { name: 'Statement' }).click();
  await expect(page.getByRole('button', { name: /Physics.*5 of 10 lessons/ })).toContainText('$60');
  await expect(getVisibleText(page, 'owes $10')).toBeVisible();
});

test('correcting a start date recomputes the month', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  await app.signIn(course.admin, `/admin/students/${course.studentId}?section=groups`);

  await pressButtons(page, /^Algebra Since/, 'Correct dates', /^First day/);
  await page.getByTestId('react-native-paper-dates-day-2027-2-22').click();
  await pressButtons(page, 'Done');
  await expect(page.getByLabel('Balance after saving: Owes $29.03')).toBeVisible();
  await pressButtons(page, 'Save dates');

  await page.getByRole('tab', { name: 'Statement' }).click();
  await expect(getStatementRow(page, 'March fee recalculated')).toContainText('10 of 31 days');
});

test('freezing a paid month turns it into credit, and unfreezing charges it again', async ({
  page,
  app,
  server,
}) => {
  const course = await createBillingCourse(server);
  await course.recordPayment(9000);
  await app.signIn(course.admin, `/admin/students/${course.studentId}?section=groups`);

  await pressButtons(page, 'Freeze a month');
  await expect(page.getByLabel('Balance after saving: $90 credit')).toBeVisible();
  await pressButtons(page, /^Freeze March$/, /^March 2027.*Unfreeze/);
  await expect(page.getByLabel('Balance after saving: Nothing due')).toBeVisible();
  await pressButtons(page, /^Unfreeze March$/);

  await page.getByRole('tab', { name: 'Statement' }).click();
  await expect(getStatementRow(page, 'March fee frozen')).toContainText('$90 credit');
  await expect(getStatementRow(page, 'March fee unfrozen')).toContainText('settled');
});

test('archiving a student can be undone', async ({ page, app, server }) => {
  const course = await createBillingCourse(server);
  await app.signIn(course.admin, `/admin/students/${course.studentId}`);

  await pressButtons(page, 'More actions', /^Archive$/, 'Archive student');
  await expect(page.getByText('This student is archived')).toBeVisible();
  await pressButtons(page, 'Undo');

  await expect(page.getByText('This student is archived')).toBeHidden();
  await expect(page.getByRole('button', { name: /owes \$90$/ }).first()).toBeVisible();
});
