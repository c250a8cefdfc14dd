import { requireData } from '@/api/client';

import type { DevServer, StaffActor } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createGroupOf, createStudent } from './support/records';

const REMINDER_TITLE = 'Algebra 9 starts at 11:00';

/** Returns an admin who teaches a lesson at 11:00, which is 80 minutes from now. */
async function createTeachingAdmin(server: DevServer): Promise<StaffActor> {
  const admin = await server.createCourse();
  const teacher = { id: admin.membership.membershipId };
  await createGroupOf(admin, teacher, {
    name: 'Algebra 9',
    subject: 'Mathematics',
    monthlyFeeMinor: 9000,
    slots: [{ weekday: 2, startTime: '11:00', durationMinutes: 60 }],
  });
  return admin;
}

test('the lead time chosen in Settings decides when the push is sent', async ({
  page,
  app,
  server,
}) => {
  const admin = await createTeachingAdmin(server);
  await app.signIn(admin, '/admin/settings');
  await page.getByText('60 min').click();
  await expect
    .poll(async () => requireData(await admin.client.GET('/notification-preferences')).preferences)
    .toMatchObject({ leadMinutes: 60 });
  await app.waitForNetworkIdle();

  await server.setClock('2027-03-16T10:01:00Z');
  await server.runJobs();

  const token = await page.evaluate(() => globalThis.classtallyPushGateway.registeredToken?.pushId);
  await expect.poll(() => server.listPushes()).toMatchObject([{ token, title: REMINDER_TITLE }]);
});

test.describe('with the permission denied', () => {
  test.use({ pushPermission: 'denied' });

  test('a reminder appears in the app and opens its lesson', async ({ page, app, server }) => {
    await app.signIn(await createTeachingAdmin(server), '/admin/settings');
    await expect(page.getByText('Notifications are turned off')).toBeVisible();
    await app.waitForNetworkIdle();

    await server.setClock('2027-03-16T10:31:00Z');
    await server.runJobs();
    await page.getByRole('button', { name: REMINDER_TITLE }).click();

    await expect(page).toHaveURL(/\/staff\/lessons\//);
    await expect(page.getByRole('heading', { name: 'Algebra 9' })).toBeVisible();
  });
});

test('an open list shows a change made on another phone', async ({ page, app, server }) => {
  const admin = await server.createCourse();
  await app.signIn(admin, '/admin/students');
  await app.waitForNetworkIdle();

  await createStudent(admin, 'Adam Novak');

  await expect(page.getByText('Adam Novak')).toBeVisible();
});
