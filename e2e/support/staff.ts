import { requireData } from '@/api/client';
import type { GroupDetail, GroupInput, Teacher } from '@/api/schema';

import type { Actor } from './DevServer';

/** Invites a teacher on 40% of collected fees, at their first name @example.com. */
export async function inviteTeacher({ client }: Actor, displayName: string): Promise<Teacher> {
  const email = `${displayName.split(' ')[0]}@example.com`;
  const salaryTerms = { mode: 'percent', rateBasisPoints: 4000, rateMinor: 0 } as const;
  const body = { displayName, email, role: 'teacher', salaryTerms } as const;
  return requireData(await client.POST('/teachers', { body })).teacher;
}

/** Creates Algebra, with a fee of 500 on Tuesdays and Thursdays, unless `overrides` say otherwise. */
export async function createGroupOf(
  { client }: Actor,
  teacher: Teacher,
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

/** Adam Novak has been in the group since 1 March 2027, and pays `amountMinor` today. */
export async function collectFee(
  { client }: Actor,
  group: GroupDetail,
  amountMinor: number,
): Promise<void> {
  const joins = [{ groupId: group.id, startDate: '2027-03-01' }];
  const { id } = requireData(
    await client.POST('/students', { body: { fullName: 'Adam Novak', joins } }),
  );
  await client.POST('/payments', {
    body: { clientId: id, studentId: id, amountMinor, method: 'cash' },
  });
}
