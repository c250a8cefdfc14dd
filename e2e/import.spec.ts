import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createGroupOf, inviteTeacher } from './support/records';

const fixtureDirectory = path.join(__dirname, '../server/internal/importer/testdata');

test.beforeEach(async ({ app, server }) => {
  const admin = await server.createCourse();
  const teacher = await inviteTeacher(admin, 'Nora Hale');
  await createGroupOf(admin, teacher, { name: 'English B1', monthlyFeeMinor: 100_00 });
  await createGroupOf(admin, teacher, { name: 'Physics 10', monthlyFeeMinor: 80_00 });
  await app.signIn(admin, '/admin/students');
});

function readFixture(fileName: string): Promise<Buffer> {
  return readFile(path.join(fixtureDirectory, fileName));
}

async function chooseFile(page: Page, app: AppDriver, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Import students' }).click();
  await app.pickFile({ name: 'students.csv', mimeType: 'text/csv', buffer }, () =>
    page.getByRole('button', { name: 'Choose a file' }).click(),
  );
}

test('a roster is imported with its balances, and importing it again adds nobody', async ({
  page,
  app,
}) => {
  const content = await readFixture('title-and-total.csv');
  await chooseFile(page, app, content);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByLabel('Opening debt: $2,462.75')).toBeVisible();
  await page.getByRole('radio', { name: 'Yes, March is counted' }).click();
  await page.getByRole('button', { name: 'Import 3 students' }).click();
  await page.getByRole('button', { name: 'See students' }).click();
  await expect(page.getByRole('button', { name: /Gülşən Example/ })).toContainText('$62.75owes');
  await expect(page.getByRole('button', { name: /Robin Example/ })).toContainText('$35credit');

  await chooseFile(page, app, content);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByLabel('New students: 0')).toBeVisible();
  await expect(page.getByText('Already in the course')).toHaveCount(3);
});

test('rows in error are named, and are left out only when the admin says so', async ({
  page,
  app,
}) => {
  await chooseFile(page, app, await readFixture('row-errors.csv'));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: /^Ceramics/ }).click();
  await page.getByRole('radio', { name: 'Physics 10' }).click();
  await expect(page.getByText('Every group name is matched')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toContainText([
    "3 rows can't be imported",
    'The name is missing',
    'The discount 120 is outside 0 to 100',
    '“twelve” is not an amount',
  ]);
  await page.getByRole('radio', { name: 'No, charge March now' }).click();
  await page.getByRole('button', { name: 'Import 2 students' }).click();
  await page.getByRole('button', { name: 'Skip and import' }).click();
  await page.getByRole('button', { name: 'See students' }).click();

  await expect(page.getByRole('button', { name: /Robin Example/ })).toContainText('$205owes');
});

test('headers in another language are mapped by hand', async ({ page, app }) => {
  await chooseFile(page, app, Buffer.from('氏名,未払い\n山田 花子,40'));
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await page.getByRole('button', { name: /^氏名/ }).click();
  await page.getByRole('radio', { name: 'Full name' }).click();
  await page.getByRole('button', { name: /^未払い/ }).click();
  await page.getByRole('radio', { name: 'Opening balance' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import 1 student' }).click();

  await expect(page.getByRole('heading', { name: '1 student imported' })).toBeVisible();
  await expect(page.getByLabel('Opening debt: $40')).toBeVisible();
});

test('the shared template is a workbook that the import understands', async ({ page, app }) => {
  await page.getByRole('button', { name: 'Import students' }).click();
  const { fileName, bytes } = await app.captureShare(() =>
    page.getByRole('button', { name: 'Share a template' }).click(),
  );

  await app.pickFile({ name: fileName, mimeType: 'application/octet-stream', buffer: bytes }, () =>
    page.getByRole('button', { name: 'Choose a file' }).click(),
  );

  await expect(page.getByRole('button', { name: 'Sheet: Students' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Opening debt/ })).toContainText(
    'Opening balance',
  );
});
