/** Course-local dates, months and times in the user's words. */
import { format, setISODay } from 'date-fns';

import { countDaysBetween, getMonthOf, parseLocalDate, shiftTime } from './calendar';
import { formatList } from './text';

const relativeDayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Appends the year to `pattern` unless `dateOrMonth` is in the year of `today`. */
function formatWithYear(dateOrMonth: string, pattern: string, today?: string): string {
  const isCurrentYear = today?.slice(0, 4) === dateOrMonth.slice(0, 4);
  return format(parseLocalDate(dateOrMonth), isCurrentYear ? pattern : `${pattern} yyyy`);
}

/** "8 January", or "8 January 2026" outside the year of `today`. */
export function formatDate(date: string, today?: string): string {
  return formatWithYear(date, 'd MMMM', today);
}

/** "8 Jan", or "8 Jan 2026" outside the year of `today`. */
export function formatShortDate(date: string, today?: string): string {
  return formatWithYear(date, 'd MMM', today);
}

/** "Tuesday, 12 January". */
export function formatLongDate(date: string): string {
  return format(parseLocalDate(date), 'EEEE, d MMMM');
}

/** "Yesterday", "Today" or "Tomorrow", and undefined for any other date. */
export function getRelativeDayName(date: string, today: string): string | undefined {
  return relativeDayNames[countDaysBetween(today, date)];
}

/** "Today", "Tomorrow", "Yesterday" or "Thu, 14 Jan". */
export function formatRelativeDate(date: string, today: string): string {
  return getRelativeDayName(date, today) ?? formatWithYear(date, 'EEE, d MMM', today);
}

/** "11 to 17 Jan 2027" or "28 Dec 2026 to 3 Jan 2027". */
export function formatDateRange(fromDate: string, toDate: string): string {
  if (fromDate === toDate) return formatShortDate(toDate);
  const startText =
    getMonthOf(fromDate) === getMonthOf(toDate)
      ? format(parseLocalDate(fromDate), 'd')
      : formatShortDate(fromDate, toDate);
  return `${startText} to ${formatShortDate(toDate)}`;
}

/** "January 2027". */
export function formatMonth(month: string): string {
  return formatWithYear(month, 'MMMM');
}

/** "January". With `today`, a month of another year gets its year. */
export function formatMonthName(month: string, today: string = month): string {
  return formatWithYear(month, 'MMMM', today);
}

/** "Jan". */
export function formatShortMonth(month: string): string {
  return format(parseLocalDate(month), 'MMM');
}

/** "December and January", "Nov, Dec and Jan", or "5 months since September" for more. */
export function formatMonthList(months: readonly string[], today?: string): string {
  const [firstMonth] = months;
  if (firstMonth !== undefined && months.length > 3) {
    return `${months.length} months since ${formatMonthName(firstMonth, today)}`;
  }
  if (months.length === 3) return formatList(months.map(formatShortMonth));
  return formatList(months.map((month) => formatMonthName(month)));
}

/** "Monday" for 1 to "Sunday" for 7. */
export function formatWeekday(weekday: number): string {
  return format(setISODay(0, weekday), 'EEEE');
}

/** "Mon" for 1 to "Sun" for 7. */
export function formatShortWeekday(weekday: number): string {
  return format(setISODay(0, weekday), 'EEE');
}

/** "90m". */
export function formatDuration(durationMinutes: number): string {
  return `${durationMinutes}m`;
}

/** "09:00 to 10:30". */
export function formatTimeRange(startTime: string, durationMinutes: number): string {
  return `${startTime} to ${shiftTime(startTime, durationMinutes)}`;
}
