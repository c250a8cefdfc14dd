import type { ReactElement } from 'react';

import type { LessonDetail, LessonWithTopics, NamedReference } from '@/api/schema';
import { Button, triggerHaptic, useDisclosure } from '@/components/ui';
import { useIsAdmin } from '@/hooks/useCourse';
import { useLessonChanges } from '@/hooks/useLessonChanges';
import { getStartWindowPhase } from '@/utils/lessons';

import { FinishButton } from './FinishButton';
import { LessonTeacherSheet } from './LessonTeacherSheet';
import { useLessonAdminActions } from './useLessonAdminActions';

type PrimaryAction = 'start' | 'finish' | 'record' | 'restore';

export function selectPrimaryAction(
  lesson: LessonDetail,
  now: Date,
  isAdmin: boolean,
): PrimaryAction | undefined {
  switch (lesson.summary.state) {
    case 'scheduled':
      if (getStartWindowPhase(lesson, now) !== 'closed') return 'start';
      return isAdmin ? 'record' : undefined;
    case 'inProgress':
      return 'finish';
    case 'cancelled':
      return isAdmin ? 'restore' : undefined;
    case 'done':
      return undefined;
  }
}

interface LessonPrimaryActionProps extends LessonWithTopics {
  action: PrimaryAction;
  now: Date;
}

export function LessonPrimaryAction({
  action,
  lesson,
  topics,
  now,
}: LessonPrimaryActionProps): ReactElement {
  const isAdmin = useIsAdmin();
  const changes = useLessonChanges(lesson.summary);
  const { recordLesson, restoreLesson, isSaving } = useLessonAdminActions(lesson.summary);
  const teacherSheet = useDisclosure();

  function startLesson(teacher?: NamedReference): void {
    triggerHaptic('success');
    changes.startLesson(topics, teacher);
  }

  if (action === 'finish') return <FinishButton lesson={lesson} />;
  if (action === 'restore') {
    return <Button label="Restore lesson" isLoading={isSaving} onPress={restoreLesson} />;
  }
  return (
    <>
      {action === 'record' ? (
        <Button label="Record lesson" isLoading={isSaving} onPress={teacherSheet.open} />
      ) : (
        <Button
          label="Start lesson"
          icon="play"
          disabled={getStartWindowPhase(lesson, now) !== 'open'}
          onPress={isAdmin ? teacherSheet.open : startLesson}
        />
      )}
      {isAdmin && (
        <LessonTeacherSheet
          isOpen={teacherSheet.isOpen}
          onClose={teacherSheet.close}
          title={action === 'record' ? 'Who taught this lesson?' : 'Who is teaching?'}
          lesson={lesson}
          onSelect={action === 'record' ? recordLesson : startLesson}
        />
      )}
    </>
  );
}
