import type { NamedReference, StudentEnrollment } from '@/api/schema';

import { getMonthEnd, getMonthStart } from './calendar';
import { formatShortDate } from './dates';

/** The days on which a student is in a group, saved or not. */
export interface GroupPeriod {
  group: NamedReference;
  startDate: string;
  endDate?: string;
}

export interface FrozenMonth {
  month: string;
  group: NamedReference;
}

export function isOpenEnrollment({ status }: StudentEnrollment): boolean {
  return status === 'current' || status === 'upcoming';
}

export function describeEnrollmentDates(enrollment: StudentEnrollment, today: string): string {
  const start = formatShortDate(enrollment.startDate, today);
  if (enrollment.status === 'cancelled') return `Cancelled before ${start}`;
  if (enrollment.endDate) return `${start} to ${formatShortDate(enrollment.endDate, today)}`;
  return enrollment.status === 'upcoming' ? `Starts ${start}` : `Since ${start}`;
}

function removeRepeats(groups: readonly NamedReference[]): NamedReference[] {
  return [...new Map(groups.map((group) => [group.id, group])).values()];
}

export function listGroups(periods: readonly GroupPeriod[]): NamedReference[] {
  return removeRepeats(periods.map(({ group }) => group));
}

/** Returns the periods that include at least one day of `month`. */
export function selectPeriodsInMonth<Period extends GroupPeriod>(
  periods: readonly Period[],
  month: string,
): Period[] {
  return periods.filter(
    ({ startDate, endDate }) =>
      startDate <= getMonthEnd(month) &&
      (endDate === undefined || (endDate >= startDate && endDate >= getMonthStart(month))),
  );
}

export function listFrozenMonths(enrollments: readonly StudentEnrollment[]): FrozenMonth[] {
  return enrollments.flatMap(({ group, frozenMonths }) =>
    frozenMonths.map((month) => ({ month, group })),
  );
}

/** Returns each frozen month once, latest first, with the groups that it is frozen in. */
export function groupByMonth(
  frozenMonths: readonly FrozenMonth[],
): { month: string; groups: NamedReference[] }[] {
  const months = [...new Set(frozenMonths.map(({ month }) => month))].sort().reverse();
  return months.map((month) => ({
    month,
    groups: removeRepeats(
      frozenMonths.filter((frozen) => frozen.month === month).map(({ group }) => group),
    ),
  }));
}
