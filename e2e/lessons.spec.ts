import type { Locator, Page } from '@playwright/test';

import { requireData } from '@/api/client';

import type { Actor, DevServer, StaffActor } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createGroupOf, createStudent, inviteTeacher } from './support/records';

const TODAY = '2027-03-16';

interface Fixture {
  admin: StaffActor;
  teacher: Actor;
  lessonPath: string;
}

/** A group with two students that meets on Tuesdays at 10:00, which is 20 minutes from now. */
async function createFixture(server: DevServer): Promise<Fixture> {
  const admin = await server.createCourse();
  const teacher = await inviteTeacher(admin, 'Nora Hale', { salaryTerms: undefined });
  const group = await createGroupOf(admin, teacher, {
    name: 'Algebra 9',
    subject: 'Mathematics',
    monthlyFeeMinor: 9000,
    slots: [{ weekday: 2, startTime: '10:00', durationMinutes: 60 }],
  });
  await createStudent(admin, 'Adam Novak', group.id);
  await createStudent(admin, 'Bella Ortiz', group.id);
  const query = { from: TODAY, to: TODAY };
  const [lesson] = requireData(await admin.client.GET('/lessons', { params: { query } })).items;
  return {
    admin,
    teacher: await server.signInWithGoogle(teacher.email, teacher.displayName),
    lessonPath: `/staff/lessons/${lesson?.id}`,
  };
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).last();
}

function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

async function chooseTime(page: Page, fieldName: RegExp, hour: string): Promise<void> {
  await getButton(page, fieldName).click();
  await getButton(page, 'toggle keyboard').click();
  const hourInput = page.getByRole('dialog').getByRole('textbox').first();
  // Focusing the input rewrites its text, which would undo the selection that `fill` makes.
  await hourInput.click();
  await hourInput.fill(hour);
  await getButton(page, 'Done').click();
}

test('acceptance check 3: a teacher starts a lesson 20 minutes early', async ({
  page,
  app,
  server,
}) => {
  const { admin, teacher } = await createFixture(server);
  await app.signIn(teacher);

  await getButton(page, /Start lesson/).click();

  await expect(page.getByRole('radio', { name: 'Adam Novak present' })).toBeVisible();
  const query = { from: TODAY, to: TODAY };
  await expect
    .poll(
      async () => (await admin.client.GET('/lessons', { params: { query } })).data?.items[0]?.state,
    )
    .toBe('inProgress');
});

test('acceptance check 4: attendance marked in flight mode reaches the admin', async ({
  page,
  app,
  server,
}) => {
  const { admin, teacher, lessonPath } = await createFixture(server);
  await app.signIn(teacher);
  await getButton(page, /Start lesson/).click();
  await expect(getText(page, /In progress/)).toBeVisible();

  await app.setOffline(true);
  await page.getByRole('radio', { name: 'Adam Novak late' }).click();
  await page.getByRole('radio', { name: 'Bella Ortiz absent' }).click();
  await page.getByLabel('Adam Novak grade').fill('88');
  await getButton(page, 'Finish').click();
  await expect(getText(page, '1 of 2 attended')).toBeVisible();
  await expect(getText(page, 'Pending sync')).toBeVisible();

  await app.setOffline(false);
  await expect(page.getByText('Pending sync')).toHaveCount(0);

  await app.signIn(admin, lessonPath);
  await expect(getText(page, 'Done')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Adam Novak late' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Bella Ortiz absent' })).toBeChecked();
  await expect(page.getByLabel('Adam Novak grade')).toHaveValue('88');
});

test('the grade keyboard moves on to the next student', async ({ page, app, server }) => {
  await app.signIn((await createFixture(server)).teacher);
  await getButton(page, /Start lesson/).click();

  await page.getByLabel('Adam Novak grade').press('Enter');

  await expect(page.getByLabel('Bella Ortiz grade')).toBeFocused();
});

test('an admin moves, reassigns, cancels and restores a lesson', async ({ page, app, server }) => {
  await app.signIn((await createFixture(server)).admin, '/admin/schedule');
  await getButton(page, /Algebra 9/).click();

  await getButton(page, 'Move').click();
  await chooseTime(page, /New start time/, '15');
  await getButton(page, 'Move lesson').click();
  await expect(getText(page, '15:00 to 16:00 · Moved from 16 Mar, 10:00')).toBeVisible();

  await getButton(page, 'Substitute').click();
  await page.getByRole('radio', { name: /Olivia Grant/ }).click();
  await expect(getText(page, 'Substitute teacher')).toBeVisible();

  await getButton(page, /Cancel lesson/).click();
  await expect(getText(page, 'Cancel this lesson?')).toBeVisible();
  await getButton(page, 'Cancel lesson').click();
  await getButton(page, 'Restore lesson').click();
  await expect(getText(page, 'Opens at 14:30')).toBeVisible();
});

test('an admin adds an extra lesson', async ({ page, app, server }) => {
  await app.signIn((await createFixture(server)).admin, '/admin/schedule');

  await getButton(page, 'Add to schedule').click();
  await getButton(page, /Add an extra lesson/).click();
  await getButton(page, /^Group:/).click();
  await page.getByRole('radio', { name: 'Algebra 9' }).click();
  await chooseTime(page, /Start time/, '17');
  await getButton(page, 'Add lesson').click();

  await expect(getText(page, '17:00 to 18:00 · Extra lesson')).toBeVisible();
});

test('an admin records a lesson that nobody started', async ({ page, app, server }) => {
  const { admin } = await createFixture(server);
  await server.setClock('2027-03-18T09:00:00Z');
  await app.signIn(admin, '/admin/schedule/overdue');

  await getButton(page, /Algebra 9/).click();
  await getButton(page, 'Record lesson').click();
  await page.getByRole('radio', { name: /Nora Hale/ }).click();
  await getButton(page, 'Mark the rest present').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'All caught up')).toBeVisible();
});

test('an admin closes a day and reopens it', async ({ page, app, server }) => {
  await app.signIn((await createFixture(server)).admin, '/admin/closed-dates');

  await getButton(page, 'Close dates').click();
  await page.getByLabel('Reason').fill('Founders day');
  await expect(getText(page, 'Cancels 1 lesson')).toBeVisible();
  await getButton(page, 'Close these dates').click();
  await getButton(page, 'Reopen Founders day').click();
  await getButton(page, 'Reopen dates').click();

  await expect(getText(page, 'No closed dates')).toBeVisible();
});
