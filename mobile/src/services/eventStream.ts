import { z } from 'zod';

import type { Services, Unsubscribe } from './types';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const messageSchema = z.object({ type: z.string(), topic: z.string().optional() });

interface EventStreamOptions {
  /** Called for each connection, so that it sends the current session token. */
  getCredentials: () => { sessionToken?: string; courseId?: string };
  onChange: (topic: string) => void;
  /** Called after a reconnection, because events may have been missed. */
  onResume: () => void;
  /** Called when the server refuses or ends the session or the membership. */
  onUnauthorized: () => void;
}

/** Listens to the server's change events, and reconnects with exponential backoff. */
export function openEventStream(
  { apiBaseUrl, openWebSocket }: Pick<Services, 'apiBaseUrl' | 'openWebSocket'>,
  options: EventStreamOptions,
): Unsubscribe {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(event: { data: string }): void {
    const message = parseMessage(event.data);
    if (message?.type === 'changed' && message.topic) options.onChange(message.topic);
    if (message?.type !== 'ready') return;
    if (failureCount > 0) options.onResume();
    failureCount = 0;
  }

  function handleClose(event: { code: number }): void {
    if (event.code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
    reconnectTimer = setTimeout(connect, computeBackoffMs(failureCount));
    failureCount += 1;
  }

  function connect(): void {
    socket = openWebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify(options.getCredentials()));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}

/** The jitter keeps phones from reconnecting together after a server restart. */
function computeBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

function parseMessage(json: string): z.infer<typeof messageSchema> | undefined {
  try {
    return messageSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
