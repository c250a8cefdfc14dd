import { createBillingCourse } from './support/billingCourse';
import { expect, test } from './support/fixtures';
import { collectFee, createGroupOf, inviteTeacher } from './support/records';

test('acceptance check 1: a new account creates a course and sees the first-group prompt', async ({
  page,
  app,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'Sam Carter' }).click();

  await page.getByRole('button', { name: 'Create course' }).click();
  await page.getByRole('textbox', { name: 'Course name' }).fill('Riverside Academy');
  await page.getByRole('button', { name: 'Create course' }).click();

  await expect(page.getByRole('heading', { name: 'Create your first group' })).toBeVisible();
  await expect(page).toHaveURL('/admin/home');
});

test('acceptance check 2: shares of 60 and 30 block saving a group', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  const nora = await inviteTeacher(admin, 'Nora Hale');
  const omar = await inviteTeacher(admin, 'Omar Reyes');
  const teachers = [nora, omar].map(({ id }) => ({ membershipId: id, shareBasisPoints: 5000 }));
  const group = await createGroupOf(admin, nora, { teachers });
  await app.signIn(admin, `/admin/groups/${group.id}/edit`);

  await page.getByRole('textbox', { name: 'Share of Nora Hale' }).fill('60');
  await page.getByRole('textbox', { name: 'Share of Omar Reyes' }).fill('30');
  await page.getByRole('button', { name: 'Save group' }).click();

  await expect(page.getByText('Shares must total 100. Now 90.')).toBeVisible();
  await app.waitForNetworkIdle();
  const stored = await admin.client.GET('/groups/{id}', { params: { path: { id: group.id } } });
  expect(stored.data).toEqual(group);
});

test('acceptance check 6: a split is proposed by shares, must equal the payment, and saves as manual', async ({
  page,
  app,
  server,
}) => {
  const { admin, studentId } = await createBillingCourse(server);
  await app.signIn(admin, `/admin/payments/new?studentId=${studentId}`);
  const saveButton = page.getByRole('button', { name: 'Save payment of $90' });
  await expect(page.getByRole('img', { name: 'Nora Hale $63, Omar Reyes $27' })).toBeVisible();

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Split for Nora Hale' }).fill('50');
  await page.getByRole('textbox', { name: 'Split for Omar Reyes' }).fill('30');
  await expect(page.getByText('Split must equal payment')).toBeVisible();
  await expect(saveButton).toBeDisabled();

  await page.getByRole('textbox', { name: 'Split for Nora Hale' }).fill('60');
  const response = page.waitForResponse(`${server.url}/payments`);
  await saveButton.click();

  expect(await (await response).json()).toMatchObject({ manual: true });
  await expect(page.getByRole('img', { name: 'Nora Hale $60, Omar Reyes $30' })).toBeVisible();
});

test('acceptance check 8: 40% of 500 in splits is a salary of 200', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  const group = await createGroupOf(admin, await inviteTeacher(admin, 'Nora Hale'));
  await collectFee(admin, group, 500_00);

  await app.signIn(admin, '/admin/finance?section=salaries');

  const salary = page.getByRole('button', { name: /^Nora Hale/ });
  await expect(salary).toContainText('40% of $500');
  await expect(salary.getByText('$200', { exact: true })).toBeVisible();
});

test('acceptance check 5: a fee of 100 with a 10% discount charges 90 when the month begins', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  await createGroupOf(admin, await inviteTeacher(admin, 'Nora Hale'), { monthlyFeeMinor: 100_00 });
  await app.signIn(admin, '/admin/students/new');

  await page.getByRole('textbox', { name: 'Full name' }).fill('Adam Novak');
  await page.getByRole('textbox', { name: 'Discount' }).fill('10');
  await page.getByRole('button', { name: 'Add group' }).click();
  await page.getByRole('radio', { name: 'Algebra' }).click();
  await expect(page.getByRole('radio', { name: /5 of 9 lessons \$50/ })).toBeChecked();
  await page.getByRole('button', { name: 'Save student' }).click();
  await expect(page.getByRole('heading', { name: 'Adam Novak' })).toBeVisible();

  await server.setClock('2027-04-01T00:00:00Z');
  await server.runJobs();
  await app.open(page.url());

  await expect(page.getByRole('button', { name: /^April fee/ })).toContainText('$100 less 10%$90');
});

test('acceptance check 7: debt before a frozen month is carried, and credited to its own teachers', async ({
  page,
  app,
  server,
}) => {
  const { admin, studentId } = await createBillingCourse(server);
  await app.signIn(admin, `/admin/students/${studentId}`);
  await page.getByRole('button', { name: 'Edit student' }).click();
  await page.getByRole('button', { name: 'Add month' }).click();
  await page.getByRole('button', { name: 'April 2027' }).click();
  await page.getByRole('button', { name: 'Freeze April', exact: true }).click();
  await page.getByRole('button', { name: 'Save student' }).click();
  await expect(page.getByRole('button', { name: /^April frozen/ })).toBeVisible();

  await server.setClock('2027-04-01T00:00:00Z');
  await server.runJobs();
  await app.open('/admin/finance?section=debts');

  await expect(page.getByRole('heading', { name: 'Carried from frozen months' })).toBeVisible();
  await expect(page.getByText('March · to Nora Hale and Omar Reyes')).toBeVisible();
  await app.open(`/admin/students/${studentId}`);
  await expect(page.getByRole('button', { name: /^April frozen/ })).toContainText('No charge');
  await expect(page.getByRole('button', { name: /^March fee/ })).toContainText('owes $90');
  await expect(page.getByRole('button', { name: /^April fee/ })).toHaveCount(0);
});
