import { requireData } from '@/api/client';
import type { StudentDetail } from '@/api/schema';

import type { Actor } from '../support/DevServer';
import { findStudentId, recordPayment } from '../support/records';
import { defineScreenshots, pressButton } from '../support/screenshots';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

async function findStudent(actor: Actor, name: string): Promise<StudentDetail> {
  const params = { path: { id: await findStudentId(actor, name) } };
  return requireData(await actor.client.GET('/students/{id}', { params }));
}

function toStudentPath(name: string, suffix = ''): (actor: Actor) => Promise<string> {
  return async (actor) => `/admin/students/${await findStudentId(actor, name)}${suffix}`;
}

function toEnrollmentPath(name: string, screen: string): (actor: Actor) => Promise<string> {
  return async (actor) => {
    const { id, enrollments } = await findStudent(actor, name);
    return `/admin/enrollments/${enrollments[0]?.id}/${screen}?studentId=${id}`;
  };
}

function toChargePath(name: string, suffix = ''): (actor: Actor) => Promise<string> {
  return async (actor) => {
    const params = { path: { id: await findStudentId(actor, name) } };
    const { items } = requireData(await actor.client.GET('/students/{id}/charges', { params }));
    return `/admin/charges/${items[0]?.id}${suffix}`;
  };
}

/** Adds a student with a long name, a large debt and every kind of statement entry. */
async function createExtremeStudent(admin: Actor): Promise<string> {
  const { client } = admin;
  const groupId = requireData(await client.GET('/groups')).items[0]?.id ?? '';
  const { id } = requireData(
    await client.POST('/students', {
      body: {
        fullName: LONG_NAME,
        phone: '0550000101',
        discountBasisPoints: 1250,
        joins: [{ groupId, startDate: '2027-03-10' }],
        freezes: [{ month: '2027-04' }],
      },
    }),
  );
  const params = { path: { id } };
  const chargeId = requireData(await client.GET('/students/{id}/charges', { params })).items[0]?.id;
  await client.POST('/charges/{id}/adjust', {
    params: { path: { id: chargeId ?? '' } },
    body: { amountMinor: 2000, reason: 'Missed a week through illness' },
  });
  const payment = await recordPayment(admin, id, 9000, { method: 'card' });
  await client.POST('/payments/{id}/void', {
    params: { path: { id: payment.id } },
    body: { reason: 'Wrong student' },
  });
  await client.POST('/charges', {
    body: { studentId: id, description: 'Summer school', amountMinor: 1_250_000_000 },
  });
  return `/admin/students/${id}`;
}

defineScreenshots('students', [
  { name: 'list', as: 'admin', path: '/admin/students' },
  { name: 'list-debt', as: 'admin', path: '/admin/students?filter=debt' },
  {
    name: 'list-no-results',
    as: 'admin',
    path: '/admin/students',
    steps: ({ page }) => page.getByRole('textbox').fill('Zzz'),
  },
  { name: 'list-empty', as: (server) => server.createCourse(), path: '/admin/students' },
  {
    name: 'list-offline',
    as: 'admin',
    path: '/admin/students',
    steps: ({ app }) => app.setOffline(true),
  },
  { name: 'detail', as: 'admin', path: toStudentPath('Adam Novak') },
  { name: 'detail-groups', as: 'admin', path: toStudentPath('Ivan Petrov', '?section=groups') },
  {
    name: 'detail-progress',
    as: 'admin',
    path: toStudentPath('Caleb Stone', '?section=progress'),
  },
  {
    name: 'detail-actions',
    as: 'admin',
    path: toStudentPath('Adam Novak'),
    steps: pressButton('More actions'),
  },
  { name: 'detail-missing', as: 'admin', path: `/admin/students/${crypto.randomUUID()}` },
  {
    name: 'editor-new',
    as: 'admin',
    height: 1300,
    path: '/admin/students/new',
    steps: async (context) => {
      await context.page.getByRole('textbox', { name: 'Full name' }).fill('Adam Novak');
      await context.page.getByRole('textbox', { name: 'Discount' }).fill('10');
      await pressButton('Add group')(context);
      await context.page.getByRole('radio', { name: 'IELTS Morning' }).click();
    },
  },
  {
    name: 'editor-discount',
    as: 'admin',
    height: 1300,
    path: toStudentPath('Adam Novak', '/edit'),
    steps: ({ page }) => page.getByRole('textbox', { name: 'Discount' }).fill('25'),
  },
  {
    name: 'editor-freeze',
    as: 'admin',
    path: toStudentPath('Aisha Karim', '/edit'),
    steps: pressButton('Add month'),
  },
  { name: 'leave', as: 'admin', height: 1000, path: toEnrollmentPath('Dana Weiss', 'leave') },
  {
    name: 'transfer',
    as: 'admin',
    height: 1500,
    path: toEnrollmentPath('Dana Weiss', 'transfer'),
    steps: ({ page }) => page.getByRole('radio', { name: 'SAT Math' }).click(),
  },
  { name: 'dates', as: 'admin', height: 1000, path: toEnrollmentPath('Jonas Keller', 'dates') },
  { name: 'freeze', as: 'admin', height: 1000, path: toStudentPath('Aisha Karim', '/freeze') },
  { name: 'archive', as: 'admin', path: toStudentPath('Adam Novak', '/archive') },
  { name: 'charge', as: 'admin', path: toChargePath('Adam Novak') },
  {
    name: 'charge-adjust',
    as: 'admin',
    path: toChargePath('Dana Weiss', '/adjust'),
    steps: ({ page }) => page.getByRole('textbox', { name: 'New amount' }).fill('60'),
  },
  { name: 'charge-write-off', as: 'admin', path: toChargePath('Adam Novak', '/write-off') },
  {
    name: 'charge-new',
    as: 'admin',
    path: async (actor) =>
      `/admin/charges/new?studentId=${(await findStudent(actor, 'Adam Novak')).id}`,
    steps: async (context) => {
      await context.page.getByRole('textbox', { name: 'Amount' }).fill('25');
      await pressButton('Books')(context);
    },
  },
  { name: 'detail-extreme', as: 'admin', height: 1200, path: createExtremeStudent },
]);
