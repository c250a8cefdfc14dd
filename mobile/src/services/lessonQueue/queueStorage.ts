import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createAccountStorageKey, createCourseStorageKey } from '../storageKeys';
import { type QueueItem, queueItemSchema } from './queueItem';

const STORAGE_NAME = 'lessonQueue';

/** A release that changes the item format increments this and converts older queues on load. */
const FORMAT_VERSION = 1;

const storedQueueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  items: z.array(queueItemSchema),
});

export interface QueueStorage {
  load(): Promise<QueueItem[]>;
  save(items: readonly QueueItem[]): Promise<void>;
}

export function createQueueStorage(accountId: string, courseId: string): QueueStorage {
  const key = createCourseStorageKey(accountId, courseId, STORAGE_NAME);
  return {
    load: () => loadItems(key),
    save: (items) =>
      items.length === 0
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, items })),
  };
}

/** Counts the lessons with queued items in all of the account's courses. */
export async function countUnsyncedLessons(accountId: string): Promise<number> {
  const prefix = createAccountStorageKey(accountId, '');
  const keys = await AsyncStorage.getAllKeys();
  const queues = await Promise.all(
    keys.filter((key) => key.startsWith(prefix) && key.endsWith(STORAGE_NAME)).map(loadItems),
  );
  return new Set(queues.flat().map((item) => item.lesson.id)).size;
}

/** A queue in an unknown format is moved to another key, so that no save overwrites it. */
async function loadItems(key: string): Promise<QueueItem[]> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) return [];
  try {
    return storedQueueSchema.parse(JSON.parse(json)).items;
  } catch {
    await AsyncStorage.setItem(`${key}.unreadable`, json);
    await AsyncStorage.removeItem(key);
    return [];
  }
}
