import type { Locator, Page } from '@playwright/test';

import type { PaymentRecord } from '@/api/schema';

import type { Actor, DevServer } from './DevServer';
import { createGroupOf, createStudent, inviteTeacher, recordPayment } from './records';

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
  const nora = await inviteTeacher(admin, 'Nora Hale', { email: 'hale@example.com' });
  const omar = await inviteTeacher(admin, 'Omar Reyes', { email: 'reyes@example.com' });
  const teachers = [
    { membershipId: nora.id, shareBasisPoints: 7000 },
    { membershipId: omar.id, shareBasisPoints: 3000 },
  ];
  const group = await createGroupOf(admin, nora, { monthlyFeeMinor: 9000, teachers, slots: [] });
  const studentId = await createStudent(admin, 'Adam Novak', group.id);

  return {
    admin,
    groupId: group.id,
    studentId,
    recordPayment: (amountMinor) => recordPayment(admin, studentId, amountMinor),
  };
}

/** Finds text on the top screen; the screens below it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}
