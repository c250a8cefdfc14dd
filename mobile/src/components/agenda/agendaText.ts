import type { LessonDetail } from '@/api/schema';
import { getOpeningTime, getStartWindowPhase } from '@/utils/lessons';

/** "Opens at 13:30" for a scheduled lesson that cannot be started yet. */
export function describeOpening(lesson: LessonDetail, now: Date): string | undefined {
  const isEarly =
    lesson.summary.state === 'scheduled' && getStartWindowPhase(lesson, now) === 'early';
  return isEarly ? `Opens at ${getOpeningTime(lesson)}` : undefined;
}
