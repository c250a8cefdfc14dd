import { createAnonymousClient } from '@/api/client';
import { getErrorMessage, isUnreachable } from '@/api/errors';
import { createQueryClient } from '@/api/queryClient';
import type { Fetch } from '@/api/transport';

import { createProblemResponse } from '../support/testServices';

function captureError(fetch: Fetch): Promise<unknown> {
  const client = createAnonymousClient({ apiBaseUrl: 'http://classtally.test', fetch });
  return client.GET('/account').catch((error: unknown) => error);
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a request without a response times out', async () => {
  const errorPromise = captureError(
    (_request, init) =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
  );

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorPromise).toMatchObject({ status: 0, code: 'timeout' });
});

test("a proxy's error page counts as unreachable and is not shown", async () => {
  const error = await captureError(async () => new Response('<h1>Bad gateway', { status: 502 }));

  expect(isUnreachable(error)).toBe(true);
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

test("a refusal keeps the server's message and does not count as unreachable", async () => {
  const problem = { status: 422, code: 'split_total_mismatch', title: 'Split must equal payment' };

  const error = await captureError(async () => createProblemResponse(problem));

  expect(isUnreachable(error)).toBe(false);
  expect(getErrorMessage(error)).toBe('Split must equal payment');
});

test.each([
  { readOnly: false, expected: true },
  { readOnly: true, expected: false },
])('a mutation with readOnly $readOnly invalidates queries: $expected', async (testCase) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['debts'], 90);
  const options = { mutationFn: async () => undefined, meta: { readOnly: testCase.readOnly } };

  await queryClient.getMutationCache().build(queryClient, options).execute(undefined);

  expect(queryClient.getQueryState(['debts'])?.isInvalidated).toBe(testCase.expected);
});
