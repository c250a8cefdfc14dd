import type { LessonDetail, LessonState } from '@/api/schema';

import { hasLessonEnded } from './lessons';

export interface AgendaSection {
  title: string;
  lessons: LessonDetail[];
}

export interface DayAgenda {
  featuredLesson?: LessonDetail;
  sections: AgendaSection[];
}

interface Viewer {
  membershipId: string;
  today: string;
  now: Date;
}

/** Arranges the lessons of `date`. Today also lists earlier lessons that are still in progress. */
export function arrangeDay(lessons: LessonDetail[], date: string, viewer: Viewer): DayAgenda {
  const isToday = date === viewer.today;
  const dayLessons = lessons.filter(({ summary }) => summary.date === date);
  const featuredLesson = isToday ? selectFeaturedLesson(dayLessons, viewer) : undefined;
  const selectByState = (state: LessonState): LessonDetail[] =>
    dayLessons.filter((lesson) => lesson !== featuredLesson && lesson.summary.state === state);
  const leftoverLessons = lessons.filter(
    ({ summary }) => isToday && summary.date < date && summary.state === 'inProgress',
  );
  const scheduledLessons = selectByState('scheduled');

  const sections = [
    { title: 'In progress', lessons: [...leftoverLessons, ...selectByState('inProgress')] },
    {
      title: isToday ? 'Later today' : 'Scheduled',
      lessons: scheduledLessons.filter((lesson) => !hasLessonEnded(lesson.summary, viewer.now)),
    },
    {
      title: 'Not started',
      lessons: scheduledLessons.filter((lesson) => hasLessonEnded(lesson.summary, viewer.now)),
    },
    { title: 'Finished', lessons: selectByState('done') },
    { title: 'Cancelled', lessons: selectByState('cancelled') },
  ];
  return { featuredLesson, sections: sections.filter((section) => section.lessons.length > 0) };
}

/** Returns the viewer's lesson in progress, or else the next one that no substitute has taken. */
function selectFeaturedLesson(lessons: LessonDetail[], viewer: Viewer): LessonDetail | undefined {
  const isOwn = ({ summary }: LessonDetail): boolean => summary.teacher.id === viewer.membershipId;
  return (
    lessons.find((lesson) => lesson.summary.state === 'inProgress' && isOwn(lesson)) ??
    lessons.find(
      (lesson) =>
        lesson.summary.state === 'scheduled' &&
        !hasLessonEnded(lesson.summary, viewer.now) &&
        (isOwn(lesson) || !lesson.summary.hasSubstitute),
    )
  );
}

/** `localTime` is HH:mm. */
export function getGreeting(localTime: string): string {
  if (localTime < '12:00') return 'Good morning';
  return localTime < '18:00' ? 'Good afternoon' : 'Good evening';
}
