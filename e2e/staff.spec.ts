import { requireData } from '@/api/client';

import { expect, test } from './support/fixtures';
import { collectFee, createGroupOf, createStudent, inviteTeacher } from './support/records';

test('a new group gets an invited teacher, weekly times and a student in one save', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  await createStudent(admin, 'Adam Novak');
  await app.signIn(admin, '/admin/groups');

  await page.getByRole('button', { name: 'Create group' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Algebra');
  await page.getByRole('textbox', { name: 'Monthly fee' }).fill('90');

  await page.getByRole('button', { name: /^Change teacher/ }).click();
  await page.getByRole('button', { name: 'Invite a new teacher' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Nora Hale');
  await page.getByRole('textbox', { name: 'Google e-mail' }).fill('nora@example.com');
  await page.getByRole('textbox', { name: 'Percentage of collected fees' }).fill('40');
  await page.getByRole('button', { name: 'Invite and add' }).click();
  await expect(page.getByRole('textbox', { name: 'Share of Nora Hale' })).toHaveValue('100');

  await page.getByRole('button', { name: 'Add time' }).click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Students/ }).click();
  await page.getByRole('checkbox', { name: /Adam Novak/ }).click();
  await page.getByRole('button', { name: 'Choose 1 student' }).click();
  await page.getByRole('button', { name: 'Save group' }).click();
  await expect(page.getByText('$90, 5 of 9 lessons')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm and save' }).click();

  await expect(page.getByRole('button', { name: /Adam Novak/ })).toContainText('$50');
  expect(await server.listMails()).toMatchObject([{ to: 'nora@example.com' }]);
});

test('a new fee preselects next month after a payment, and can apply to this month', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  const group = await createGroupOf(admin, await inviteTeacher(admin, 'Nora Hale'));
  await collectFee(admin, group, 500_00);
  await app.signIn(admin, `/admin/groups/${group.id}`);

  await page.getByRole('button', { name: 'Edit group' }).click();
  await page.getByRole('textbox', { name: 'Monthly fee' }).fill('600');
  await page.getByRole('button', { name: 'Save group' }).click();
  await expect(page.getByRole('radio', { name: /^Next month/ })).toBeChecked();
  await page.getByRole('radio', { name: /^This month/ }).click();
  await page.getByRole('button', { name: 'Confirm and save' }).click();

  await expect(page.getByText('$600 charged')).toBeVisible();
});

test('a payout above the salary needs a confirmation, and can be voided', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  const nora = await inviteTeacher(admin, 'Nora Hale');
  await collectFee(admin, await createGroupOf(admin, nora), 500_00);
  await app.signIn(admin, `/admin/salaries/${nora.id}`);

  await page.getByRole('button', { name: 'Record payout' }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('200');
  await page.getByRole('textbox', { name: 'Amount' }).fill('250');
  await page.getByRole('button', { name: 'Save payout of $250' }).click();
  await page.getByRole('button', { name: 'Pay anyway' }).click();
  await expect(page.getByText('Overpaid $50')).toBeVisible();

  await page.getByRole('button', { name: 'Void payout of $250' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong amount');
  await page.getByRole('button', { name: 'Void payout', exact: true }).click();

  await expect(page.getByText('Nothing paid yet')).toBeVisible();
  await expect(page.getByText(/Void: Wrong amount/)).toBeVisible();
});

test('a teacher is deactivated once their group is archived', async ({ page, app, server }) => {
  const admin = await server.createCourse();
  const nora = await inviteTeacher(admin, 'Nora Hale');
  await createGroupOf(admin, nora);
  await app.signIn(admin, `/admin/teachers/${nora.id}`);

  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByText('Nora Hale still teaches Algebra.')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: /^Algebra/ }).click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await page.getByRole('button', { name: 'Archive group' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByText('This group is archived')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No groups')).toBeVisible();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  const { items } = requireData(await admin.client.GET('/teachers'));
  expect(items.find(({ id }) => id === nora.id)?.isActive).toBe(false);
});

test('a teacher sees their salary by group and shares the payslip', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  const nora = await inviteTeacher(admin, 'Nora Hale');
  await collectFee(admin, await createGroupOf(admin, nora), 500_00);
  await app.signIn(await server.signInWithGoogle(nora.email, 'Nora Hale'), '/teacher/salary');

  await expect(page.getByText('Algebra')).toBeVisible();
  await expect(page.getByText('$200', { exact: true })).toHaveCount(2);
  await expect(page.getByText('Adam Novak')).toHaveCount(0);
  const payslip = await app.captureShare(() =>
    page.getByRole('button', { name: 'Share payslip' }).click(),
  );

  expect(payslip.fileName).toMatch(/\.pdf$/);
});

test('a new student joins the group that was just created', async ({ page, app, server }) => {
  await app.signIn(await server.createCourse());
  // Opening the student editor caches the list of groups before the group exists.
  await page.getByRole('button', { name: /^Bring in your students/ }).click();
  await page.getByRole('button', { name: /^Add one student/ }).click();
  await app.waitForNetworkIdle();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Create group' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Algebra');
  await page.getByRole('textbox', { name: 'Monthly fee' }).fill('90');
  await page.getByRole('button', { name: 'Save group' }).click();

  await page.getByRole('button', { name: 'New student' }).click();

  await expect(page.getByRole('radio', { name: /16 of 31 days/ })).toBeChecked();
});
