import { requireData } from '@/api/client';

import type { Actor, DevServer } from '../support/DevServer';
import { defineScreenshots } from '../support/screenshots';
import { createTeachingGroup } from '../support/teachingGroup';

/** Returns IELTS Morning in the demo course, or else the course's first group. */
async function getGroupId({ client }: Actor): Promise<string> {
  const { items } = requireData(await client.GET('/teaching/groups'));
  return (items.find(({ name }) => name === 'IELTS Morning') ?? items[0])?.id ?? '';
}

async function getExamPath(actor: Actor): Promise<string> {
  const params = { path: { id: await getGroupId(actor) } };
  const { items } = requireData(await actor.client.GET('/groups/{id}/exams', { params }));
  return `/staff/exams/${items[0]?.id}`;
}

const syllabus = {
  as: 'teacher',
  path: async (actor: Actor) => `/staff/groups/${await getGroupId(actor)}/syllabus`,
} as const;
const exams = {
  as: 'teacher',
  path: async (actor: Actor) => `/staff/groups/${await getGroupId(actor)}/exams`,
} as const;
const signInNewTeacher = async (server: DevServer): Promise<Actor> =>
  (await createTeachingGroup(server, [])).teacher;

defineScreenshots('syllabus-exams', [
  { ...syllabus, name: 'syllabus' },
  {
    ...syllabus,
    name: 'topic-actions',
    steps: ({ page }) => page.getByRole('button', { name: /^2\. / }).click(),
  },
  {
    ...syllabus,
    name: 'add-topics',
    steps: async ({ page }) => {
      await page.getByRole('button', { name: 'Add topics' }).click();
      await page.getByRole('textbox', { name: 'Topics' }).fill('Linking words\nTimed essay');
    },
  },
  { ...exams, name: 'exams' },
  { name: 'exam', as: 'teacher', path: getExamPath },
  {
    name: 'exam-invalid-score',
    as: 'teacher',
    path: getExamPath,
    steps: async ({ page }) => {
      await page.getByRole('textbox', { name: 'Score of Adam Novak' }).fill('41.25');
      await page.keyboard.press('Enter');
    },
  },
  { name: 'exam-editor', as: 'teacher', path: async (actor) => `${await getExamPath(actor)}/edit` },
  { ...syllabus, name: 'syllabus-empty', as: signInNewTeacher },
  { ...exams, name: 'exams-empty', as: signInNewTeacher },
]);
