import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NotificationHost } from '@/components/notifications/NotificationHost';
import { useSession } from '@/contexts/SessionContext';
import { useUnsyncedLessonsWarning } from '@/hooks/useUnsyncedLessonsWarning';

import { CourseTasks } from './CourseTasks';
import { getStackOptions } from './stackOptions';

/** When the stage changes, the guarded routes leave the history and `index` redirects. */
export function RootNavigator(): ReactElement {
  const { stage, course } = useSession();
  useUnsyncedLessonsWarning();
  return (
    <>
      <Stack screenOptions={getStackOptions}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
          <Stack.Screen name="code" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'choosingCourse'}>
          <Stack.Screen name="courses" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'admin'}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'teacher'}>
          <Stack.Screen name="teacher" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'admin' || stage === 'teacher'}>
          <Stack.Screen name="staff" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'portal'}>
          <Stack.Screen name="portal" />
        </Stack.Protected>
        <Stack.Protected guard={course !== undefined}>
          <Stack.Screen name="inbox" />
        </Stack.Protected>
      </Stack>
      {course && <CourseTasks key={course.id} />}
      <NotificationHost />
    </>
  );
}
