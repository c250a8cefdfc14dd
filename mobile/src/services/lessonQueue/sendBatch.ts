import { type ApiClient, requireData } from '@/api/client';
import { ApiError } from '@/api/errors';

import { getDeviceId } from '../deviceId';
import type { Batch } from './batch';

/** The reasons of the refused items, by item id. The server has every other item of the batch. */
export type FailureReasons = ReadonlyMap<string, string>;

/** An ended session, a request timeout and a rate limit say nothing about the item. */
const RETRYABLE_STATUSES = [401, 408, 429];

/** Rejects when the same batch should be sent again later. */
export async function sendBatch(client: ApiClient, batch: Batch): Promise<FailureReasons> {
  try {
    return await sendRequest(client, batch);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return new Map(batch.map((item) => [item.id, error.title]));
  }
}

async function sendRequest(client: ApiClient, batch: Batch): Promise<FailureReasons> {
  const [{ lesson, change, occurredAt }] = batch;
  if (change.type === 'edit') return sendEdits(client, batch);

  const params = { path: { id: lesson.id } };
  const times = { occurredAt, deviceTime: new Date().toISOString() };
  if (change.type === 'start') {
    const body = { ...times, teacherId: change.teacher.id, topicId: change.topicId };
    await client.POST('/lessons/{id}/start', { params, body });
  } else {
    await client.POST('/lessons/{id}/finish', { params, body: times });
  }
  return new Map();
}

async function sendEdits(client: ApiClient, batch: Batch): Promise<FailureReasons> {
  const items = batch.flatMap(({ id, lesson, occurredAt, change }) =>
    change.type === 'edit' ? [{ id, lessonId: lesson.id, occurredAt, ...change.edit }] : [],
  );
  const body = { items, deviceId: await getDeviceId(), deviceTime: new Date().toISOString() };
  const results = requireData(await client.POST('/attendance/sync', { body })).items;
  return new Map(
    results.flatMap(({ id, rejection }) => (rejection ? [[id, rejection.title]] : [])),
  );
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}
