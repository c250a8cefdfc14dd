import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/contexts/SessionContext';
import type { SessionStage } from '@/services/session/profile';

const homePaths: Record<SessionStage, string> = {
  signedOut: '/welcome',
  choosingCourse: '/courses',
  admin: '/admin/home',
  teacher: '/teacher/today',
  portal: '/portal/home',
};

export function HomeRedirect(): ReactElement {
  return <Redirect href={homePaths[useSession().stage]} />;
}
