import { requireData } from '@/api/client';
import type { LessonState, LessonSummary } from '@/api/schema';

import type { Actor } from '../support/DevServer';
import { defineScreenshots, pressButton, type ScreenshotContext } from '../support/screenshots';

const TODAY = '2027-03-16';

async function findLesson(
  { client }: Actor,
  state: LessonState,
  from: string,
  to = from,
): Promise<LessonSummary> {
  const { items } = requireData(await client.GET('/lessons', { params: { query: { from, to } } }));
  const lesson = items.findLast((item) => item.state === state);
  if (!lesson) throw new Error(`the demo course has no ${state} lesson from ${from} to ${to}`);
  return lesson;
}

function getLessonPath(state: LessonState, from: string, to?: string) {
  return async (actor: Actor): Promise<string> =>
    `/staff/lessons/${(await findLesson(actor, state, from, to)).id}`;
}

/** Stays offline, so that the demo lesson can be started again by the next entry. */
async function teachOffline(context: ScreenshotContext): Promise<void> {
  const { page, app } = context;
  await page.getByText(/^Starts in/).waitFor();
  await app.setOffline(true);
  await pressButton(/Start lesson/)(context);
  for (const [index, status] of ['present', 'late', 'present', 'absent', 'present'].entries()) {
    await page
      .getByRole('radio', { name: new RegExp(`${status}$`) })
      .nth(index)
      .click();
  }
  for (const [index, score] of ['88', '72', '100'].entries()) {
    await page
      .getByLabel(/ grade$/)
      .nth(index)
      .fill(score);
  }
}

function teachOfflineAndPress(...names: (string | RegExp)[]) {
  return async (context: ScreenshotContext): Promise<void> => {
    await teachOffline(context);
    await pressButton(...names)(context);
  };
}

const home = { as: 'teacher', path: '/teacher/today' } as const;
const schedule = { as: 'admin', path: '/admin/schedule' } as const;

defineScreenshots('lessons', [
  { name: 'home', ...home },
  { name: 'home-other-day', ...home, steps: pressButton(/Thursday/) },
  { name: 'home-empty', ...home, steps: pressButton(/Wednesday/) },
  {
    name: 'home-loading',
    ...home,
    isLoading: true,
    arrange: ({ page, server }) => page.route(`${server.url}/teaching/agenda*`, () => undefined),
  },
  { name: 'lesson-offline', ...home, steps: teachOffline },
  { name: 'lesson-topic', ...home, steps: teachOfflineAndPress(/Topic \d+ of/) },
  { name: 'lesson-notes', ...home, steps: teachOfflineAndPress(/^Notes/) },
  { name: 'lesson-finish', ...home, steps: teachOfflineAndPress('Finish') },
  { name: 'home-resume', ...home, steps: teachOfflineAndPress('Back') },
  { name: 'sync-pending', ...home, steps: teachOfflineAndPress('Back', /Pending sync/) },
  {
    name: 'lesson-refused',
    ...home,
    arrange: ({ page, server }) =>
      page.route(`${server.url}/lessons/*/start`, (route) => {
        const title = 'This lesson was cancelled. An admin can restore it.';
        const json = { status: 409, code: 'lesson_cancelled', title, detail: '', errors: [] };
        return route.fulfill({ status: 409, json });
      }),
    steps: pressButton(/Start lesson/),
  },
  { name: 'lesson-early', as: 'teacher', path: getLessonPath('scheduled', TODAY) },
  { name: 'lesson-done', as: 'teacher', path: getLessonPath('done', '2027-03-12', TODAY) },
  {
    name: 'group-lessons',
    as: 'teacher',
    path: async (actor) =>
      `/staff/groups/${(await findLesson(actor, 'scheduled', TODAY)).group.id}/lessons`,
  },
  { name: 'schedule-day', ...schedule },
  {
    name: 'schedule-week',
    ...schedule,
    steps: ({ page }) => page.getByText('Week', { exact: true }).click(),
  },
  { name: 'schedule-actions', ...schedule, steps: pressButton('Add to schedule') },
  { name: 'schedule-empty', ...schedule, as: (server) => server.createCourse() },
  { name: 'admin-lesson', as: 'admin', path: getLessonPath('scheduled', TODAY) },
  {
    name: 'admin-substitute',
    as: 'admin',
    path: getLessonPath('scheduled', TODAY),
    steps: pressButton('Substitute'),
  },
  {
    name: 'admin-move',
    as: 'admin',
    path: getLessonPath('scheduled', TODAY),
    steps: pressButton('Move'),
  },
  {
    name: 'admin-cancelled',
    as: 'admin',
    path: getLessonPath('cancelled', '2027-03-22', '2027-03-28'),
  },
  {
    name: 'extra-lesson',
    as: 'admin',
    path: '/admin/lessons/new',
    steps: pressButton('Add lesson'),
  },
  { name: 'overdue', as: 'admin', path: '/admin/schedule/overdue' },
  { name: 'close-dates', as: 'admin', path: '/admin/closed-dates/new' },
  {
    name: 'closed-dates',
    as: 'admin',
    path: async ({ client }) => {
      const body = { title: 'Spring break', firstDate: '2027-03-29', lastDate: '2027-04-04' };
      await client.POST('/closed-ranges', { body });
      return '/admin/closed-dates';
    },
  },
]);
