import type { NotificationTarget } from '@/api/schema';
import type { SessionStage } from '@/services/session/profile';

export function getLessonPath(
  { lessonId, studentId }: NotificationTarget,
  stage: SessionStage,
): string {
  if (stage !== 'portal') return `/staff/lessons/${lessonId}`;
  return `/portal/lessons/${lessonId}${studentId ? `?studentId=${studentId}` : ''}`;
}
