import type { LedgerEffect, StudentDetail, StudentEnrollment, StudentSummary } from '@/api/schema';

import { createTestUuid } from '../support';

export const algebra = { id: createTestUuid(501), name: 'Algebra' };

const enrollment: StudentEnrollment = {
  id: createTestUuid(502),
  group: algebra,
  status: 'current',
  startDate: '2027-01-01',
  firstBillingMonth: '2027-01',
  startPricing: { mode: 'prorated' },
  endPricing: { mode: 'prorated' },
  monthlyChargeMinor: 9000,
  frozenMonths: ['2027-02'],
};

export const student: StudentDetail = {
  id: createTestUuid(503),
  fullName: 'Adam Novak',
  phone: '',
  parentName: '',
  parentPhone: '',
  discountBasisPoints: 1000,
  isActive: true,
  version: 3,
  balanceMinor: 9000,
  unpaidMonths: ['2027-03'],
  enrollments: [enrollment],
  currentMonthCharges: { chargeCount: 1, hasPayments: false },
};

export const summary: StudentSummary = {
  id: student.id,
  fullName: student.fullName,
  phone: '',
  discountBasisPoints: 1000,
  groupNames: [algebra.name],
  balanceMinor: 9000,
  isActive: true,
  isFrozen: false,
};

export const effect: LedgerEffect = {
  ledgerVersion: 7,
  balanceBeforeMinor: 9000,
  balanceAfterMinor: 7500,
  charges: [],
  teachers: [],
};
