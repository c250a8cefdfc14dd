import { Fragment, type ReactElement } from 'react';

import type { LessonAgenda, LessonDetail, LessonTopic } from '@/api/schema';
import { EmptyState, ListCard, SectionHeader } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useCourse';
import { getGroupTopics } from '@/hooks/useLessons';
import { arrangeDay } from '@/utils/agenda';
import { formatLongDate } from '@/utils/dates';

import { AgendaRow } from './AgendaRow';
import { FeaturedLessonCard } from './FeaturedLessonCard';

interface AgendaDayProps {
  agenda: LessonAgenda;
  date: string;
  onSelectDate: (date: string) => void;
}

export function AgendaDay({ agenda, date, onSelectDate }: AgendaDayProps): ReactElement {
  const today = useToday();
  const now = useNow();
  const { membershipId } = useMembership();
  const isToday = date === today;
  const { featuredLesson, sections } = arrangeDay(agenda.lessons, date, {
    membershipId,
    today,
    now,
  });
  const getTopics = (lesson: LessonDetail): LessonTopic[] =>
    getGroupTopics(agenda, lesson.summary.group.id);
  const nextLesson = agenda.lessons.find(
    ({ summary }) => summary.date > date && summary.date >= today && summary.state === 'scheduled',
  )?.summary;

  return (
    <>
      {!isToday && (
        <SectionHeader
          title={formatLongDate(date)}
          action={{ label: 'Back to today', onPress: () => onSelectDate(today) }}
        />
      )}
      {featuredLesson && (
        <FeaturedLessonCard lesson={featuredLesson} topics={getTopics(featuredLesson)} now={now} />
      )}
      {sections.map(({ title, lessons }) => (
        <Fragment key={title}>
          {isToday && <SectionHeader title={title} />}
          <ListCard>
            {lessons.map((lesson) => (
              <AgendaRow
                key={lesson.summary.id}
                lesson={lesson}
                topics={getTopics(lesson)}
                now={now}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {!featuredLesson && sections.length === 0 && (
        <EmptyState
          icon="cafe"
          title={isToday ? 'No lessons today' : 'No lessons on this day'}
          message={
            nextLesson
              ? `Next is ${nextLesson.group.name} on ${formatLongDate(nextLesson.date)} at ${nextLesson.startTime}.`
              : "Lessons appear here from your groups' weekly schedules."
          }
          secondaryAction={
            nextLesson && { label: 'Show that day', onPress: () => onSelectDate(nextLesson.date) }
          }
        />
      )}
    </>
  );
}
