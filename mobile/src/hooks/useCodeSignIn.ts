import { useEffect, useRef, useState } from 'react';

import { ApiError, getErrorMessage, hasErrorCode } from '@/api/errors';
import { useSessionStore } from '@/contexts/SessionContext';
import {
  addFailure,
  type CodeLockout,
  createLock,
  emptyLockout,
  loadLockout,
  maxFailureCount,
  saveLockout,
} from '@/services/codeLockout';
import { getDeviceId } from '@/services/deviceId';
import { formatCount } from '@/utils/text';

export interface CodeSignInFailure {
  /** False for a failure that says nothing about the code, such as a network error. */
  isWrongCode: boolean;
  message: string;
}

interface CodeSignIn {
  /** False until the stored lockout has been read. */
  isReady: boolean;
  isSubmitting: boolean;
  /** Zero while code entry is not locked. */
  lockedSecondCount: number;
  /** Resolves to the failure to show, if any. */
  signIn: (code: string) => Promise<CodeSignInFailure | undefined>;
}

/** Signs in with an access code, and locks entry on this device after five wrong ones. */
export function useCodeSignIn(): CodeSignIn {
  const sessionStore = useSessionStore();
  const [lockout, setLockout] = useState<CodeLockout>();
  const [nowMs, setNowMs] = useState(Date.now);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isInFlightRef = useRef(false);
  const lockedSecondCount = Math.max(0, Math.ceil(((lockout?.lockedUntilMs ?? 0) - nowMs) / 1000));
  const isLocked = lockedSecondCount > 0;

  useEffect(() => {
    void loadLockout(Date.now()).then(setLockout);
  }, []);

  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isLocked]);

  function updateLockout(nextLockout: CodeLockout): void {
    setNowMs(Date.now());
    setLockout(nextLockout);
    void saveLockout(nextLockout);
  }

  function recordFailure(error: unknown): CodeSignInFailure | undefined {
    if (error instanceof ApiError && error.retryAfterSeconds !== undefined) {
      updateLockout(createLock(Date.now(), error.retryAfterSeconds * 1000));
      return undefined;
    }
    if (!hasErrorCode(error, 'code_invalid')) {
      return { isWrongCode: false, message: getErrorMessage(error) };
    }
    const nextLockout = addFailure(lockout ?? emptyLockout, Date.now());
    updateLockout(nextLockout);
    if (nextLockout.lockedUntilMs > 0) return undefined;
    const remainingCount = maxFailureCount - nextLockout.failureTimesMs.length;
    const remainingText = formatCount(remainingCount, 'try', 'tries');
    return { isWrongCode: true, message: `That code isn't right. ${remainingText} left.` };
  }

  async function signIn(code: string): Promise<CodeSignInFailure | undefined> {
    if (isInFlightRef.current) return undefined;
    isInFlightRef.current = true;
    setIsSubmitting(true);
    try {
      await sessionStore.signInWithCode(code, await getDeviceId());
      updateLockout(emptyLockout);
      return undefined;
    } catch (error) {
      return recordFailure(error);
    } finally {
      isInFlightRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { isReady: lockout !== undefined, isSubmitting, lockedSecondCount, signIn };
}
