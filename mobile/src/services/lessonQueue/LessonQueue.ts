import { replaceEqualDeep } from '@tanstack/react-query';

import { createClientId } from '../clientId';
import type { Unsubscribe } from '../types';
import { type Batch, selectNextBatch } from './batch';
import {
  getTargetKey,
  isFailed,
  type LessonChange,
  type QueuedLesson,
  type QueueItem,
  selectRefusedItems,
} from './queueItem';
import type { QueueStorage } from './queueStorage';
import type { FailureReasons } from './sendBatch';

/** Lets a run of taps travel in one request. */
const BATCH_DELAY_MS = 400;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface QueueState {
  items: readonly QueueItem[];
  /** The last request got no answer, and the queue is waiting to retry. */
  isDelayed: boolean;
  /** The disk could not be read or written, so the items would not survive a restart. */
  hasStorageError: boolean;
}

export interface QueueDependencies {
  storage: QueueStorage;
  sendBatch(batch: Batch): Promise<FailureReasons>;
  /** Called with items that the server has, before they leave the queue. */
  onConfirm(items: QueueItem[]): Promise<void>;
}

/** Keeps one user's lesson changes in one course on disk, and sends them in order. */
export class LessonQueue {
  private state: QueueState = { items: [], isDelayed: false, hasStorageError: false };
  private readonly listeners = new Set<() => void>();
  private restoration?: Promise<void>;
  private lastWrite: Promise<void> = Promise.resolve();
  private timer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private isRunning = false;
  private isFlushing = false;

  constructor(private readonly dependencies: QueueDependencies) {}

  getState = (): QueueState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Restores the stored items and begins to send them. */
  async start(): Promise<void> {
    this.isRunning = true;
    await this.flush();
  }

  /** Ignores the answer to a request in flight; its items stay on disk, and a replay is harmless. */
  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timer);
  }

  enqueue(lesson: QueuedLesson, changes: LessonChange[]): void {
    const occurredAt = new Date().toISOString();
    const newItems = changes.map((change) => ({
      id: createClientId(),
      lesson,
      occurredAt,
      change,
    }));
    const newKeys = new Set(newItems.map(getTargetKey));
    const isReplaced = (item: QueueItem): boolean =>
      isFailed(item) && newKeys.has(getTargetKey(item));
    this.setItems([...this.state.items.filter((item) => !isReplaced(item)), ...newItems]);
    if (!this.state.isDelayed) this.scheduleFlush(BATCH_DELAY_MS);
  }

  /** Sends the lesson's failed items again. */
  async retryLesson(lessonId: string): Promise<void> {
    this.setItems(
      this.state.items.map((item) =>
        item.lesson.id === lessonId ? { ...item, failureReason: undefined } : item,
      ),
    );
    await this.flush();
  }

  /** Removes the lesson's refused items. */
  discardLesson(lessonId: string): void {
    const discardedItems = new Set(selectRefusedItems(this.state.items, lessonId));
    this.setItems(this.state.items.filter((item) => !discardedItems.has(item)));
  }

  /** Sends what it can without waiting for the backoff. Never rejects. */
  async flush(): Promise<void> {
    if (this.isFlushing || !this.isRunning) return;
    this.isFlushing = true;
    clearTimeout(this.timer);
    try {
      await this.restore().catch(() => this.setState({ hasStorageError: true }));
      await this.sendPendingItems();
    } catch {
      this.setState({ isDelayed: true });
      this.scheduleFlush(Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS));
      this.retryCount += 1;
    } finally {
      this.isFlushing = false;
    }
  }

  private async sendPendingItems(): Promise<void> {
    let batch = selectNextBatch(this.state.items);
    while (batch && this.isRunning) {
      const failureReasons = await this.dependencies.sendBatch(batch);
      const confirmedItems = batch.filter((item) => !failureReasons.has(item.id));
      if (this.isRunning) await this.dependencies.onConfirm(confirmedItems);
      if (!this.isRunning) return;

      this.settleItems(confirmedItems, failureReasons);
      batch = selectNextBatch(this.state.items);
    }
    this.retryCount = 0;
    this.setState({ isDelayed: false });
  }

  private settleItems(confirmedItems: QueueItem[], failureReasons: FailureReasons): void {
    const confirmedIds = new Set(confirmedItems.map((item) => item.id));
    this.setItems(
      this.state.items
        .filter((item) => !confirmedIds.has(item.id))
        .map((item) => ({
          ...item,
          failureReason: failureReasons.get(item.id) ?? item.failureReason,
        })),
    );
  }

  private scheduleFlush(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isRunning) this.timer = setTimeout(() => void this.flush(), delayMs);
  }

  /** Loads the stored items once, ahead of any that were enqueued meanwhile. */
  private restore(): Promise<void> {
    this.restoration ??= this.dependencies.storage.load().then((storedItems) => {
      this.setState({ items: [...storedItems, ...this.state.items] });
    });
    return this.restoration;
  }

  /** Writes run one at a time, and only after a successful load, which they would overwrite. */
  private setItems(items: readonly QueueItem[]): void {
    this.setState({ items });
    this.lastWrite = this.lastWrite
      .then(() => this.restore())
      .then(() => this.dependencies.storage.save(this.state.items))
      .then(
        () => this.setState({ hasStorageError: false }),
        () => this.setState({ hasStorageError: true }),
      );
  }

  private setState(changes: Partial<QueueState>): void {
    const state = replaceEqualDeep(this.state, { ...this.state, ...changes });
    if (state === this.state) return;
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
