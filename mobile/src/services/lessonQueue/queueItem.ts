import { z } from 'zod';

const editSchema = z.discriminatedUnion('field', [
  z.object({
    field: z.literal('attendance'),
    studentId: z.string(),
    status: z.enum(['present', 'absent', 'late']).optional(),
  }),
  z.object({ field: z.literal('grade'), studentId: z.string(), score: z.number().optional() }),
  z.object({ field: z.literal('topic'), topicId: z.string().optional() }),
  z.object({ field: z.literal('notes'), notes: z.string() }),
]);

const changeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('start'),
    teacher: z.object({ id: z.string(), name: z.string() }),
    topicId: z.string().optional(),
    /** On the server's clock, for display until the server confirms the start. */
    startedAt: z.string(),
  }),
  z.object({ type: z.literal('edit'), edit: editSchema }),
  z.object({ type: z.literal('finish') }),
]);

const queuedLessonSchema = z.object({
  id: z.string(),
  groupName: z.string(),
  date: z.string(),
  startTime: z.string(),
});

export const queueItemSchema = z.object({
  id: z.string(),
  /** Names the lesson even after it has left the cache or the schedule. */
  lesson: queuedLessonSchema,
  /** On the device's clock. The server corrects it. */
  occurredAt: z.string(),
  change: changeSchema,
  /** Why the server refused the item, in the user's words. Absent while it is pending. */
  failureReason: z.string().optional(),
});

/** A value for one field. An absent value clears the field. */
export type LessonEdit = z.infer<typeof editSchema>;
export type LessonChange = z.infer<typeof changeSchema>;
export type QueuedLesson = z.infer<typeof queuedLessonSchema>;
export type QueueItem = z.infer<typeof queueItemSchema>;

export function isFailed(item: QueueItem): boolean {
  return item.failureReason !== undefined;
}

export function isFailedStart(item: QueueItem): boolean {
  return isFailed(item) && item.change.type === 'start';
}

/** Identifies the value that an item sets, so that a newer item can replace a failed one. */
export function getTargetKey({ lesson, change }: QueueItem): string {
  if (change.type !== 'edit') return `${lesson.id}/${change.type}`;
  const studentId = 'studentId' in change.edit ? change.edit.studentId : '';
  return `${lesson.id}/${change.edit.field}/${studentId}`;
}

/** Returns a lesson's failed items and, with a failed start, the items that wait for it. */
export function selectRefusedItems(items: readonly QueueItem[], lessonId: string): QueueItem[] {
  const lessonItems = items.filter((item) => item.lesson.id === lessonId);
  return lessonItems.some(isFailedStart) ? lessonItems : lessonItems.filter(isFailed);
}
