import { changeStartDate, proratedChoice } from '@/utils/enrollmentChoice';

import { TEST_TODAY } from '../support/fixtures';

test.each([
  ['follows a later start', '2027-01-10', '2027-01', '2027-02-10', '2027-02'],
  ['stays when a past start moves earlier', '2027-01-10', '2027-01', '2026-11-10', '2027-01'],
  ['follows a future start back to this month', '2027-05-10', '2027-05', '2027-01-10', '2027-03'],
  [
    'stays after an import that covered this month',
    '2027-03-01',
    '2027-04',
    '2027-02-01',
    '2027-04',
  ],
])('the first billing month %s', (_name, startDate, firstBillingMonth, newStartDate, expected) => {
  const choice = { startDate, firstBillingMonth, pricing: proratedChoice };

  expect(changeStartDate(choice, newStartDate, TEST_TODAY).firstBillingMonth).toBe(expected);
});
