import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SyllabusTopic } from '@/api/schema';
import { Card, Ring, Text } from '@/components/ui';

export function SyllabusProgressCard({ topics }: { topics: SyllabusTopic[] }): ReactElement {
  const remainingTopics = topics.filter(({ coveredOn }) => !coveredOn);
  const coveredCount = topics.length - remainingTopics.length;
  const fraction = coveredCount / topics.length;
  const [nextTopic] = remainingTopics;
  return (
    <Card variant="outlined">
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="caption">Topics covered</Text>
          <Text variant="title">{`${coveredCount} of ${topics.length}`}</Text>
          <Text variant="caption" numberOfLines={2}>
            {nextTopic ? `Next: ${nextTopic.title}` : 'The whole syllabus is covered'}
          </Text>
        </View>
        <Ring fraction={fraction} label={`${Math.round(fraction * 100)}%`} />
      </View>
    </Card>
  );
}
