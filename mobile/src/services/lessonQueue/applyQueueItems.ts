import type { LessonDetail, LessonStudent } from '@/api/schema';

import type { LessonChange, LessonEdit, QueueItem } from './queueItem';

/** Returns the lesson as it will be once the server has its queued items. */
export function applyQueueItems(lesson: LessonDetail, items: readonly QueueItem[]): LessonDetail {
  return items
    .filter((item) => item.lesson.id === lesson.summary.id)
    .reduce((current, item) => applyChange(current, item.change), lesson);
}

function applyChange(lesson: LessonDetail, change: LessonChange): LessonDetail {
  const { summary } = lesson;
  switch (change.type) {
    case 'start':
      if (summary.state !== 'scheduled') return lesson;
      return {
        ...lesson,
        summary: { ...summary, state: 'inProgress', teacher: change.teacher },
        startedAt: change.startedAt,
        topicId: change.topicId,
      };
    case 'finish':
      if (summary.state !== 'inProgress') return lesson;
      return { ...lesson, summary: { ...summary, state: 'done' } };
    case 'edit':
      return applyEdit(lesson, change.edit);
  }
}

function applyEdit(lesson: LessonDetail, edit: LessonEdit): LessonDetail {
  switch (edit.field) {
    case 'attendance':
      return updateStudent(lesson, edit.studentId, { status: edit.status });
    case 'grade':
      return updateStudent(lesson, edit.studentId, { score: edit.score });
    case 'topic':
      return { ...lesson, topicId: edit.topicId };
    case 'notes':
      return { ...lesson, notes: edit.notes };
  }
}

function updateStudent(
  lesson: LessonDetail,
  studentId: string,
  changes: Partial<LessonStudent>,
): LessonDetail {
  const roster = lesson.roster.map((student) =>
    student.id === studentId ? { ...student, ...changes } : student,
  );
  const markedStudents = roster.filter((student) => student.status !== undefined);
  const attendedCount = markedStudents.filter((student) => student.status !== 'absent').length;
  return {
    ...lesson,
    roster,
    summary: { ...lesson.summary, markedCount: markedStudents.length, attendedCount },
  };
}
