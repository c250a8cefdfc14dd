/** What a lesson allows at a given time. The server enforces the same windows. */
import type {
  AttendanceStatus,
  LessonDetail,
  LessonStudent,
  LessonSummary,
  LessonTopic,
} from '@/api/schema';

import { shiftTime } from './calendar';
import { formatCount } from './text';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

export type StartWindowPhase = 'early' | 'open' | 'closed';

export function getStartWindowPhase(lesson: LessonDetail, now: Date): StartWindowPhase {
  if (now < new Date(lesson.startOpensAt)) return 'early';
  return now < new Date(lesson.startClosesAt) ? 'open' : 'closed';
}

/** Returns the time of day, as HH:mm, from which the lesson can be started. */
export function getOpeningTime({ summary, startOpensAt }: LessonDetail): string {
  const leadMinutes = countMinutesSince(startOpensAt, new Date(summary.scheduledStart));
  return shiftTime(summary.startTime, -leadMinutes);
}

/** A done lesson has no edit window until the server has received its finish. */
export function isEditWindowOpen({ editWindow }: LessonDetail, now: Date): boolean {
  return editWindow === undefined || now < new Date(editWindow.closesAt);
}

export function canEditLesson(lesson: LessonDetail, now: Date, isAdmin: boolean): boolean {
  const { state } = lesson.summary;
  return state === 'inProgress' || (state === 'done' && (isAdmin || isEditWindowOpen(lesson, now)));
}

/** Returns whole minutes, rounded down. It is negative when `instant` is after `now`. */
function countMinutesSince(instant: string, now: Date): number {
  return Math.floor((now.getTime() - Date.parse(instant)) / MS_PER_MINUTE);
}

export function hasLessonStarted({ state }: LessonSummary): boolean {
  return state === 'inProgress' || state === 'done';
}

export function hasLessonEnded(
  { scheduledStart, durationMinutes }: Pick<LessonSummary, 'scheduledStart' | 'durationMinutes'>,
  now: Date,
): boolean {
  return countMinutesSince(scheduledStart, now) >= durationMinutes;
}

/** "Starts in 19 minutes", "Starts now" or "Due 2 hours ago". */
export function describeTimeToStart({ summary }: LessonDetail, now: Date): string {
  const elapsedMinutes = countMinutesSince(summary.scheduledStart, now);
  if (elapsedMinutes === 0) return 'Starts now';
  const minutes = Math.abs(elapsedMinutes);
  const distance =
    minutes < MINUTES_PER_HOUR
      ? formatCount(minutes, 'minute')
      : formatCount(Math.round(minutes / MINUTES_PER_HOUR), 'hour');
  return elapsedMinutes < 0 ? `Starts in ${distance}` : `Due ${distance} ago`;
}

/** "In progress · 24 min", or "Not finished" once the lesson's day is over. */
export function describeProgress(lesson: LessonDetail, now: Date): string {
  if (!lesson.startedAt || getStartWindowPhase(lesson, now) === 'closed') return 'Not finished';
  const elapsedMinutes = countMinutesSince(lesson.startedAt, now);
  return elapsedMinutes > 0 ? `In progress · ${elapsedMinutes} min` : 'In progress';
}

export function suggestNextTopic(topics: readonly LessonTopic[]): LessonTopic | undefined {
  return topics.find((topic) => !topic.isCovered);
}

/** Counts the students with `status`, or the unmarked ones when it is undefined. */
export function countStudents(
  roster: LessonStudent[],
  status: AttendanceStatus | undefined,
): number {
  return roster.filter((student) => student.status === status).length;
}
