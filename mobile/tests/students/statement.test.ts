import type { ChargeBreakdown } from '@/api/schema';
import { describeBreakdown } from '@/utils/statement';

const usd = { code: 'USD', symbol: '$', minorUnitDigits: 2 };
const fullFee: ChargeBreakdown = { feeMinor: 10_000, discountBasisPoints: 0, isOverridden: false };
const proration = { unit: 'lessons', count: 3, total: 9 } as const;

test.each<[Partial<ChargeBreakdown>, string]>([
  [{}, 'Full fee'],
  [{ discountBasisPoints: 1250 }, '$100 less 12.5%'],
  [{ discountBasisPoints: 1000, proration }, '$100 less 10%, 3 of 9 lessons'],
  [{ proration, isOverridden: true }, 'Agreed amount'],
])('the breakdown %j reads "%s"', (overrides, expected) => {
  expect(describeBreakdown({ ...fullFee, ...overrides }, usd)).toBe(expected);
});
