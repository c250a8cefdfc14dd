import {
  getMonthEnd,
  getMonthOf,
  getMonthStart,
  getWeekStart,
  shiftDate,
  shiftMonth,
} from '@/utils/calendar';
import { formatDateRange, formatMonth } from '@/utils/dates';

import type { ReportDefinition } from './reportTypes';

/** A range of days with both ends included. Without them, it is all months. */
export type Period = { from: string; to: string } | { from?: undefined; to?: undefined };

export interface PeriodPreset {
  label: string;
  period: Period;
}

export function getMonthsPeriod(firstMonth: string, lastMonth = firstMonth): Period {
  return { from: getMonthStart(firstMonth), to: getMonthEnd(lastMonth) };
}

export function listPeriodPresets(report: ReportDefinition, today: string): PeriodPreset[] {
  const month = getMonthOf(today);
  const year = today.slice(0, 4);
  const weekStart = getWeekStart(today);
  const presets: (PeriodPreset | false | undefined)[] = [
    report.isPeriodOptional && { label: 'All months', period: {} },
    !report.isMonthly && { label: 'Today', period: { from: today, to: today } },
    !report.isMonthly && {
      label: 'This week',
      period: { from: weekStart, to: shiftDate(weekStart, 6) },
    },
    { label: 'This month', period: getMonthsPeriod(month) },
    { label: 'Last month', period: getMonthsPeriod(shiftMonth(month, -1)) },
    { label: 'Last 3 months', period: getMonthsPeriod(shiftMonth(month, -2), month) },
    { label: 'This year', period: getMonthsPeriod(`${year}-01`, `${year}-12`) },
  ];
  return presets.filter((preset) => typeof preset === 'object');
}

/** Returns the period that `report` covers when the user has chosen `chosenPeriod`, or nothing. */
export function resolvePeriod(
  report: ReportDefinition,
  chosenPeriod: Period | undefined,
  today: string,
): Period {
  if (!chosenPeriod?.from) return report.isPeriodOptional ? {} : getMonthsPeriod(getMonthOf(today));
  const { from, to } = chosenPeriod;
  return report.isMonthly ? getMonthsPeriod(getMonthOf(from), getMonthOf(to)) : chosenPeriod;
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return first.from === second.from && first.to === second.to;
}

export function formatPeriod(period: Period): string {
  if (!period.from) return 'Everything that is unpaid';
  const month = getMonthOf(period.from);
  return isSamePeriod(period, getMonthsPeriod(month))
    ? formatMonth(month)
    : formatDateRange(period.from, period.to);
}
