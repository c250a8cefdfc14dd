import { router, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { requireData } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import type { NotificationTarget } from '@/api/schema';
import { useConfirm, useToast } from '@/components/ui';
import { useSession, useSessionStore } from '@/contexts/SessionContext';
import type { SessionStage } from '@/services/session/profile';

import { getLessonPath } from './lessonPath';

const rootSegmentsByStage: Record<SessionStage, string[]> = {
  signedOut: ['welcome', 'code'],
  choosingCourse: ['courses'],
  admin: ['admin', 'staff', 'inbox'],
  teacher: ['teacher', 'staff', 'inbox'],
  portal: ['portal', 'inbox'],
};

/**
 * Returns a function that opens a notification's lesson. The lesson can belong to another of the
 * user's courses, so the target stays pending while the session moves there, a stage at a time.
 */
export function useLessonOpener(): (target: NotificationTarget) => void {
  const store = useSessionStore();
  const { stage, course, scope } = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const [pendingTarget, setPendingTarget] = useState<NotificationTarget>();
  // Each change of stage redirects to its home screen, which would replace a lesson opened earlier.
  const canNavigate = rootSegmentsByStage[stage].includes(useSegments()[0]);
  const courseId = course?.id;

  useEffect(() => {
    if (!pendingTarget || !canNavigate) return;
    const target = pendingTarget;

    async function leaveCurrentCourse(): Promise<void> {
      const isConfirmed = await confirm({
        title: 'Switch course?',
        message: 'This lesson is in another of your courses. Unsaved edits here will be lost.',
        confirmLabel: 'Switch',
      });
      if (isConfirmed) await store.closeCourse();
      else setPendingTarget(undefined);
    }

    async function enterTargetCourse(): Promise<void> {
      const { items } = requireData(await scope.client.GET('/courses'));
      const membership = items.find((item) => item.course.id === target.courseId);
      if (membership) await store.openCourse(membership, Date.now());
      else cancelWithMessage('You no longer have access to that course.');
    }

    function cancelWithMessage(message: string): void {
      setPendingTarget(undefined);
      toast.showError(message);
    }

    if (courseId === target.courseId) {
      setPendingTarget(undefined);
      router.push(getLessonPath(target, stage));
    } else if (stage === 'choosingCourse') {
      enterTargetCourse().catch((error: unknown) => cancelWithMessage(getErrorMessage(error)));
    } else if (stage === 'admin' || stage === 'teacher') {
      void leaveCurrentCourse();
    } else {
      setPendingTarget(undefined);
    }
  }, [pendingTarget, canNavigate, stage, courseId, scope, store, confirm, toast]);

  return setPendingTarget;
}
