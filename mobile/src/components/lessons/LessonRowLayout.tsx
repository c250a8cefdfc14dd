import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { LessonSummary } from '@/api/schema';
import { ListRow } from '@/components/ui';

import { LessonTime } from './LessonTime';

interface LessonRowLayoutProps {
  lesson: LessonSummary;
  title?: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** A row that leads with the lesson's time and opens the lesson. */
export function LessonRowLayout({
  lesson,
  title = lesson.group.name,
  subtitle,
  trailing,
}: LessonRowLayoutProps): ReactElement {
  const isCancelled = lesson.state === 'cancelled';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isStruck={isCancelled}
      trailing={trailing}
      onPress={() => router.push(`/staff/lessons/${lesson.id}`)}
      leading={
        <LessonTime
          startTime={lesson.startTime}
          durationMinutes={lesson.durationMinutes}
          isMuted={isCancelled}
        />
      }
    />
  );
}
