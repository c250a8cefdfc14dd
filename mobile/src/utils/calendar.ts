/**
 * Arithmetic on course-local dates ("YYYY-MM-DD"), months ("YYYY-MM") and times ("HH:mm"). A Date
 * is only an intermediate value here, so the device's time zone never changes a result.
 */
import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  endOfMonth,
  format,
  getISODay,
  parseISO,
  startOfISOWeek,
} from 'date-fns';

const MINUTES_PER_DAY = 24 * 60;

/** Returns midnight of a date, or of a month's first day, in the device's time zone. */
export function parseLocalDate(dateOrMonth: string): Date {
  return parseISO(dateOrMonth);
}

export function toLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function shiftDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseLocalDate(month), monthCount), 'yyyy-MM');
}

export function parseTime(time: string): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3, 5)) };
}

export function toLocalTime(hours: number, minutes: number): string {
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

/** Adds `minuteCount` to a time of day, wrapping at midnight. */
export function shiftTime(time: string, minuteCount: number): string {
  const { hours, minutes } = parseTime(time);
  const remainder = (hours * 60 + minutes + minuteCount) % MINUTES_PER_DAY;
  const minuteOfDay = (remainder + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return toLocalTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

export function getMonthOf(date: string): string {
  return date.slice(0, 7);
}

export function getMonthStart(month: string): string {
  return `${month}-01`;
}

export function getMonthEnd(month: string): string {
  return toLocalDate(endOfMonth(parseLocalDate(month)));
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseLocalDate(date));
}

export function getWeekStart(date: string): string {
  return toLocalDate(startOfISOWeek(parseLocalDate(date)));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => shiftDate(weekStart, index));
}

/** Returns the weeks, each from Monday to Sunday, that overlap `month`. */
export function getMonthWeeks(month: string): string[][] {
  const firstMonday = getWeekStart(getMonthStart(month));
  const weekCount = Math.floor(countDaysBetween(firstMonday, getMonthEnd(month)) / 7) + 1;
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekDates(shiftDate(firstMonday, index * 7)),
  );
}

/** The result is negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseLocalDate(toDate), parseLocalDate(fromDate));
}
