import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { requireData } from '@/api/client';
import type { PaymentRecord } from '@/api/schema';

import type { Actor, DevServer } from './DevServer';

export interface BillingCourse {
  admin: Actor;
  groupId: string;
  studentId: string;
  /** Takes a cash payment from the student through the API. */
  recordPayment(amountMinor: number): Promise<PaymentRecord>;
}

/**
 * Creates a course in which Adam Novak owes $90 for March in Algebra. Nora Hale and Omar Reyes
 * teach it at 70/30, each for a salary of 40%.
 */
export async function createBillingCourse(server: DevServer): Promise<BillingCourse> {
  const admin = await server.createCourse();
  const { client } = admin;

  const inviteTeacher = async (displayName: string, email: string): Promise<string> => {
    const salaryTerms = { mode: 'percent', rateBasisPoints: 4000, rateMinor: 0 } as const;
    const body = { displayName, email, role: 'teacher', salaryTerms } as const;
    return requireData(await client.POST('/teachers', { body })).teacher.id;
  };
  const teachers = [
    { membershipId: await inviteTeacher('Nora Hale', 'hale@example.com'), shareBasisPoints: 7000 },
    {
      membershipId: await inviteTeacher('Omar Reyes', 'reyes@example.com'),
      shareBasisPoints: 3000,
    },
  ];
  const groupInput = { name: 'Algebra', subject: '', monthlyFeeMinor: 9000, teachers, slots: [] };
  const { id: groupId } = requireData(await client.POST('/groups', { body: groupInput }));
  const studentInput = { fullName: 'Adam Novak', joins: [{ groupId, startDate: '2027-03-01' }] };
  const { id: studentId } = requireData(await client.POST('/students', { body: studentInput }));

  return {
    admin,
    groupId,
    studentId,
    recordPayment: async (amountMinor) => {
      const body = { clientId: randomUUID(), studentId, amountMinor, method: 'cash' } as const;
      return requireData(await client.POST('/payments', { body }));
    },
  };
}

/** Finds text on the top screen; the screens below it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}
