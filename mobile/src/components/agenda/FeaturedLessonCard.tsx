import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LessonDetail, LessonTopic } from '@/api/schema';
import { Button, Card, Text, Touchable } from '@/components/ui';
import { formatTimeRange } from '@/utils/dates';
import { describeProgress, describeTimeToStart, suggestNextTopic } from '@/utils/lessons';
import { formatCount, joinDetails } from '@/utils/text';

import { StartLessonButton } from './StartLessonButton';
import { describeOpening } from './agendaText';

interface FeaturedLessonCardProps {
  lesson: LessonDetail;
  topics: LessonTopic[];
  now: Date;
}

export function FeaturedLessonCard({ lesson, topics, now }: FeaturedLessonCardProps): ReactElement {
  const { summary, roster } = lesson;
  const isInProgress = summary.state === 'inProgress';
  const nextTopic = suggestNextTopic(topics);
  const opening = describeOpening(lesson, now);
  const openLesson = (): void => router.push(`/staff/lessons/${summary.id}`);
  return (
    <Card variant="hero">
      <Touchable className="gap-1" onPress={openLesson}>
        <Text variant="caption">
          {joinDetails(
            isInProgress ? describeProgress(lesson, now) : describeTimeToStart(lesson, now),
            formatTimeRange(summary.startTime, summary.durationMinutes),
          )}
        </Text>
        <Text variant="title" numberOfLines={3}>
          {summary.group.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {isInProgress
            ? `${summary.markedCount} of ${formatCount(roster.length, 'student')} marked`
            : joinDetails(
                formatCount(roster.length, 'student'),
                summary.hasSubstitute && 'Substitute',
                nextTopic && `Next topic: ${nextTopic.title}`,
              )}
        </Text>
      </Touchable>
      {isInProgress ? (
        <Button label="Resume lesson" icon="play" variant="inverse" onPress={openLesson} />
      ) : (
        <StartLessonButton
          lesson={lesson}
          topics={topics}
          now={now}
          icon="play"
          variant="inverse"
        />
      )}
      {opening !== undefined && (
        <Text variant="caption" align="center" className="-my-1">
          {opening}
        </Text>
      )}
    </Card>
  );
}
