import type { Course, DebtReminder } from '@/api/schema';

import { formatMonthName, formatShortDate, getRelativeDayName } from './dates';
import { formatMoney } from './money';
import { formatList } from './text';

/** The text of a reminder, worded for either the student or a parent. */
export function buildReminderMessage(
  reminder: DebtReminder,
  course: Pick<Course, 'name' | 'currency'>,
  today: string,
): string {
  const amount = formatMoney(reminder.amountMinor, course.currency);
  const months = formatList(reminder.months.map((month) => formatMonthName(month, today)));
  return `Hello! A reminder from ${course.name}: ${amount} is due for ${reminder.student.name}, for ${months}. Thank you.`;
}

/** "Reminded today" or "Reminded 8 Jan", and undefined for a student who never was. */
export function describeLastReminder(
  lastRemindedOn: string | undefined,
  today: string,
): string | undefined {
  if (lastRemindedOn === undefined) return undefined;
  const dayName = getRelativeDayName(lastRemindedOn, today)?.toLowerCase();
  return `Reminded ${dayName ?? formatShortDate(lastRemindedOn, today)}`;
}
