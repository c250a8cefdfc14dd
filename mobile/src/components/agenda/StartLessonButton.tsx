import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import type { LessonDetail, LessonTopic } from '@/api/schema';
import { Button, triggerHaptic } from '@/components/ui';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLessonChanges } from '@/hooks/useLessonChanges';
import { getStartWindowPhase } from '@/utils/lessons';

interface StartLessonButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'icon' | 'size' | 'variant'
> {
  lesson: LessonDetail;
  topics: LessonTopic[];
  now: Date;
}

/** Starts the lesson as the signed-in teacher and opens its roster, with or without a connection. */
export function StartLessonButton({
  lesson,
  topics,
  now,
  ...appearance
}: StartLessonButtonProps): ReactElement {
  const { summary } = lesson;
  const changes = useLessonChanges(summary);
  const hasShortLabel = useIsNarrow() && appearance.size === 'small';
  return (
    <Button
      {...appearance}
      label={hasShortLabel ? 'Start' : 'Start lesson'}
      accessibilityLabel={`Start lesson, ${summary.group.name} at ${summary.startTime}`}
      disabled={getStartWindowPhase(lesson, now) !== 'open'}
      onPress={() => {
        triggerHaptic('success');
        changes.startLesson(topics);
        router.navigate(`/staff/lessons/${summary.id}`);
      }}
    />
  );
}
