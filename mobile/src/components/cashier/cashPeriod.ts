import { getMonthEnd, getMonthOf, getMonthStart, shiftDate, shiftMonth } from '@/utils/calendar';

/** The day or the month that contains `date`. */
export interface CashPeriod {
  unit: 'day' | 'month';
  date: string;
}

export function getPeriodRange({ unit, date }: CashPeriod): { from: string; to: string } {
  if (unit === 'day') return { from: date, to: date };
  return { from: getMonthStart(getMonthOf(date)), to: getMonthEnd(getMonthOf(date)) };
}

/** A shifted month is anchored at its last day that is not after `today`. */
export function shiftPeriod({ unit, date }: CashPeriod, count: number, today: string): CashPeriod {
  if (unit === 'day') return { unit, date: shiftDate(date, count) };
  const monthEnd = getMonthEnd(shiftMonth(getMonthOf(date), count));
  return { unit, date: monthEnd < today ? monthEnd : today };
}
