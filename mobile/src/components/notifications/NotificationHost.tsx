import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';

import { NotificationBanner } from './NotificationBanner';
import { useLessonOpener } from './useLessonOpener';

/** Shows the in-app banner, and opens the lesson of a tapped banner or system notification. */
export function NotificationHost(): ReactElement | null {
  const { pushGateway } = useServices();
  const { course } = useSession();
  const openLesson = useLessonOpener();

  useEffect(
    () => pushGateway.onOpen(({ target }) => target && openLesson(target)),
    [pushGateway, openLesson],
  );

  return course ? <NotificationBanner key={course.id} onOpen={openLesson} /> : null;
}
