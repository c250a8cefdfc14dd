import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Card, EmptyState, ListRow, Screen, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLessonQueue, useLessonQueueState, useSyncStatus } from '@/hooks/useLessonQueue';
import type { QueuedLesson, QueueItem } from '@/services/lessonQueue/queueItem';
import { formatRelativeDate } from '@/utils/dates';

import { describeQueueItems } from './describeQueueItems';
import { StorageErrorBanner } from './StorageErrorBanner';
import { SyncBadge } from './SyncBadge';
import { SyncFailure } from './SyncFailure';

export function SyncScreen(): ReactElement {
  const queue = useLessonQueue();
  const { items, isDelayed } = useLessonQueueState();
  const lessons = [...new Map(items.map(({ lesson }) => [lesson.id, lesson])).values()];
  return (
    <Screen
      title="Lesson sync"
      offlineMessage="You are offline. Syncing resumes by itself."
      footer={isDelayed && <Button label="Sync now" onPress={() => void queue.flush()} />}
    >
      <StorageErrorBanner />
      {lessons.length === 0 && (
        <EmptyState
          icon="cloud-done"
          tone="success"
          title="Everything is synced"
          message="Nothing is waiting on this phone."
        />
      )}
      {lessons.map((lesson) => (
        <QueuedLessonCard
          key={lesson.id}
          lesson={lesson}
          items={items.filter((item) => item.lesson.id === lesson.id)}
        />
      ))}
    </Screen>
  );
}

interface QueuedLessonCardProps {
  lesson: QueuedLesson;
  items: QueueItem[];
}

function QueuedLessonCard({ lesson, items }: QueuedLessonCardProps): ReactElement {
  const today = useToday();
  const status = useSyncStatus(lesson.id);
  return (
    <Card className="pt-1">
      <ListRow
        title={lesson.groupName}
        subtitle={`${formatRelativeDate(lesson.date, today)}, ${lesson.startTime}`}
        trailing={<SyncBadge status={status} />}
        onPress={() => router.push(`/staff/lessons/${lesson.id}`)}
      />
      {status === 'failed' ? (
        <SyncFailure lessonId={lesson.id} />
      ) : (
        <Text variant="caption">Waiting to send {describeQueueItems(items)}.</Text>
      )}
    </Card>
  );
}
