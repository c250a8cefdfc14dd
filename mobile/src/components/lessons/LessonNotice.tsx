import type { ComponentProps, ReactElement } from 'react';

import type { LessonDetail } from '@/api/schema';
import { Banner } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useIsAdmin } from '@/hooks/useCourse';
import { formatDate } from '@/utils/dates';
import { getOpeningTime, getStartWindowPhase, isEditWindowOpen } from '@/utils/lessons';
import { joinDetails } from '@/utils/text';

type Notice = ComponentProps<typeof Banner>;

interface Viewer {
  now: Date;
  today: string;
  isAdmin: boolean;
}

/** Explains the start window, the edit window or a cancellation. */
export function LessonNotice({
  lesson,
  now,
}: {
  lesson: LessonDetail;
  now: Date;
}): ReactElement | null {
  const notice = selectNotice(lesson, { now, today: useToday(), isAdmin: useIsAdmin() });
  return notice ? <Banner {...notice} /> : null;
}

function selectNotice(lesson: LessonDetail, viewer: Viewer): Notice | undefined {
  switch (lesson.summary.state) {
    case 'scheduled':
      return selectStartNotice(lesson, viewer);
    case 'done':
      return selectEditNotice(lesson, viewer);
    case 'cancelled':
      return {
        tone: 'neutral',
        message: lesson.closedRangeTitle
          ? `The course is closed for ${lesson.closedRangeTitle}.`
          : 'An admin cancelled this lesson.',
      };
    case 'inProgress':
      return undefined;
  }
}

function selectStartNotice(
  lesson: LessonDetail,
  { now, today, isAdmin }: Viewer,
): Notice | undefined {
  switch (getStartWindowPhase(lesson, now)) {
    case 'early':
      return {
        icon: 'time',
        title: joinDetails(
          `Opens at ${getOpeningTime(lesson)}`,
          lesson.summary.date !== today && formatDate(lesson.summary.date, today),
        ),
        message: 'A lesson can be started from 30 minutes before it until the end of its day.',
      };
    case 'closed':
      return {
        tone: 'warning',
        title: 'Nobody started this lesson',
        message: isAdmin
          ? 'Record it if it took place, or cancel it.'
          : 'Its day is over. If it took place, ask an admin to record it.',
      };
    case 'open':
      return undefined;
  }
}

function selectEditNotice(
  lesson: LessonDetail,
  { now, today, isAdmin }: Viewer,
): Notice | undefined {
  if (isAdmin) return undefined;
  if (!isEditWindowOpen(lesson, now)) {
    return {
      tone: 'neutral',
      icon: 'lock-closed',
      message: 'This lesson finished more than 7 days ago. Only an admin can change it now.',
    };
  }
  return {
    icon: 'create',
    message: lesson.editWindow
      ? `You can edit this lesson until ${formatDate(lesson.editWindow.closingDate, today)}.`
      : 'You can edit this lesson for 7 days after it syncs.',
  };
}
