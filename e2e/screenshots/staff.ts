import { requireData } from '@/api/client';

import type { Actor, DevServer } from '../support/DevServer';
import { createGroupOf, createStudent, inviteTeacher, recordPayment } from '../support/records';
import { defineScreenshots, pressButton, type Screenshot } from '../support/screenshots';

type Path = (actor: Actor) => Promise<string>;
type Steps = NonNullable<Screenshot['steps']>;

function createGroupPath(suffix = ''): Path {
  return async ({ client }) => {
    const { items } = requireData(await client.GET('/groups'));
    return `/admin/groups/${items.find(({ name }) => name === 'IELTS Morning')?.id}${suffix}`;
  };
}

function createTeacherPath(area: 'teachers' | 'salaries', name: string, suffix = ''): Path {
  return async ({ client }) => {
    const { items } = requireData(await client.GET('/teachers'));
    const teacher = items.find(({ displayName }) => displayName.startsWith(name));
    return `/admin/${area}/${teacher?.id}${suffix}`;
  };
}

async function getTeachingGroupPath({ client }: Actor): Promise<string> {
  return `/teacher/groups/${requireData(await client.GET('/teaching/groups')).items[0]?.id}`;
}

function selectTab(name: string): Steps {
  return ({ page }) => page.getByRole('tab', { name }).click();
}

function fillAndPress(label: string, text: string, button: string | RegExp): Steps {
  return async ({ page }) => {
    await page.getByRole('textbox', { name: label }).fill(text);
    await page.getByRole('button', { name: button }).click();
  };
}

const changeMembers: Steps = async ({ page }) => {
  await page.getByRole('checkbox').first().click();
  await page.getByRole('button', { name: 'Add students' }).click();
  await page.getByRole('dialog', { name: 'Add students' }).getByRole('checkbox').first().click();
  await page.getByRole('button', { name: 'Choose 1 student' }).click();
  await page.getByRole('button', { name: 'Save group' }).click();
};

/** A course with a 60-character name and an amount of 12,500,000 wherever they fit. */
async function createExtremeCourse(server: DevServer): Promise<Actor> {
  const admin = await server.createCourse();
  const name = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley III';
  const amountMinor = 12_500_000_00;
  const salaryTerms = { mode: 'percent', rateBasisPoints: 10_000, rateMinor: 0 } as const;
  const teacher = await inviteTeacher(admin, name, { salaryTerms });
  const studentId = await createStudent(admin, name);
  await createGroupOf(admin, teacher, {
    name: 'Intensive preparation for the international language exams B2',
    subject: 'English',
    monthlyFeeMinor: amountMinor,
    slots: [],
    joining: { studentIds: [studentId], startDate: '2027-03-01' },
  });
  await recordPayment(admin, studentId, amountMinor);
  return admin;
}

const createEmptyCourse = (server: DevServer): Promise<Actor> => server.createCourse();
const salariesPath = '/admin/finance?section=salaries';
const editorPath = createGroupPath('/edit');
const payoutPath = createTeacherPath('salaries', 'Nora', '/payout');
const breakdownPath = createTeacherPath('salaries', 'Nora', '?month=2027-02');

defineScreenshots('staff', [
  { name: 'groups', as: 'admin', path: '/admin/groups' },
  { name: 'groups-empty', as: createEmptyCourse, path: '/admin/groups' },
  { name: 'groups-extreme', as: createExtremeCourse, path: '/admin/groups' },
  {
    name: 'groups-no-results',
    as: 'admin',
    path: '/admin/groups',
    steps: ({ page }) => page.getByPlaceholder('Name, subject or teacher').fill('Latin'),
  },
  { name: 'group', as: 'admin', path: createGroupPath() },
  { name: 'group-teaching', as: 'admin', path: createGroupPath(), steps: selectTab('Teaching') },
  { name: 'group-details', as: 'admin', path: createGroupPath(), steps: selectTab('Details') },
  { name: 'editor-new', as: 'admin', path: '/admin/groups/new' },
  {
    name: 'editor-invalid-shares',
    as: 'admin',
    path: editorPath,
    steps: fillAndPress('Share of Nora Hale', '60', 'Save group'),
  },
  { name: 'editor-time', as: 'admin', path: editorPath, steps: pressButton(/^Tuesday/) },
  { name: 'editor-teacher', as: 'admin', path: editorPath, steps: pressButton(/^Change teacher/) },
  {
    name: 'editor-invite',
    as: 'admin',
    path: editorPath,
    steps: pressButton('Add teacher', 'Invite a new teacher'),
  },
  { name: 'editor-members', as: 'admin', path: editorPath, steps: pressButton(/^Students/) },
  {
    name: 'editor-review-fee',
    as: 'admin',
    path: editorPath,
    steps: fillAndPress('Monthly fee', '120', 'Save group'),
  },
  {
    name: 'editor-review-members',
    as: 'admin',
    path: createGroupPath('/edit?open=students'),
    steps: changeMembers,
  },
  { name: 'teachers', as: 'admin', path: '/admin/teachers' },
  { name: 'teachers-empty', as: createEmptyCourse, path: '/admin/teachers' },
  { name: 'teacher', as: 'admin', path: createTeacherPath('teachers', 'Nora'), height: 1150 },
  { name: 'teacher-extreme', as: createExtremeCourse, path: createTeacherPath('teachers', 'Max') },
  { name: 'teacher-editor', as: 'admin', path: createTeacherPath('teachers', 'Nora', '/edit') },
  {
    name: 'teacher-invitation-errors',
    as: 'admin',
    path: '/admin/teachers/new',
    steps: pressButton('Send invitation'),
  },
  { name: 'salaries', as: 'admin', path: salariesPath },
  { name: 'salaries-empty', as: createEmptyCourse, path: salariesPath },
  { name: 'salaries-extreme', as: createExtremeCourse, path: salariesPath },
  {
    name: 'salaries-offline',
    as: 'admin',
    path: salariesPath,
    steps: ({ app }) => app.setOffline(true),
  },
  {
    name: 'salaries-loading',
    as: 'admin',
    path: salariesPath,
    isLoading: true,
    arrange: ({ page, server }) => page.route(`${server.url}/salaries*`, () => undefined),
    steps: ({ page }) => page.getByText('March 2027').waitFor(),
  },
  { name: 'breakdown', as: 'admin', path: breakdownPath, height: 1300 },
  { name: 'breakdown-lessons', as: 'admin', path: createTeacherPath('salaries', 'Omar') },
  { name: 'payout', as: 'admin', path: payoutPath },
  {
    name: 'payout-override',
    as: 'admin',
    path: payoutPath,
    steps: fillAndPress('Amount', '5000', /^Save payout/),
  },
  { name: 'payout-void', as: 'admin', path: breakdownPath, steps: pressButton(/^Void payout/) },
  { name: 'own-groups', as: 'teacher', path: '/teacher/groups' },
  { name: 'own-group', as: 'teacher', path: getTeachingGroupPath },
  { name: 'own-salary', as: 'teacher', path: '/teacher/salary' },
]);
