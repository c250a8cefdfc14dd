import type { LessonStartTime } from '@/api/schema';
import { countDaysBetween, getWeekday } from '@/utils/calendar';
import {
  formatMonthList,
  formatRelativeDate,
  formatWeekday,
  getRelativeDayName,
} from '@/utils/dates';
import type { Currency } from '@/utils/money';
import { describeBalance } from '@/utils/money';
import type { Tone } from '@/theme/tokens';

/** "Tomorrow at 09:00", "Thursday at 09:00" within a week, or "Thu, 21 Jan at 09:00". */
export function describeStart({ date, startTime }: LessonStartTime, today: string): string {
  const dayCount = countDaysBetween(today, date);
  const isWithinWeek = dayCount > 0 && dayCount < 7;
  const dayText =
    getRelativeDayName(date, today) ??
    (isWithinWeek ? formatWeekday(getWeekday(date)) : formatRelativeDate(date, today));
  return `${dayText} at ${startTime}`;
}

interface BalanceSummary {
  label: string;
  value: string;
  color: Tone;
  caption: string;
}

export function summarizeBalance(
  { balanceMinor, unpaidMonths }: { balanceMinor: number; unpaidMonths: string[] },
  currency: Currency,
  today: string,
): BalanceSummary {
  const { amount, word, tone } = describeBalance(balanceMinor, currency);
  const texts = {
    owes: { label: 'Balance due', caption: formatMonthList(unpaidMonths, today) },
    credit: { label: 'In credit', caption: 'Goes to the next fee' },
    settled: { label: 'Balance', caption: 'All paid' },
  };
  return { ...texts[word], value: amount, color: tone };
}
