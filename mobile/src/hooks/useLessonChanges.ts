import { useMemo } from 'react';

import type {
  AttendanceStatus,
  LessonStudent,
  LessonSummary,
  LessonTopic,
  NamedReference,
} from '@/api/schema';
import { useSessionStore } from '@/contexts/SessionContext';
import type { LessonChange, LessonEdit } from '@/services/lessonQueue/queueItem';
import { suggestNextTopic } from '@/utils/lessons';

import { useMembership } from './useCourse';
import { useLessonQueue } from './useLessonQueue';

export interface LessonChanges {
  /** Starts with the suggested topic. `teacher` defaults to the signed-in user. */
  startLesson(topics: readonly LessonTopic[], teacher?: NamedReference): void;
  setStatus(studentId: string, status: AttendanceStatus | undefined): void;
  setScore(studentId: string, score: number | undefined): void;
  setTopic(topicId: string | undefined): void;
  setNotes(notes: string): void;
  markRestPresent(roster: readonly LessonStudent[]): void;
  finishLesson(): void;
}

/** The changes that work offline. They keep their identity, so memoized rows do not render. */
export function useLessonChanges({ id, group, date, startTime }: LessonSummary): LessonChanges {
  const queue = useLessonQueue();
  const { clock } = useSessionStore();
  const { membershipId, displayName } = useMembership();
  const groupName = group.name;

  return useMemo(() => {
    const enqueue = (changes: LessonChange[]): void =>
      queue.enqueue({ id, groupName, date, startTime }, changes);
    const enqueueEdits = (...edits: LessonEdit[]): void =>
      enqueue(edits.map((edit) => ({ type: 'edit', edit })));

    return {
      startLesson: (topics, teacher = { id: membershipId, name: displayName }) => {
        const startedAt = clock.getNow().toISOString();
        enqueue([{ type: 'start', teacher, topicId: suggestNextTopic(topics)?.id, startedAt }]);
      },
      setStatus: (studentId, status) => enqueueEdits({ field: 'attendance', studentId, status }),
      setScore: (studentId, score) => enqueueEdits({ field: 'grade', studentId, score }),
      setTopic: (topicId) => enqueueEdits({ field: 'topic', topicId }),
      setNotes: (notes) => enqueueEdits({ field: 'notes', notes }),
      markRestPresent: (roster) =>
        enqueueEdits(
          ...roster
            .filter((student) => student.status === undefined)
            .map(({ id: studentId }): LessonEdit => ({
              field: 'attendance',
              studentId,
              status: 'present',
            })),
        ),
      finishLesson: () => enqueue([{ type: 'finish' }]),
    };
  }, [queue, clock, membershipId, displayName, id, groupName, date, startTime]);
}
