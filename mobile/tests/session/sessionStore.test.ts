import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Session, SessionStore } from '@/services/session/SessionStore';
import { createCourseStorageKey } from '@/services/storageKeys';

import {
  createTestCodeAccount,
  createTestMembership,
  createTestUuid,
  TEST_NOW,
  testCourse,
  type TestRole,
  testTokens,
  testUser,
} from '../support/fixtures';
import {
  createProblemResponse,
  createTestEnvironment,
  type TestEnvironment,
} from '../support/testServices';

const PERSIST_THROTTLE_MS = 1000;
const newTokens = { sessionToken: 'session-2', refreshToken: 'refresh-2' };
const otherCourse = { ...testCourse, id: createTestUuid(1), name: 'Hillside School' };
const queueKey = createCourseStorageKey(testUser.id, testCourse.id, 'queue');

interface Fixture extends TestEnvironment {
  store: SessionStore;
}

async function restoreSession(role: TestRole): Promise<Fixture> {
  const environment = await createTestEnvironment(role);
  return { ...environment, store: await restartApp(environment) };
}

async function restartApp({ services }: TestEnvironment): Promise<SessionStore> {
  const store = new SessionStore(services);
  await store.restore();
  return store;
}

function requireSession(store: SessionStore): Session {
  const session = store.getSession();
  if (!session) throw new Error('store.restore has not finished');
  return session;
}

/** Sends a request, ignores its outcome, and waits for the storage writes that follow it. */
async function requestAccount(store: SessionStore): Promise<void> {
  await requireSession(store)
    .scope.client.GET('/account')
    .catch(() => undefined);
  await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);
}

async function cacheQuery(store: SessionStore, name: string, persist = true): Promise<void> {
  const { queryClient } = requireSession(store).scope;
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => name, meta: { persist } });
  await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);
}

function getCachedData(store: SessionStore, name: string): unknown {
  return requireSession(store).scope.queryClient.getQueryData([name]);
}

function expireSessionToken({ server }: TestEnvironment): void {
  server.handle('get', '/account', ({ headers }) =>
    headers.get('Authorization') === `Bearer ${newTokens.sessionToken}`
      ? testUser
      : createProblemResponse({ status: 401, code: 'token_expired' }),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a request carries the session token and the course id', async () => {
  const { store, server } = await restoreSession('admin');
  server.respond('get', '/account', testUser);

  await requestAccount(store);

  const headers = server.getRequests('get', '/account')[0]?.headers;
  expect(headers?.get('Authorization')).toBe('Bearer session-1');
  expect(headers?.get('X-Course-Id')).toBe(testCourse.id);
});

test("the clock follows the server's after a restart", async () => {
  const { store } = await restoreSession('teacher');

  expect(store.clock.getNow()).toEqual(new Date(TEST_NOW));
});

describe('token refresh', () => {
  test('concurrent requests share one refresh', async () => {
    const fixture = await restoreSession('admin');
    expireSessionToken(fixture);
    fixture.server.respond('post', '/auth/refresh', newTokens);
    const { client } = requireSession(fixture.store).scope;

    const results = await Promise.all([1, 2, 3].map(() => client.GET('/account')));

    expect(results.map(({ data }) => data)).toEqual([testUser, testUser, testUser]);
    expect(fixture.server.getRequests('post', '/auth/refresh')).toHaveLength(1);
    expect(await fixture.services.tokenStorage.load()).toEqual(newTokens);
  });

  test('a write is sent again with its body', async () => {
    const { store, server } = await restoreSession('admin');
    server.respond('post', '/auth/refresh', newTokens);
    server.handle('post', '/course/delete', ({ headers }) =>
      headers.get('Authorization') === 'Bearer session-1'
        ? createProblemResponse({ status: 401, code: 'token_expired' })
        : undefined,
    );

    await requireSession(store).scope.client.POST('/course/delete', { body: { name: 'A' } });

    const bodies = server.getRequests('post', '/course/delete').map(({ body }) => body);
    expect(bodies).toEqual([{ name: 'A' }, { name: 'A' }]);
  });

  test('a refresh that fails with a 5xx keeps the session', async () => {
    const fixture = await restoreSession('admin');
    expireSessionToken(fixture);
    fixture.server.fail('post', '/auth/refresh', { status: 503, code: 'unavailable' });

    await requestAccount(fixture.store);

    expect(requireSession(fixture.store).stage).toBe('admin');
    expect(await fixture.services.tokenStorage.load()).toEqual(testTokens);
  });

  test('an expired session keeps unsent work and nothing else', async () => {
    const fixture = await restoreSession('teacher');
    await cacheQuery(fixture.store, 'lessons');
    await AsyncStorage.setItem(queueKey, '[]');
    expireSessionToken(fixture);
    fixture.server.fail('post', '/auth/refresh', { status: 401, code: 'session_expired' });

    await requestAccount(fixture.store);

    expect(requireSession(fixture.store).interruption).toBe('expired');
    expect(await AsyncStorage.getAllKeys()).toEqual([queueKey]);
  });
});

