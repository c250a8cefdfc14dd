import { requireData } from '@/api/client';

import type { Actor } from '../support/DevServer';
import { findStudentId } from '../support/records';
import { defineScreenshots, pressButton, type ScreenshotContext } from '../support/screenshots';

async function getStudentCodesPath(admin: Actor): Promise<string> {
  return `/admin/students/${await findStudentId(admin, 'Adam Novak')}?section=codes`;
}

async function getGroupCodesPath({ client }: Actor): Promise<string> {
  return `/admin/groups/${requireData(await client.GET('/groups')).items[0]?.id}/codes`;
}

async function submitWrongCode({ page, app }: ScreenshotContext, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await page.getByRole('button', { name: 'Continue', exact: true }).click();
    await app.waitForNetworkIdle();
  }
}

defineScreenshots('codes', [
  { name: 'entry', path: '/code?code=K7M' },
  {
    name: 'entry-wrong',
    path: '/code?code=K7MW2XQ9',
    steps: (context) => submitWrongCode(context, 1),
  },
  {
    name: 'entry-locked',
    path: '/code?code=K7MW2XQ9',
    steps: (context) => submitWrongCode(context, 5),
  },
  { name: 'student', as: 'admin', path: getStudentCodesPath },
  {
    name: 'parent-children',
    as: 'admin',
    path: getStudentCodesPath,
    steps: pressButton('Generate parent code'),
  },
  {
    name: 'issued',
    as: 'admin',
    path: getStudentCodesPath,
    steps: pressButton('Generate student code'),
  },
  { name: 'group', as: 'admin', path: getGroupCodesPath },
  { name: 'group-issued', as: 'admin', path: getGroupCodesPath, steps: pressButton(/^Generate/) },
  { name: 'list', as: 'admin', path: '/admin/codes' },
  { name: 'list-menu', as: 'admin', path: '/admin/codes', steps: pressButton(/••/) },
  { name: 'list-empty', as: (server) => server.createCourse(), path: '/admin/codes' },
  {
    name: 'student-progress',
    as: 'admin',
    path: async (admin) => `/staff/students/${await findStudentId(admin, 'Adam Novak')}/progress`,
  },
]);
