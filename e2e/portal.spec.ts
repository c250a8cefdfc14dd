import type { Page } from '@playwright/test';

import { requireData } from '@/api/client';

import type { DevServer, StaffActor } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createGroupOf, createStudent, recordPayment } from './support/records';

interface Family {
  admin: StaffActor;
  adamId: string;
  miaId: string;
}

/** Adam is in Algebra for 90 a month. His sister Mia is in no group. */
async function createFamily(server: DevServer): Promise<Family> {
  const admin = await server.createCourse();
  const teacher = { id: admin.membership.membershipId };
  const group = await createGroupOf(admin, teacher, {
    subject: 'Maths',
    monthlyFeeMinor: 9000,
    slots: [{ weekday: 4, startTime: '09:00', durationMinutes: 60 }],
  });
  const adamId = await createStudent(admin, 'Adam Novak', group.id);
  const miaId = await createStudent(admin, 'Mia Novak');
  return { admin, adamId, miaId };
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Access code' }).fill(code);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

test('acceptance check 9: five wrong codes lock entry for 15 minutes, across a restart', async ({
  page,
  app,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Enter access code' }).click();

  for (const remainingCount of [4, 3, 2, 1]) {
    await submitCode(page, `WRNG-000${remainingCount}`);
    await expect(page.getByRole('alert')).toContainText(`${remainingCount} tr`);
  }
  await submitCode(page, 'WRNG-0000');
  await expect(page.getByRole('img', { name: /^(15:00|14:\d\d)$/ })).toBeVisible();

  await app.open('/code');
  await expect(page.getByRole('heading', { name: 'Code entry is locked' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Access code' })).toHaveCount(0);
});

test('acceptance check 10: a parent code shows both children and no edit controls', async ({
  page,
  app,
  server,
}) => {
  const { admin, adamId, miaId } = await createFamily(server);
  const body = { kind: 'parent' as const, studentIds: [adamId, miaId] };
  const { code } = requireData(await admin.client.POST('/codes', { body }));
  await app.open('/code');

  await submitCode(page, code.toLowerCase());

  await expect(page.getByRole('heading', { name: 'Adam Novak' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Balance due \$90/ })).toBeVisible();
  for (const tabName of ['Schedule', 'Progress', 'Balance', 'Home']) {
    await page.getByRole('tab', { name: tabName }).click();
    await app.waitForNetworkIdle();
    await expect(page.getByRole('tab', { name: /^(Adam|Mia)$/ })).toHaveCount(2);
    await expect(page.getByRole('textbox')).toHaveCount(0);
    const editControlName = /^(add|edit|save|delete|start|take|record|generate|void)\b/i;
    await expect(page.getByRole('button', { name: editControlName })).toHaveCount(0);
  }
  await page.getByRole('tab', { name: 'Mia' }).click();
  await expect(page.getByRole('heading', { name: 'Mia Novak' })).toBeVisible();
  await expect(page.getByRole('button', { name: /All paid/ })).toBeVisible();
});

test('acceptance check 12: a revoked code returns the student to Welcome', async ({
  page,
  app,
  server,
}) => {
  const { admin, adamId } = await createFamily(server);
  const body = { kind: 'student' as const, studentIds: [adamId] };
  const { id, code } = requireData(await admin.client.POST('/codes', { body }));
  await app.signIn(await server.signInWithCode(code));
  const readStorage = (): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Algebra');

  await admin.client.POST('/codes/{id}/revoke', { params: { path: { id } } });

  await expect(page.getByRole('button', { name: 'Enter access code' })).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Novak|Algebra|Token/);
});

test('the link that an admin shares signs a parent in', async ({ page, app, server }) => {
  const { admin, adamId } = await createFamily(server);
  await app.signIn(admin, `/admin/students/${adamId}?section=codes`);
  await page.getByRole('button', { name: 'Generate parent code' }).click();
  await page.getByRole('button', { name: 'Add another child' }).click();
  await page.getByRole('button', { name: /Mia Novak/ }).click();
  await page.getByRole('button', { name: 'Generate code' }).click();
  const message = await app.captureShare(() =>
    page
      .getByRole('dialog', { name: 'Parent code' })
      .getByRole('button', { name: 'Share' })
      .click(),
  );
  await page.evaluate(() => localStorage.clear());

  await app.open(message.text.split(' ').at(-1));
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(page.getByRole('tab', { name: /^(Adam|Mia)$/ })).toHaveCount(2);
});

test("a parent shares a receipt that holds none of the staff's note", async ({
  page,
  app,
  server,
}) => {
  const { admin, adamId } = await createFamily(server);
  await recordPayment(admin, adamId, 9000, { note: 'Often pays late' });
  const body = { kind: 'parent' as const, studentIds: [adamId] };
  const { code } = requireData(await admin.client.POST('/codes', { body }));
  await app.signIn(await server.signInWithCode(code), '/portal/balance');

  await page.getByRole('button', { name: /Receipt 1/ }).click();
  const receipt = await app.captureShare(() =>
    page.getByRole('button', { name: 'Share receipt' }).click(),
  );

  expect(receipt.text).toContain('$90.00');
  expect(receipt.text).not.toContain('Often pays late');
});
