import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAnonymousClient } from '@/api/client';
import { LessonQueue } from '@/services/lessonQueue/LessonQueue';
import type { LessonChange, QueuedLesson } from '@/services/lessonQueue/queueItem';
import { createQueueStorage, type QueueStorage } from '@/services/lessonQueue/queueStorage';
import { sendBatch } from '@/services/lessonQueue/sendBatch';

import { createProblemResponse, type InMemoryServer, TEST_TODAY } from '../support';
import { ADAM_ID, createLessonServer } from './fixtures';

const algebra: QueuedLesson = {
  id: 'algebra',
  groupName: 'Algebra',
  date: TEST_TODAY,
  startTime: '10:00',
};
const physics: QueuedLesson = { ...algebra, id: 'physics', groupName: 'Physics' };

const start: LessonChange = { type: 'start', teacher: { id: 'nora', name: 'Nora' }, startedAt: '' };
const finish: LessonChange = { type: 'finish' };

function createGradeChange(score: number, studentId = ADAM_ID): LessonChange {
  return { type: 'edit', edit: { field: 'grade', studentId, score } };
}

let server: InMemoryServer;
let requestPaths: string[];

async function startQueue(
  storage: QueueStorage = createQueueStorage('nora', 'course'),
): Promise<LessonQueue> {
  const client = createAnonymousClient({
    apiBaseUrl: 'http://classtally.test',
    fetch: (request) => {
      requestPaths.push(new URL(request.url).pathname);
      return server.fetch(request);
    },
  });
  const queue = new LessonQueue({
    storage,
    sendBatch: (batch) => sendBatch(client, batch),
    onConfirm: async () => undefined,
  });
  await queue.start();
  return queue;
}

async function enqueueAndWait(
  queue: LessonQueue,
  lesson: QueuedLesson,
  changes: LessonChange[],
): Promise<void> {
  queue.enqueue(lesson, changes);
  await jest.advanceTimersByTimeAsync(500);
}

function refuseAlgebraStart(): void {
  server.handle('post', '/lessons/{id}/start', ({ pathParams }) =>
    pathParams.id === algebra.id
      ? createProblemResponse({ status: 409, code: 'lesson_cancelled', title: 'Cancelled' })
      : undefined,
  );
}

