import { useCallback } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { countUnsyncedLessons } from '@/services/lessonQueue/queueStorage';
import { formatCount } from '@/utils/text';

import { useSignOutWarning } from './useSignOut';

/** Reads the disk, because signing out also deletes the queues of courses that are not open. */
export function useUnsyncedLessonsWarning(): void {
  const accountId = useSession().account?.id;
  useSignOutWarning(
    useCallback(async () => {
      const lessonCount = accountId === undefined ? 0 : await countUnsyncedLessons(accountId);
      if (lessonCount === 0) return undefined;
      return `Your changes to ${formatCount(lessonCount, 'lesson')} haven't synced yet and will be lost.`;
    }, [accountId]),
  );
}
