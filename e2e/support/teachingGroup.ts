import { randomUUID } from 'node:crypto';

import type { Actor, DevServer } from './DevServer';
import { createGroupOf, createStudent, inviteTeacher } from './records';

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
  const teacher = await inviteTeacher(admin, 'Tess Adler', {
    email: `${randomUUID()}@example.com`,
    salaryTerms: undefined,
  });
  const group = await createGroupOf(admin, teacher, {
    subject: 'Maths',
    monthlyFeeMinor: 10_000,
    slots: [],
  });
  const studentIds = [];
  for (const name of studentNames) studentIds.push(await createStudent(admin, name, group.id));
  return {
    admin,
    teacher: await server.signInWithGoogle(teacher.email, teacher.displayName),
    groupId: group.id,
    studentIds,
  };
}