function rejectEveryEdit(): void {
  server.handle('post', '/attendance/sync', ({ body }) => ({
    items: body.items.map(({ id }) => ({
      id,
      outcome: 'rejected' as const,
      rejection: { code: 'not_found', title: 'Student is gone' },
    })),
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  server = createLessonServer();
  requestPaths = [];
});

afterEach(() => jest.clearAllTimers());

test('sends a lesson in order, with consecutive edits in one request', async () => {
  const queue = await startQueue();

  await enqueueAndWait(queue, algebra, [
    start,
    createGradeChange(8),
    createGradeChange(88),
    finish,
  ]);

  expect(requestPaths).toEqual([
    '/lessons/algebra/start',
    '/attendance/sync',
    '/lessons/algebra/finish',
  ]);
  expect(queue.getState().items).toEqual([]);
});

test('sends every item of a full queue after a restart', async () => {
  server.isReachable = false;
  const grades = Array.from({ length: 600 }, (_, index) =>
    createGradeChange(50, `student-${index}`),
  );
  const firstQueue = await startQueue();
  await enqueueAndWait(firstQueue, algebra, [start, ...grades, finish]);
  const expectedIds = firstQueue
    .getState()
    .items.slice(1, -1)
    .map((item) => item.id);
  firstQueue.stop();

  server.isReachable = true;
  await startQueue();

  const sentItems = server
    .getRequests('post', '/attendance/sync')
    .flatMap(({ body }) => body.items);
  expect(sentItems.map((item) => item.id)).toEqual(expectedIds);
  expect(requestPaths.at(-1)).toBe('/lessons/algebra/finish');
});

test('keeps stored items ahead of one that is enqueued while they load', async () => {
  const storage = createQueueStorage('nora', 'course');
  await storage.save([{ id: 'stored', lesson: algebra, occurredAt: '', change: start }]);
  const queue = new LessonQueue({ storage, sendBatch: jest.fn(), onConfirm: jest.fn() });

  await enqueueAndWait(queue, algebra, [finish]);

  expect((await storage.load()).map((item) => item.change.type)).toEqual(['start', 'finish']);
});

test("does not send another user's items", async () => {
  server.isReachable = false;
  const noraQueue = await startQueue();
  await enqueueAndWait(noraQueue, algebra, [start]);
  noraQueue.stop();

  const omarQueue = await startQueue(createQueueStorage('omar', 'course'));

  expect(omarQueue.getState().items).toEqual([]);
});

test('replays an item with the same id and time, and the current device time', async () => {
  server.fail('post', '/attendance/sync', { status: 502, code: 'bad_gateway' });
  const queue = await startQueue();
  await enqueueAndWait(queue, algebra, [createGradeChange(70)]);

  await jest.advanceTimersByTimeAsync(2000);

  const [first, second] = server.getRequests('post', '/attendance/sync').map(({ body }) => body);
  expect(second?.items).toEqual(first?.items);
  expect(Date.parse(second?.deviceTime ?? '') - Date.parse(first?.deviceTime ?? '')).toBe(2000);
});

test('doubles the delay between retries', async () => {
  server.isReachable = false;
  await enqueueAndWait(await startQueue(), algebra, [start]);

  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(requestPaths).toHaveLength(4);
});

test.each([401, 429, 500])('keeps an item pending after status %i', async (status) => {
  server.fail('post', '/lessons/{id}/start', { status, code: 'refused' });
  const queue = await startQueue();

  await enqueueAndWait(queue, algebra, [start]);

  expect(queue.getState().isDelayed).toBe(true);
  expect(queue.getState().items.map((item) => item.failureReason)).toEqual([undefined]);
});

test('holds a lesson whose start was refused, and syncs the others', async () => {
  refuseAlgebraStart();
  const queue = await startQueue();

  queue.enqueue(algebra, [start, createGradeChange(70), finish]);
  await enqueueAndWait(queue, physics, [start]);

  expect(requestPaths).toEqual(['/lessons/algebra/start', '/lessons/physics/start']);
  expect(queue.getState().items.map((item) => item.failureReason)).toEqual([
    'Cancelled',
    undefined,
    undefined,
  ]);
});

test('sends the held items when a retry succeeds', async () => {
  refuseAlgebraStart();
  const queue = await startQueue();
  await enqueueAndWait(queue, algebra, [start, createGradeChange(70), finish]);
  server.respond('post', '/lessons/{id}/start', undefined);

  await queue.retryLesson(algebra.id);

  expect(queue.getState().items).toEqual([]);
});

test('discards the items that wait for a refused start', async () => {
  refuseAlgebraStart();
  const queue = await startQueue();
  await enqueueAndWait(queue, algebra, [start, createGradeChange(70), finish]);

  queue.discardLesson(algebra.id);

  expect(queue.getState().items).toEqual([]);
});

test('keeps a rejected edit with its reason, and still finishes the lesson', async () => {
  rejectEveryEdit();
  const queue = await startQueue();

  await enqueueAndWait(queue, algebra, [createGradeChange(70), finish]);

  expect(queue.getState().items.map((item) => item.failureReason)).toEqual(['Student is gone']);
});

test('replaces a failed edit with a newer one of the same value', async () => {
  rejectEveryEdit();
  const queue = await startQueue();
  await enqueueAndWait(queue, algebra, [createGradeChange(70)]);

  queue.enqueue(algebra, [createGradeChange(80)]);

  expect(queue.getState().items.map((item) => item.change)).toEqual([createGradeChange(80)]);
});

test('reports a disk that cannot be written', async () => {
  server.isReachable = false;
  const queue = await startQueue({
    load: async () => [],
    save: () => Promise.reject(new Error('disk full')),
  });

  await enqueueAndWait(queue, algebra, [start]);

  expect(queue.getState().hasStorageError).toBe(true);
});

test('sets aside a queue of an unknown format version', async () => {
  const key = 'accounts/nora/courses/course/lessonQueue';
  const json = JSON.stringify({ version: 99, items: [] });
  await AsyncStorage.setItem(key, json);

  await startQueue();

  expect(await AsyncStorage.getItem(`${key}.unreadable`)).toBe(json);
});
