/** The device's count of wrong access codes. The server enforces the same limit independently. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export const maxFailureCount = 5;
export const lockoutDurationMs = 15 * 60 * 1000;

const storageKey = 'device/codeLockout';

const lockoutSchema = z.object({ failureTimesMs: z.array(z.number()), lockedUntilMs: z.number() });

export type CodeLockout = z.infer<typeof lockoutSchema>;

export const emptyLockout: CodeLockout = { failureTimesMs: [], lockedUntilMs: 0 };

export function createLock(nowMs: number, durationMs = lockoutDurationMs): CodeLockout {
  return { failureTimesMs: [], lockedUntilMs: nowMs + durationMs };
}

/** Adds a failure. The fifth within `lockoutDurationMs` starts a lock. */
export function addFailure(lockout: CodeLockout, nowMs: number): CodeLockout {
  const recentTimesMs = lockout.failureTimesMs.filter(
    (timeMs) => nowMs - timeMs < lockoutDurationMs,
  );
  const failureTimesMs = [...recentTimesMs, nowMs];
  return failureTimesMs.length < maxFailureCount
    ? { failureTimesMs, lockedUntilMs: 0 }
    : createLock(nowMs);
}

/** Unreadable data counts as no failures. A clock that was set back does not lengthen a lock. */
export async function loadLockout(nowMs: number): Promise<CodeLockout> {
  try {
    const lockout = lockoutSchema.parse(JSON.parse((await AsyncStorage.getItem(storageKey)) ?? ''));
    if (lockout.lockedUntilMs <= nowMs + lockoutDurationMs) return lockout;
    const shortenedLock = createLock(nowMs);
    await saveLockout(shortenedLock);
    return shortenedLock;
  } catch {
    return emptyLockout;
  }
}

export function saveLockout(lockout: CodeLockout): Promise<void> {
  return AsyncStorage.setItem(storageKey, JSON.stringify(lockout));
}
