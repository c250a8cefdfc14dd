import type { SalaryEntry } from '@/api/schema';
import { explainSalaryEntry } from '@/utils/salaries';

import { createTestUuid, TEST_TODAY, testCourse } from '../support';

const entry: SalaryEntry = {
  id: '1',
  kind: 'payment',
  date: TEST_TODAY,
  amountMinor: 63_00,
  paymentId: createTestUuid(1),
  paymentAmountMinor: 90_00,
  paymentDate: '2027-02-03',
  student: { id: createTestUuid(2), name: 'Adam Novak' },
  isManual: false,
  counterparts: [],
};

test.each<[string, Partial<SalaryEntry>]>([
  ['Share of $90', {}],
  ['Split by hand from $90', { isManual: true }],
  ['Refund from $90 paid on 3 Feb', { kind: 'refund', amountMinor: -21_00 }],
  [
    'Moved to Omar Reyes (Algebra). Part of $90 paid on 3 Feb',
    {
      kind: 'reallocation',
      amountMinor: -63_00,
      counterparts: [{ teacherName: 'Omar Reyes', groupName: 'Algebra' }],
    },
  ],
  [
    'Moved from Physics. Part of $90 paid on 3 Feb',
    { kind: 'reallocation', counterparts: [{ teacherName: 'Nora Hale', groupName: 'Physics' }] },
  ],
  [
    'Moved from the course. Part of $90 paid on 3 Feb',
    { kind: 'reallocation', counterparts: [{}] },
  ],
])('an entry is explained as "%s"', (expected, overrides) => {
  const context = { teacherName: 'Nora Hale', currency: testCourse.currency, today: TEST_TODAY };

  expect(explainSalaryEntry({ ...entry, ...overrides }, context)).toBe(expected);
});
