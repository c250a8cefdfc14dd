import type { Actor, DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { readPdfText } from './support/pdf';
import { recordPayment } from './support/records';
import { createTeachingGroup } from './support/teachingGroup';

/** Returns the admin of a course in which each of the students has paid 90.50 today. */
async function arrangePayments(server: DevServer, studentNames: string[]): Promise<Actor> {
  const { admin, studentIds } = await createTeachingGroup(server, studentNames);
  for (const studentId of studentIds) await recordPayment(admin, studentId, 9050);
  return admin;
}

test('acceptance check 11: the payments report of the current month is shared as a PDF', async ({
  page,
  app,
  server,
}) => {
  await app.signIn(await arrangePayments(server, ['Şagird Əİı', 'Ученик Әғқ']));

  await page.getByRole('button', { name: 'Reports' }).click();
  await page.getByRole('tab', { name: 'Payments' }).click();
  await expect(page.getByRole('button', { name: 'Period: This month' })).toBeVisible();
  const file = await app.captureShare(() =>
    page.getByRole('button', { name: 'Export as PDF' }).click(),
  );

  const text = await readPdfText(file.bytes);
  expect(file.fileName).toBe('Payments - 2027-03 - Northside School.pdf');
  expect(text).toContain('16 Mar 2027 1 Şagird Əİı Payment Cash');
  expect(text).toContain('16 Mar 2027 2 Ученик Әғқ Payment Cash');
  expect(text).toContain('Total $181.00');
});

test('a name that the PDF cannot draw leads to the Excel file', async ({ page, app, server }) => {
  await app.signIn(await arrangePayments(server, ['王小明']), '/staff/reports');

  await page.getByRole('button', { name: 'Export as PDF' }).click();
  await expect(page.getByText("A PDF can't show the letters in “王小明”")).toBeVisible();
  const file = await app.captureShare(() =>
    page.getByRole('button', { name: 'Share as Excel' }).click(),
  );

  expect(file.fileName).toBe('Payments - 2027-03 - Northside School.xlsx');
});

test('the preview follows the chosen period', async ({ page, app, server }) => {
  await app.signIn(await arrangePayments(server, ['Adam Novak']), '/staff/reports');
  await expect(page.getByText('Adam Novak')).toBeVisible();

  await page.getByRole('button', { name: 'Period: This month' }).click();
  await page.getByRole('radio', { name: /Last month/ }).click();

  await expect(page.getByText('No payments in this period')).toBeVisible();
});

test('cancelling an export aborts its request', async ({ page, app, server }) => {
  await app.signIn(await arrangePayments(server, ['Adam Novak']), '/staff/reports');
  const exportUrl = `${server.url}/reports/payments`;
  await page.route(exportUrl, () => undefined);
  await page.getByRole('button', { name: 'Export as PDF' }).click();

  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url() === exportUrl),
    page.getByRole('button', { name: 'Cancel' }).click(),
  ]);

  await expect(page.getByRole('button', { name: 'Export as PDF' })).toBeVisible();
});

test("a student's statement is shared as a PDF", async ({ page, app, server }) => {
  await app.signIn(await arrangePayments(server, ['Adam Novak']), '/admin/students');

  await page.getByRole('button', { name: /Adam Novak/ }).click();
  const file = await app.captureShare(() =>
    page.getByRole('button', { name: 'Share statement' }).click(),
  );

  expect(await readPdfText(file.bytes)).toContain('Cash payment Receipt 1 -$90.50 $9.50');
});
