import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LessonDetail } from '@/api/schema';
import { SyncBadge } from '@/components/lessonSync/SyncBadge';
import { Badge } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncStatus } from '@/hooks/useLessonQueue';
import { describeProgress, getStartWindowPhase } from '@/utils/lessons';

import { LessonStateBadge } from './LessonStateBadge';

/** Reports the connection in one line, since a banner would move the roster under the thumb. */
export function LessonBadges({ lesson, now }: { lesson: LessonDetail; now: Date }): ReactElement {
  const syncStatus = useSyncStatus(lesson.summary.id);
  const isOnline = useIsOnline();
  const isRunning =
    lesson.summary.state === 'inProgress' && getStartWindowPhase(lesson, now) !== 'closed';
  return (
    <View className="-mt-3 flex-row flex-wrap justify-center gap-2">
      {isRunning ? (
        <Badge label={describeProgress(lesson, now)} tone="success" />
      ) : (
        <LessonStateBadge lesson={lesson.summary} />
      )}
      <SyncBadge status={syncStatus} />
      {!isOnline && syncStatus === 'synced' && (
        <Badge label="Offline" tone="warning" icon="cloud-offline-outline" />
      )}
    </View>
  );
}
