import type { GroupDetail, Salary, SalaryBreakdown, SalaryList } from '@/api/schema';

import { createTestUuid } from '../support';

export const nora = { id: createTestUuid(1), name: 'Nora Hale' };

/** Nora earned 200 in March 2027, and nothing is paid. */
export function createSalary(overrides: Partial<Salary> = {}): Salary {
  return {
    teacher: nora,
    isActive: true,
    month: '2027-03',
    terms: { mode: 'percent', rateBasisPoints: 4000, rateMinor: 0 },
    lessonCount: 3,
    collectedMinor: 500_00,
    earnedMinor: 200_00,
    paidMinor: 0,
    remainingMinor: 200_00,
    runningTotalMinor: 200_00,
    suggestedPayoutMinor: 200_00,
    ...overrides,
  };
}

export function createSalaryList(items: Salary[]): SalaryList {
  const outstanding = { amountMinor: 0, teacherCount: 0 };
  return { items, earnedMinor: 0, paidMinor: 0, remainingMinor: 0, outstanding };
}

export function createBreakdown(salary: Salary): SalaryBreakdown {
  return { salary, groups: [], payouts: [], openMonths: [], lessons: [] };
}

export const algebra: GroupDetail = {
  id: createTestUuid(2),
  name: 'Algebra',
  subject: 'Maths',
  monthlyFeeMinor: 90_00,
  isActive: true,
  teachers: [{ membershipId: nora.id, displayName: nora.name, shareBasisPoints: 10_000 }],
  slots: [{ weekday: 2, startTime: '09:00', durationMinutes: 60 }],
  members: [],
  totals: { month: '2027-03', chargedMinor: 0, collectedMinor: 0, unpaidMinor: 0 },
  syllabus: { topicCount: 0, coveredCount: 0 },
  version: 4,
};
