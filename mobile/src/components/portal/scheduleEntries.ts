import type { PortalLessonDetail } from '@/api/schema';

export interface ScheduleEntry extends PortalLessonDetail {
  date: string;
  startTime: string;
  /** The entry stands at the time that the lesson was moved from. */
  isFormerTime: boolean;
}

/** Returns the entries on `dates`, in order. A moved lesson has one at each of its two times. */
export function createScheduleEntries(
  details: readonly PortalLessonDetail[],
  dates: readonly string[],
): ScheduleEntry[] {
  return details
    .flatMap((detail) => {
      const { date, startTime, movedFrom } = detail.lesson;
      const entry = { ...detail, date, startTime, isFormerTime: false };
      return movedFrom ? [entry, { ...detail, ...movedFrom, isFormerTime: true }] : [entry];
    })
    .filter((entry) => dates.includes(entry.date))
    .sort((left, right) =>
      (left.date + left.startTime).localeCompare(right.date + right.startTime),
    );
}
