import type { LessonSummary } from '@/api/schema';
import { joinDetails } from '@/utils/text';

/** "5 of 6 attended" for a done lesson with marks. */
export function describeAttendance(lesson: LessonSummary): string | undefined {
  if (lesson.state !== 'done' || lesson.markedCount === 0) return undefined;
  return `${lesson.attendedCount} of ${lesson.markedCount} attended`;
}

/** Names the one-off changes of a lesson, as in "Substitute · Moved". */
export function describeOneOffChanges(lesson: LessonSummary): string {
  return joinDetails(
    lesson.hasSubstitute && 'Substitute',
    lesson.movedFrom && 'Moved',
    lesson.isExtra && 'Extra',
  );
}
