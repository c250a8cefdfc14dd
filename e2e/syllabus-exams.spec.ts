import type { Page } from '@playwright/test';

import { requireData } from '@/api/client';

import { expect, test } from './support/fixtures';
import { createTeachingGroup } from './support/teachingGroup';

async function dragTopic(page: Page, fromNumber: number, toNumber: number): Promise<void> {
  const target = await page.getByTestId(`drag-handle-${toNumber}`).boundingBox();
  if (!target) throw new Error(`topic ${toNumber} has no visible drag handle`);
  await page.getByTestId(`drag-handle-${fromNumber}`).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-topic')).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.mouse.up();
}

test('a teacher pastes a syllabus and reorders it', async ({ page, app, server }) => {
  const { teacher, groupId } = await createTeachingGroup(server, []);
  const params = { path: { id: groupId } };
  const getSavedTitles = async (): Promise<string[]> =>
    requireData(await teacher.client.GET('/groups/{id}/syllabus', { params })).topics.map(
      ({ title }) => title,
    );
  await app.signIn(teacher, `/staff/groups/${groupId}/syllabus`);

  await page.getByRole('button', { name: 'Add topics' }).click();
  await page.getByRole('textbox', { name: 'Topics' }).fill('1. Fractions\n2. Powers\n\n3. Roots');
  await page.getByRole('button', { name: 'Add 3 topics' }).click();
  await page.getByRole('button', { name: /^1\. Fractions/ }).click();
  await page.getByRole('button', { name: 'Move down' }).click();
  await expect.poll(getSavedTitles).toEqual(['Powers', 'Fractions', 'Roots']);
  await dragTopic(page, 3, 1);

  await expect.poll(getSavedTitles).toEqual(['Roots', 'Powers', 'Fractions']);
  await expect(page.getByText('Next: Roots')).toBeVisible();
});

test('a teacher creates an exam and enters its scores from the keyboard', async ({
  page,
  app,
  server,
}) => {
  const { teacher, groupId } = await createTeachingGroup(server, ['Adam', 'Bella', 'Caleb']);
  await app.signIn(teacher, `/staff/groups/${groupId}/exams`);

  await page.getByRole('button', { name: 'New exam' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Mock exam');
  await page.getByRole('textbox', { name: 'Maximum score' }).fill('40');
  await page.getByRole('button', { name: 'Create exam' }).click();
  await page.getByRole('textbox', { name: 'Score of Adam' }).fill('34,5');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Score of Bella' })).toBeFocused();
  await page.keyboard.type('20');
  await page.getByRole('button', { name: 'Save 2 scores' }).click();

  await expect(page.getByText('Scores from 20 to 34.5')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /Mock exam.*2 scores.*27\.25 of 40/ }),
  ).toBeVisible();
});

test('a maximum below a saved score is refused at its field', async ({ page, app, server }) => {
  const { teacher, groupId, studentIds } = await createTeachingGroup(server, ['Adam']);
  const { exam } = requireData(
    await teacher.client.POST('/groups/{id}/exams', {
      params: { path: { id: groupId } },
      body: { title: 'Mock exam', date: '2027-03-10', maxScore: 40 },
    }),
  );
  await teacher.client.PUT('/exams/{id}/scores', {
    params: { path: { id: exam.id } },
    body: { scores: studentIds.map((studentId) => ({ studentId, scoreHundredths: 3450 })) },
  });
  await app.signIn(teacher, `/staff/exams/${exam.id}/edit`);

  await page.getByRole('textbox', { name: 'Maximum score' }).fill('30');
  await page.getByRole('button', { name: 'Save exam' }).click();

  await expect(page.getByText("The maximum can't be below Adam's score of 34.5")).toBeVisible();
});
