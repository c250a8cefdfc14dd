import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PortalLesson } from '@/api/schema';
import { Card, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { formatTimeRange } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { describeStart } from './portalText';

export function NextLessonCard({ lesson }: { lesson: PortalLesson | undefined }): ReactElement {
  const today = useToday();
  if (!lesson) {
    return (
      <Card variant="hero">
        <View className="gap-0.5">
          <Text variant="heading">No lessons coming up</Text>
          <Text variant="caption">The next one appears here once it is scheduled.</Text>
        </View>
      </Card>
    );
  }

  const eyebrow =
    lesson.state === 'inProgress'
      ? joinDetails('In class now', formatTimeRange(lesson.startTime, lesson.durationMinutes))
      : joinDetails('Next lesson', describeStart(lesson, today));
  return (
    <Card variant="hero" onPress={() => router.push(`/portal/lessons/${lesson.id}`)}>
      <View className="gap-0.5">
        <Text variant="caption">{eyebrow}</Text>
        <Text variant="heading">{lesson.groupName}</Text>
        <Text variant="caption">
          {joinDetails(lesson.teacherName, lesson.topicTitle, lesson.movedFrom && 'Moved')}
        </Text>
      </View>
    </Card>
  );
}
