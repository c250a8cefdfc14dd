import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LessonSummary } from '@/api/schema';
import { ListRow, Text } from '@/components/ui';
import { formatDuration } from '@/utils/dates';

interface LessonRowLayoutProps {
  lesson: LessonSummary;
  title?: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** A row that leads with the lesson's time and opens the lesson. */
export function LessonRowLayout({
  lesson,
  title = lesson.group.name,
  subtitle,
  trailing,
}: LessonRowLayoutProps): ReactElement {
  const isCancelled = lesson.state === 'cancelled';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isStruck={isCancelled}
      trailing={trailing}
      onPress={() => router.push(`/staff/lessons/${lesson.id}`)}
      leading={
        <View className="min-w-[46px]">
          <Text variant="strong" color={isCancelled ? 'muted' : 'text'}>
            {lesson.startTime}
          </Text>
          <Text variant="caption">{formatDuration(lesson.durationMinutes)}</Text>
        </View>
      }
    />
  );
}
