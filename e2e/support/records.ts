/** Creates and finds records through the API, so that a test drives only the screens it is about. */
import { randomUUID } from 'node:crypto';

import { requireData } from '@/api/client';
import type {
  GroupDetail,
  GroupInput,
  PaymentInput,
  PaymentRecord,
  Teacher,
  TeacherInput,
} from '@/api/schema';

import type { Actor } from './DevServer';

/** Invites a teacher, by default on 40% of collected fees and at their first name @example.com. */
export async function inviteTeacher(
  { client }: Actor,
  displayName: string,
  overrides: Partial<TeacherInput> = {},
): Promise<Teacher> {
  const body: TeacherInput = {
    displayName,
    email: `${displayName.split(' ')[0]}@example.com`,
    role: 'teacher',
    salaryTerms: { mode: 'percent', rateBasisPoints: 4000, rateMinor: 0 },
    ...overrides,
  };
  return requireData(await client.POST('/teachers', { body })).teacher;
}

/** Creates Algebra, with a fee of 500 on Tuesdays and Thursdays, unless `overrides` say otherwise. */
export async function createGroupOf(
  { client }: Actor,
  teacher: { id: string },
  overrides: Partial<GroupInput> = {},
): Promise<GroupDetail> {
  const body: GroupInput = {
    name: 'Algebra',
    subject: '',
    monthlyFeeMinor: 500_00,
    teachers: [{ membershipId: teacher.id, shareBasisPoints: 10_000 }],
    slots: [2, 4].map((weekday) => ({ weekday, startTime: '15:00', durationMinutes: 60 })),
    ...overrides,
  };
  return requireData(await client.POST('/groups', { body }));
}

/** Returns the id of a new student, who has been in `groupId`, if given, since 1 March 2027. */
export async function createStudent(
  { client }: Actor,
  fullName: string,
  groupId?: string,
): Promise<string> {
  const joins = groupId ? [{ groupId, startDate: '2027-03-01' }] : undefined;
  return requireData(await client.POST('/students', { body: { fullName, joins } })).id;
}

export async function findStudentId({ client }: Actor, name: string): Promise<string> {
  const params = { query: { query: name } };
  const [student] = requireData(await client.GET('/students', { params })).items;
  if (!student) throw new Error(`no student matches name "${name}"`);
  return student.id;
}

/** Takes a payment today, by default in cash. */
export async function recordPayment(
  { client }: Actor,
  studentId: string,
  amountMinor: number,
  overrides: Partial<PaymentInput> = {},
): Promise<PaymentRecord> {
  const body: PaymentInput = {
    clientId: randomUUID(),
    studentId,
    amountMinor,
    method: 'cash',
    ...overrides,
  };
  return requireData(await client.POST('/payments', { body }));
}

/** Adam Novak has been in the group since 1 March 2027, and pays `amountMinor` today. */
export async function collectFee(
  admin: Actor,
  group: GroupDetail,
  amountMinor: number,
): Promise<void> {
  await recordPayment(admin, await createStudent(admin, 'Adam Novak', group.id), amountMinor);
}

/** Adds students named "Student 0001" and so on, who are in no group. */
export async function importStudents({ client }: Actor, studentCount: number): Promise<void> {
  const names = Array.from(
    { length: studentCount },
    (_, index) => `Student ${String(index + 1).padStart(4, '0')}`,
  );
  const form = new FormData();
  form.append('file', new Blob([['Full name', ...names].join('\n')]), 'students.csv');
  await client.POST('/imports', { body: { file: 'students.csv' }, bodySerializer: () => form });
}
