import { isFailed, isFailedStart, type QueueItem } from './queueItem';

/** Keeps a request below the server's 1 MB limit even if every item holds full-length notes. */
const MAX_BATCH_SIZE = 100;

/** The items of one request: a start, a finish, or consecutive edits of one lesson. */
export type Batch = [QueueItem, ...QueueItem[]];

/** Returns the oldest batch that can be sent. A lesson whose start failed waits for the user. */
export function selectNextBatch(items: readonly QueueItem[]): Batch | undefined {
  const blockedLessonIds = new Set(items.filter(isFailedStart).map((item) => item.lesson.id));
  const [first, ...laterItems] = items.filter(
    (item) => !isFailed(item) && !blockedLessonIds.has(item.lesson.id),
  );
  if (!first) return undefined;

  const batch: Batch = [first];
  if (first.change.type !== 'edit') return batch;
  for (const item of laterItems.filter(({ lesson }) => lesson.id === first.lesson.id)) {
    if (item.change.type !== 'edit' || batch.length === MAX_BATCH_SIZE) break;
    batch.push(item);
  }
  return batch;
}