describe('loss of access', () => {
  test('nothing of a revoked session stays on the phone', async () => {
    const { store, server, services, pushGateway } = await restoreSession('parent');
    await cacheQuery(store, 'balance');
    const childKey = createCourseStorageKey(createTestCodeAccount('parent').id, testCourse.id, 'a');
    await AsyncStorage.setItem(childKey, 'Adam');
    await pushGateway.scheduleReminders([{ title: 'IELTS', body: '', deliverAt: new Date() }]);
    const { queryClient } = requireSession(store).scope;
    server.fail('get', '/account', { status: 401, code: 'session_ended' });

    await requestAccount(store);

    expect(requireSession(store).stage).toBe('signedOut');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await services.tokenStorage.load()).toBeUndefined();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(pushGateway.reminders).toEqual([]);
    expect(services.sharing.clearSharedFiles).toHaveBeenCalled();
  });

  test('a cache write that is due after sign-out is dropped', async () => {
    const { store } = await restoreSession('admin');
    const { queryClient } = requireSession(store).scope;
    await queryClient.fetchQuery({
      queryKey: ['debts'],
      queryFn: () => 1,
      meta: { persist: true },
    });

    await store.signOut();
    await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test("a deactivated teacher loses that course's data and keeps another's", async () => {
    const { store, server } = await restoreSession('teacher');
    const otherQueueKey = createCourseStorageKey(testUser.id, otherCourse.id, 'queue');
    await cacheQuery(store, 'lessons');
    await AsyncStorage.multiSet([
      [queueKey, '[]'],
      [otherQueueKey, '[]'],
    ]);
    server.fail('get', '/account', { status: 404, code: 'course_not_found' });

    await requestAccount(store);

    const keys = await AsyncStorage.getAllKeys();
    expect(requireSession(store).stage).toBe('choosingCourse');
    expect(keys.filter((key) => key.includes('/courses/'))).toEqual([otherQueueKey]);
  });

  test("a late 401 of the previous session does not end the next user's", async () => {
    const { store, server } = await restoreSession('admin');
    const previousClient = requireSession(store).scope.client;
    server.respond('post', '/auth/google', { tokens: newTokens, account: testUser });
    server.fail('get', '/account', { status: 401, code: 'session_ended' });
    await store.signOut();
    await store.signInWithGoogle('google-id-token');

    await previousClient.GET('/account').catch(() => undefined);

    expect(requireSession(store).stage).toBe('choosingCourse');
  });
});

describe('the persisted cache', () => {
  test('restores only the queries that opted in', async () => {
    const fixture = await restoreSession('admin');
    await cacheQuery(fixture.store, 'dashboard');
    await cacheQuery(fixture.store, 'search', false);

    const store = await restartApp(fixture);

    expect(getCachedData(store, 'dashboard')).toBe('dashboard');
    expect(getCachedData(store, 'search')).toBeUndefined();
  });

  test('keeps the data of a query whose refetch failed offline', async () => {
    const fixture = await restoreSession('admin');
    const { api, queryClient } = requireSession(fixture.store).scope;
    const options = api.queryOptions('get', '/account', undefined, { meta: { persist: true } });
    fixture.server.respond('get', '/account', testUser);
    await queryClient.prefetchQuery(options);
    fixture.setOnline(false);
    await queryClient.prefetchQuery({ ...options, retry: false });
    await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);

    const store = await restartApp(fixture);

    const actual = requireSession(store).scope.queryClient.getQueryState(options.queryKey);
    expect(actual).toMatchObject({ status: 'success', data: testUser });
  });

  test('keeps only the first page of a list', async () => {
    const fixture = await restoreSession('admin');
    await requireSession(fixture.store).scope.queryClient.fetchInfiniteQuery({
      queryKey: ['students'],
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (lastPage: number) => lastPage + 1,
      pages: 3,
      meta: { persist: true },
    });
    await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);

    const store = await restartApp(fixture);

    expect(getCachedData(store, 'students')).toEqual({ pages: [1], pageParams: [1] });
  });

  test('drops the oldest query to stay within the row limit', async () => {
    const fixture = await restoreSession('admin');
    const largeName = 'x'.repeat(400_000);
    await cacheQuery(fixture.store, largeName);
    await cacheQuery(fixture.store, 'dashboard');

    const store = await restartApp(fixture);

    expect(getCachedData(store, largeName)).toBeUndefined();
    expect(getCachedData(store, 'dashboard')).toBe('dashboard');
  });

  test('is separate for each course', async () => {
    const { store } = await restoreSession('admin');
    await cacheQuery(store, 'dashboard');

    await store.openCourse(createTestMembership('admin', otherCourse), Date.now());

    expect(getCachedData(store, 'dashboard')).toBeUndefined();
  });
});
