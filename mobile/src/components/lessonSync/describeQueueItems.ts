import { getTargetKey, type QueueItem } from '@/services/lessonQueue/queueItem';
import { formatCount, formatList } from '@/utils/text';

/** "the start, 12 attendance marks and the finish". A value that was edited twice counts once. */
export function describeQueueItems(items: readonly QueueItem[]): string {
  const countValues = (kind: string): number =>
    new Set(items.filter((item) => getKind(item) === kind).map(getTargetKey)).size;
  const parts = [
    countValues('start') > 0 && 'the start',
    countValues('attendance') > 0 && formatCount(countValues('attendance'), 'attendance mark'),
    countValues('grade') > 0 && formatCount(countValues('grade'), 'grade'),
    countValues('topic') > 0 && 'the topic',
    countValues('notes') > 0 && 'the notes',
    countValues('finish') > 0 && 'the finish',
  ];
  return formatList(parts.filter((part) => part !== false));
}

function getKind({ change }: QueueItem): string {
  return change.type === 'edit' ? change.edit.field : change.type;
}
