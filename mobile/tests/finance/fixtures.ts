import type { LedgerCharge, PaymentDetail, PaymentPreview, PaymentRecord } from '@/api/schema';

import { createTestUuid, TEST_TODAY } from '../support';

export const student = { id: createTestUuid(1), name: 'Adam Novak' };
export const teacher = { id: createTestUuid(2), name: 'Omar Reyes' };

export function createUnpaidCharge(
  index: number,
  fields: Partial<LedgerCharge> = {},
): LedgerCharge {
  return {
    id: createTestUuid(100 + index),
    studentId: student.id,
    kind: 'monthly',
    state: 'active',
    month: '2027-03',
    title: 'Algebra',
    breakdown: { feeMinor: 9000, discountBasisPoints: 0, isOverridden: false },
    amountMinor: 9000,
    paidMinor: 0,
    unpaidMinor: 9000,
    carriedFromFrozen: false,
    ...fields,
  };
}

export const duePreview: PaymentPreview = {
  student,
  ledgerVersion: 1,
  amountDueMinor: 9000,
  amountMinor: 9000,
  balanceBeforeMinor: 9000,
  balanceAfterMinor: 0,
  creditMinor: 0,
  charges: [{ charge: createUnpaidCharge(1), settledMinor: 9000, canBeFirst: false }],
  splits: [{ teacher, amountMinor: 9000, shareBasisPoints: 10000, groups: [] }],
};

export const paymentRecord: PaymentRecord = {
  id: createTestUuid(3),
  receiptNumber: 1042,
  studentId: student.id,
  amountMinor: 9000,
  method: 'cash',
  paidOn: TEST_TODAY,
  manual: false,
};

export const paymentDetail: PaymentDetail = {
  ...paymentRecord,
  student,
  studentBalanceMinor: 0,
  note: 'Paid by an uncle',
  receivedBy: { id: createTestUuid(4), name: 'Maya Brooks' },
  allocations: [
    { chargeId: createTestUuid(101), month: '2027-03', title: 'Algebra', amountMinor: 9000 },
  ],
  creditMinor: 0,
  refundedMinor: 0,
  refunds: [],
  splits: [{ teacher, amountMinor: 9000, groupNames: ['Algebra'] }],
};
