import { expect, test } from './support/fixtures';

test('check 1: a new account creates a course and sees the first-group prompt', async ({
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
