import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { Interruption } from '@/services/session/SessionStore';

const messages: Record<Interruption, string> = {
  expired: 'It has been a while. Please sign in again.',
  revoked: 'Your access has ended. If you use a code, ask your course for a new one.',
  courseUnavailable: 'You no longer have access to that course.',
};

/** Says why the user was returned to this screen, when they did not ask for it. */
export function InterruptionBanner(): ReactElement | null {
  const { interruption } = useSession();
  return interruption ? <Banner tone="warning" message={messages[interruption]} /> : null;
}
