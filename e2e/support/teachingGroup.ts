import { randomUUID } from 'node:crypto';

import { requireData } from '@/api/client';

import type { Actor, DevServer } from './DevServer';

interface TeachingGroup {
  admin: Actor;
  teacher: Actor;
  groupId: string;
  /** In the order of the names that were given. */
  studentIds: string[];
}

/** Creates a course whose teacher has one group, Algebra, with a fee of 100. */
export async function createTeachingGroup(
  server: DevServer,
  studentNames: string[],
): Promise<TeachingGroup> {
  const admin = await server.createCourse({ name: 'Northside School' });
  const invitation = {
    displayName: 'Tess Adler',
    email: `${randomUUID()}@example.com`,
    role: 'teacher',
  } as const;
  const { teacher } = requireData(await admin.client.POST('/teachers', { body: invitation }));
  const group = requireData(
    await admin.client.POST('/groups', {
      body: {
        name: 'Algebra',
        subject: 'Maths',
        monthlyFeeMinor: 10_000,
        teachers: [{ membershipId: teacher.id, shareBasisPoints: 10_000 }],
        slots: [],
      },
    }),
  );
  const studentIds = [];
  for (const fullName of studentNames) {
    const body = { fullName, joins: [{ groupId: group.id, startDate: '2027-03-01' }] };
    studentIds.push(requireData(await admin.client.POST('/students', { body })).id);
  }
  return {
    admin,
    teacher: await server.signInWithGoogle(invitation.email, invitation.displayName),
    groupId: group.id,
    studentIds,
  };
}
