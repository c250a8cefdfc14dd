import { openEventStream } from '@/services/eventStream';

import { createTestEnvironment } from '../support/testServices';

async function openTestStream() {
  const { services, webSockets } = await createTestEnvironment('admin');
  const options = {
    getCredentials: jest.fn(() => ({ sessionToken: 'session-1', courseId: 'course' })),
    onChange: jest.fn(),
    onResume: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  return { ...options, webSockets, closeStream: openEventStream(services, options) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

test('authenticates with the first message, not in the URL', async () => {
  const { webSockets } = await openTestStream();

  webSockets[0]?.onopen?.();

  expect(webSockets[0]?.url).toBe('ws://classtally.test/events');
  expect(webSockets[0]?.sentMessages).toEqual([{ sessionToken: 'session-1', courseId: 'course' }]);
});

test('the delay between failed connections doubles up to 30 seconds', async () => {
  const { webSockets } = await openTestStream();

  const delaysMs = Array.from({ length: 7 }, () => {
    const closedAtMs = Date.now();
    webSockets.at(-1)?.onclose?.({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('asks for a refetch after a reconnection, and not after the first connection', async () => {
  const { webSockets, onResume } = await openTestStream();
  webSockets[0]?.receiveMessage({ type: 'ready' });
  webSockets[0]?.onclose?.({ code: 1006 });
  jest.advanceTimersToNextTimer();

  webSockets[1]?.receiveMessage({ type: 'ready' });

  expect(onResume).toHaveBeenCalledTimes(1);
});

test('reports close code 4401', async () => {
  const { webSockets, onUnauthorized } = await openTestStream();

  webSockets[0]?.onclose?.({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalled();
});

test('a closed stream does not reconnect', async () => {
  const { webSockets, closeStream } = await openTestStream();
  webSockets[0]?.onclose?.({ code: 1006 });

  closeStream();
  jest.runAllTimers();

  expect(webSockets).toHaveLength(1);
});
