import type { Page } from '@playwright/test';

import { requireData } from '@/api/client';

import { expect, test } from './support/fixtures';
import { createStudent } from './support/records';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function listStoredAccountKeys(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('accounts/')),
  );
}

test.describe('on a phone in the time zone Asia/Baku', () => {
  test.use({ timezoneId: 'Asia/Baku' });

  test("a new course takes the phone's time zone and the searched currency", async ({
    page,
    app,
    server,
  }) => {
    const owner = await server.signInWithGoogle('leyla@example.com', 'Leyla Aliyeva');
    await app.signIn(owner, '/courses/new');

    await page.getByRole('textbox', { name: 'Course name' }).fill('Baku Prep');
    await pressButton(page, 'Currency');
    await page.getByPlaceholder('Search').fill('azn');
    await page.getByRole('radio', { name: 'Azerbaijan Manat' }).click();
    await pressButton(page, 'Create course');

    await expect(page).toHaveURL('/admin/home');
    const { items } = requireData(await owner.client.GET('/courses'));
    expect(items).toMatchObject([{ course: { currency: { code: 'AZN' }, timeZone: 'Asia/Baku' } }]);
  });
});

test("switching course shows none of the first course's data", async ({ page, app, server }) => {
  await server.createCourse({ name: 'Hillside School' });
  const admin = await server.createCourse({ name: 'Riverside Academy' });
  await createStudent(admin, 'Adam Novak');
  await app.signIn(admin, '/admin/students');
  await expect(page.getByText('Adam Novak')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Switch course');
  await pressButton(page, 'Hillside School');
  await page.route(`${server.url}/students*`, (route) => route.abort());
  await page.getByRole('tab', { name: 'Students' }).click();

  await expect(page.getByRole('button', { name: /Retry|Try again/ })).toBeVisible();
  await expect(page.getByText('Adam Novak')).toHaveCount(0);
});

test('the session survives a restart while the server is unreachable', async ({
  page,
  app,
  server,
}) => {
  await app.signIn(await server.createCourse(), '/admin/settings');
  await page.route(`${server.url}/**`, (route) => route.abort());

  await app.open('/admin/settings');

  await expect(page.getByRole('heading', { name: 'Riverside Academy' })).toBeVisible();
});

test('signing out returns to Welcome and leaves no course data', async ({ page, app, server }) => {
  await app.signIn(await server.createCourse(), '/admin/settings');
  await expect.poll(() => listStoredAccountKeys(page)).not.toEqual([]);

  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => listStoredAccountKeys(page)).toEqual([]);
});

test('the last admin is told to hand over the course before deleting the account', async ({
  page,
  app,
  server,
}) => {
  await app.signIn(await server.createCourse(), '/admin/settings');

  await pressButton(page, 'Delete account');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText(/only admin/)).toBeVisible();
});

test('deleting a course returns to the course picker', async ({ page, app, server }) => {
  await app.signIn(await server.createCourse(), '/admin/course');

  await pressButton(page, 'Delete course');
  await page.getByRole('textbox', { name: 'Name of the course' }).fill('Riverside Academy');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('No courses yet')).toBeVisible();
  await expect(page.getByText('You no longer have access')).toHaveCount(0);
});
