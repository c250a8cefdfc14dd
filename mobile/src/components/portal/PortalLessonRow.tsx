import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PortalLesson, PortalMark } from '@/api/schema';
import { LessonTime } from '@/components/lessons/LessonTime';
import { ListRow } from '@/components/ui';
import { joinDetails } from '@/utils/text';

import { PortalLessonBadge } from './PortalLessonBadge';

interface PortalLessonRowProps {
  lesson: PortalLesson;
  mark?: PortalMark;
  /** Replaces the teacher's name. */
  subtitle?: string;
  /** The row stands at the time that the lesson was moved from. */
  isFormerTime?: boolean;
}

export function PortalLessonRow({
  lesson,
  mark,
  subtitle = lesson.teacherName,
  isFormerTime = false,
}: PortalLessonRowProps): ReactElement {
  const isStruck = isFormerTime || lesson.state === 'cancelled';
  const { startTime } = isFormerTime && lesson.movedFrom ? lesson.movedFrom : lesson;
  return (
    <ListRow
      leading={
        <LessonTime
          startTime={startTime}
          durationMinutes={lesson.durationMinutes}
          isMuted={isStruck}
        />
      }
      title={lesson.groupName}
      subtitle={joinDetails(subtitle, mark?.score !== undefined && `Grade ${mark.score}`)}
      isStruck={isStruck}
      trailing={!isFormerTime && <PortalLessonBadge lesson={lesson} mark={mark} />}
      onPress={() => router.push(`/portal/lessons/${lesson.id}`)}
    />
  );
}
