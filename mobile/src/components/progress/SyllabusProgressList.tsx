import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ProgressSyllabus } from '@/api/schema';
import { ListCard, ProgressBar, Text } from '@/components/ui';
import { formatCount } from '@/utils/text';

export function SyllabusProgressList({
  syllabuses,
}: {
  syllabuses: readonly ProgressSyllabus[];
}): ReactElement {
  return (
    <ListCard>
      {syllabuses.map(({ group, coveredCount, topicCount, nextTopicTitle }) => (
        <View key={group.id} className="gap-2 py-3.5">
          <View className="flex-row items-center gap-3">
            <Text variant="label" numberOfLines={2} className="flex-1">
              {group.name}
            </Text>
            <Text variant="caption">
              {coveredCount} of {formatCount(topicCount, 'topic')}
            </Text>
          </View>
          <ProgressBar
            fraction={coveredCount / topicCount}
            tone="accent"
            label={`Topics covered in ${group.name}`}
          />
          <Text variant="caption">
            {nextTopicTitle ? `Next: ${nextTopicTitle}` : 'All topics are covered'}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}
