import { getErrorMessage } from '@/api/errors';
import type { LessonSummary, NamedReference } from '@/api/schema';
import { useConfirm, useToast } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { formatLongDate } from '@/utils/dates';

import { useDoubleBookingConfirmation } from './useDoubleBookingConfirmation';

interface LessonAdminActions {
  cancelLesson(): void;
  restoreLesson(): void;
  recordLesson(teacher: NamedReference): void;
  assignTeacher(teacher: NamedReference): void;
  isSaving: boolean;
}

/** The changes that only an admin makes. They need a connection, and report through a toast. */
export function useLessonAdminActions(lesson: LessonSummary): LessonAdminActions {
  const api = useApi();
  const toast = useToast();
  const confirm = useConfirm();
  const saveWithConfirmation = useDoubleBookingConfirmation();
  const cancellation = api.useMutation('post', '/lessons/{id}/cancel');
  const restoration = api.useMutation('post', '/lessons/{id}/restore');
  const recording = api.useMutation('post', '/lessons/{id}/record');
  const assignment = api.useMutation('put', '/lessons/{id}/teacher');
  const params = { path: { id: lesson.id } };

  /** `outcome` resolves with false when the admin declined a confirmation. */
  function reportOutcome(outcome: Promise<unknown>, successMessage: string): void {
    outcome.then(
      (result) => result !== false && toast.showSuccess(successMessage),
      (error: unknown) => toast.showError(getErrorMessage(error)),
    );
  }

  async function confirmAndCancel(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: 'Cancel this lesson?',
      message: `${lesson.group.name} on ${formatLongDate(lesson.date)} at ${lesson.startTime}. If it is still ahead, its teacher, students and parents are told. Fees don't change.`,
      confirmLabel: 'Cancel lesson',
      cancelLabel: 'Keep lesson',
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.mutateAsync({ params });
    return isConfirmed;
  }

  return {
    cancelLesson: () => reportOutcome(confirmAndCancel(), 'Lesson cancelled'),
    restoreLesson: () => reportOutcome(restoration.mutateAsync({ params }), 'Lesson restored'),
    recordLesson: (teacher) =>
      reportOutcome(
        recording.mutateAsync({ params, body: { teacherId: teacher.id } }),
        'Lesson recorded. You can mark attendance now.',
      ),
    assignTeacher: (teacher) =>
      reportOutcome(
        saveWithConfirmation((allowsDoubleBooking) =>
          assignment.mutateAsync({ params, body: { teacherId: teacher.id, allowsDoubleBooking } }),
        ),
        `Lesson assigned to ${teacher.name}`,
      ),
    isSaving: [cancellation, restoration, recording, assignment].some(({ isPending }) => isPending),
  };
}
