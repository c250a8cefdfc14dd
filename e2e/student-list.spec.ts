import { expect, test } from './support/fixtures';
import { importStudents } from './support/records';

const STUDENT_COUNT = 5000;
const MAX_MOUNTED_ROW_COUNT = 60;

test('a list of 5,000 students mounts only the rows near the screen', async ({
  page,
  app,
  server,
}) => {
  const admin = await server.createCourse();
  await importStudents(admin, STUDENT_COUNT);
  await app.signIn(admin, '/admin/students');
  const rows = page.getByRole('button', { name: /Student \d{4}/ });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(page.getByText(/Student 02\d\d/).first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });

  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
