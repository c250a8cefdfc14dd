import type { GroupSlot } from '@/api/schema';

import { formatShortWeekday, formatWeekday } from './dates';
import { formatList, joinDetails } from './text';

/** The slots of a group that have the same start and duration. */
export interface SlotPattern {
  weekdays: number[];
  startTime: string;
  durationMinutes: number;
}

export function groupSlotsByTime(slots: readonly GroupSlot[]): SlotPattern[] {
  const patterns = new Map<string, SlotPattern>();
  const sortedSlots = [...slots].sort(
    (a, b) => a.weekday - b.weekday || a.startTime.localeCompare(b.startTime),
  );
  for (const { weekday, startTime, durationMinutes } of sortedSlots) {
    const key = `${startTime}/${durationMinutes}`;
    const weekdays = [...(patterns.get(key)?.weekdays ?? []), weekday];
    patterns.set(key, { weekdays, startTime, durationMinutes });
  }
  return [...patterns.values()];
}

export function expandSlotPattern({ weekdays, ...time }: SlotPattern): GroupSlot[] {
  return weekdays.map((weekday) => ({ weekday, ...time }));
}

/** "Tuesday and Thursday", "Mon, Wed and Fri" or "Every day". */
export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 7) return 'Every day';
  return formatList(weekdays.map(weekdays.length > 2 ? formatShortWeekday : formatWeekday));
}

/** "Tue, Thu 09:00 · Sat 11:00". */
export function summarizeSlots(slots: readonly GroupSlot[]): string {
  return joinDetails(
    ...groupSlotsByTime(slots).map(
      ({ weekdays, startTime }) => `${weekdays.map(formatShortWeekday).join(', ')} ${startTime}`,
    ),
  );
}
