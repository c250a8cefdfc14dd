import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { LessonDetail, LessonTopic } from '@/api/schema';
import { Button, triggerHaptic } from '@/components/ui';
import { useLessonChanges } from '@/hooks/useLessonChanges';
import { getStartWindowPhase } from '@/utils/lessons';

/** Below this, a row's button leaves too little room for the group's name. */
const MIN_WIDTH_FOR_FULL_LABEL = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isCramped = appearance.size === 'small' && width / fontScale < MIN_WIDTH_FOR_FULL_LABEL;
  return (
    <Button
      {...appearance}
      label={isCramped ? 'Start' : 'Start lesson'}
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
