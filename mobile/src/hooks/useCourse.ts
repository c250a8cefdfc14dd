import { useState } from 'react';

import type { Account, Course, CourseMembership } from '@/api/schema';
import { useSession } from '@/contexts/SessionContext';
import { createCourseStorageKey } from '@/services/storageKeys';

export function useAccount(): Account {
  return useRetainedValue(useSession().account, 'account');
}

export function useCourse(): Course {
  return useRetainedValue(useSession().course, 'course');
}

/** For admin and teacher screens; an access code has no membership. */
export function useMembership(): CourseMembership {
  return useRetainedValue(useSession().membership, 'membership');
}

export function useIsAdmin(): boolean {
  return useSession().stage === 'admin';
}

export function useCourseStorageKey(name: string): string {
  return createCourseStorageKey(useAccount().id, useCourse().id, name);
}

/** An open sheet renders once more after its session has ended, so the last value is kept. */
function useRetainedValue<Value>(value: Value | undefined, name: string): Value {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) setRetainedValue(value);
  const result = value ?? retainedValue;
  if (result === undefined) throw new Error(`the session has no ${name}`);
  return result;
}
