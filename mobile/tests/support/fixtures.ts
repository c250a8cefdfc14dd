import type { Account, Course, CourseMembership, Role, SessionTokens } from '@/api/schema';
import type { Profile } from '@/services/session/profile';

export type TestRole = Role | 'student' | 'parent' | 'choosingCourse' | 'signedOut';

/** A Tuesday. */
export const TEST_NOW = '2027-03-16T09:40:00Z';
export const TEST_TODAY = '2027-03-16';

export function createTestUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const testTokens: SessionTokens = { sessionToken: 'session-1', refreshToken: 'refresh-1' };

export const testCourse: Course = {
  id: createTestUuid(9001),
  name: 'Northside School',
  currency: { code: 'USD', symbol: '$', minorUnitDigits: 2 },
  timeZone: 'UTC',
  utcOffsetMinutes: 0,
  serverTime: TEST_NOW,
  version: 1,
};

export const testUser: Account = {
  id: createTestUuid(9002),
  kind: 'user',
  name: 'Nora Hale',
  email: 'nora@example.com',
  students: [],
};

export const testChildren = [
  { id: createTestUuid(9003), name: 'Adam Novak' },
  { id: createTestUuid(9004), name: 'Mia Novak' },
] as const;

export function createTestMembership(role: Role, course: Course = testCourse): CourseMembership {
  const membershipId = createTestUuid(9005);
  return { course, membershipId, role, displayName: testUser.name, isCurrencyFixed: true };
}

export function createTestCodeAccount(kind: 'student' | 'parent'): Account {
  const students = kind === 'parent' ? [...testChildren] : [testChildren[0]];
  const name = students.map((student) => student.name).join(', ');
  return { id: createTestUuid(9006), kind, name, course: testCourse, students };
}

export function createTestProfile(role: TestRole): Profile | undefined {
  switch (role) {
    case 'signedOut':
      return undefined;
    case 'choosingCourse':
      return { account: testUser };
    case 'student':
    case 'parent':
      return { account: createTestCodeAccount(role) };
    default:
      return { account: testUser, membership: createTestMembership(role) };
  }
}
