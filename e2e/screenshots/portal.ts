import { requireData } from '@/api/client';
import type { PortalLesson } from '@/api/schema';

import type { Actor, DevServer } from '../support/DevServer';
import { createStudent } from '../support/records';
import { defineScreenshots, pressButton } from '../support/screenshots';

const weekStart = '2027-03-15';

async function listLessons({ client, account }: Actor): Promise<PortalLesson[]> {
  const params = { path: { id: account.students[0]?.id ?? '' }, query: { weekStart } };
  const { items } = requireData(await client.GET('/portal/students/{id}/schedule', { params }));
  return items.map((item) => item.lesson);
}

/** A student with a long name and a large debt, who has had no lesson. */
async function createNewStudent(server: DevServer): Promise<Actor> {
  const admin = await server.signInAs('admin');
  const fullName = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley III';
  const id = await createStudent(admin, fullName);
  await admin.client.POST('/charges', {
    body: { studentId: id, description: 'Summer school', amountMinor: 1_250_000_000 },
  });
  const issued = await admin.client.POST('/codes', { body: { kind: 'student', studentIds: [id] } });
  return server.signInWithCode(requireData(issued).code);
}

defineScreenshots('portal', [
  { name: 'home', as: 'parent', path: '/portal/home', height: 1150 },
  {
    name: 'schedule',
    as: 'parent',
    path: '/portal/schedule',
    steps: pressButton('Next week'),
  },
  { name: 'progress', as: 'parent', path: '/portal/progress', height: 1500 },
  { name: 'balance', as: 'parent', path: '/portal/balance' },
  { name: 'receipt', as: 'parent', path: '/portal/balance', steps: pressButton(/Receipt \d/) },
  {
    name: 'lesson',
    as: 'student',
    path: async (student) => `/portal/lessons/${(await listLessons(student))[0]?.id}`,
  },
  {
    name: 'loading',
    as: 'parent',
    path: '/portal/home',
    isLoading: true,
    arrange: ({ page, server }) => page.route(`${server.url}/portal/**`, () => undefined),
  },
  { name: 'home-new-student', as: createNewStudent, path: '/portal/home' },
  {
    name: 'offline',
    as: 'parent',
    path: '/portal/home',
    steps: async ({ app, page }) => {
      await app.setOffline(true);
      await page.getByRole('tab', { name: 'Mia' }).click();
    },
  },
]);
