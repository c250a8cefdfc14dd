import { act, fireEvent, screen } from '@testing-library/react-native';

import { CodeEntryScreen } from '@/components/codes/CodeEntryScreen';
import {
  addFailure,
  createLock,
  loadLockout,
  lockoutDurationMs,
  saveLockout,
} from '@/services/codeLockout';
import { extractAccessCode } from '@/utils/accessCode';

import { InMemoryServer, renderScreen } from '../support';

function createRefusingServer(): InMemoryServer {
  const server = new InMemoryServer();
  server.fail('post', '/auth/code', { status: 401, code: 'code_invalid', title: 'Wrong code' });
  return server;
}

function renderCodeEntry(
  server: InMemoryServer,
  linkedCode = 'ABCD2345',
): ReturnType<typeof renderScreen> {
  return renderScreen(<CodeEntryScreen linkedCode={linkedCode} />, { server, role: 'signedOut' });
}

async function submitCode(submissionCount = 1): Promise<void> {
  for (let index = 0; index < submissionCount; index++) {
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

test.each([
  ['abcd 2345', 'ABCD2345'],
  ['abcd-2345-extra', 'ABCD2345'],
  ['classtally://code?code=ABCD2345', 'ABCD2345'],
  ['Student code for Anna-Lena Novak: ABCD-2345', 'ABCD2345'],
  ['NORTH-EAST MATH-CLUB: see lessons.\nclasstally://code?code=ABCD2345', 'ABCD2345'],
])('the code in %p is %s', (text, expected) => {
  expect(extractAccessCode(text)).toBe(expected);
});

test('an incomplete code is not sent', async () => {
  const server = createRefusingServer();
  await renderCodeEntry(server, 'ABC');

  await submitCode();

  expect(screen.getByText('An access code has 8 characters.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/code')).toHaveLength(0);
});

test('a wrong code says how many tries are left', async () => {
  await renderCodeEntry(createRefusingServer());

  await submitCode(4);

  expect(screen.getByText("That code isn't right. 1 try left.")).toBeOnTheScreen();
});

test('the lock after five wrong codes ends 15 minutes later', async () => {
  await renderCodeEntry(createRefusingServer());

  await submitCode(5);
  expect(screen.getByText('15:00')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(lockoutDurationMs));
  expect(screen.getByLabelText('Access code')).toBeOnTheScreen();
});

test('a network failure is not a wrong code', async () => {
  const server = createRefusingServer();
  await renderCodeEntry(server);
  server.isReachable = false;
  await submitCode(5);
  server.isReachable = true;

  await submitCode();

  expect(screen.getByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
});

test("the server's lock is shown with its remaining time", async () => {
  const server = new InMemoryServer();
  const problem = { status: 429, code: 'code_locked', title: 'Locked', retryAfterSeconds: 125 };
  server.fail('post', '/auth/code', problem);
  await renderCodeEntry(server);

  await submitCode();

  expect(screen.getByText('2:05')).toBeOnTheScreen();
});

test('failures older than 15 minutes do not count', () => {
  const lockout = { failureTimesMs: [0, 1, 2, 3], lockedUntilMs: 0 };

  expect(addFailure(lockout, lockoutDurationMs).lockedUntilMs).toBe(0);
});

test('a clock that was set back does not lengthen the lock', async () => {
  await saveLockout(createLock(86_400_000));

  expect((await loadLockout(0)).lockedUntilMs).toBe(lockoutDurationMs);
});
