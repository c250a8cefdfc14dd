import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, useConfirm } from '@/components/ui';
import { useLessonQueue, useLessonQueueState } from '@/hooks/useLessonQueue';
import { selectRefusedItems } from '@/services/lessonQueue/queueItem';

import { describeQueueItems } from './describeQueueItems';

/** Says why the server refused a lesson's changes, with Retry and Discard. */
export function SyncFailure({ lessonId }: { lessonId: string }): ReactElement | null {
  const queue = useLessonQueue();
  const confirm = useConfirm();
  const refusedItems = selectRefusedItems(useLessonQueueState().items, lessonId);
  if (refusedItems.length === 0) return null;

  const description = describeQueueItems(refusedItems);
  const reasons = new Set(refusedItems.flatMap((item) => item.failureReason ?? []));

  async function discardChanges(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard these changes?',
      message: `This removes ${description} from this phone. It can't be undone.`,
      confirmLabel: 'Discard changes',
      isDestructive: true,
    });
    if (isConfirmed) queue.discardLesson(lessonId);
  }

  return (
    <View className="gap-2">
      <Banner
        tone="danger"
        title="Changes not saved"
        message={[...reasons, `Kept on this phone: ${description}.`].join('\n')}
      />
      <View className="flex-row gap-2">
        <Button
          label="Discard"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => void discardChanges()}
        />
        <Button
          label="Retry"
          size="small"
          className="flex-1"
          onPress={() => void queue.retryLesson(lessonId)}
        />
      </View>
    </View>
  );
}
