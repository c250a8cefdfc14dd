import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { SyllabusTopic } from '@/api/schema';
import { Icon, IconTile, ListRow, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { formatShortDate } from '@/utils/dates';
import { joinClassNames } from '@/utils/text';

interface TopicRowProps {
  topic: SyllabusTopic;
  /** The position in the syllabus, from 1. */
  number: number;
  isDragging: boolean;
  onDragStart: () => void;
  onPress: () => void;
}

export function TopicRow({
  topic,
  number,
  isDragging,
  onDragStart,
  onPress,
}: TopicRowProps): ReactElement {
  const today = useToday();
  const status = topic.coveredOn && `Covered ${formatShortDate(topic.coveredOn, today)}`;
  return (
    <View className="pb-2" testID={isDragging ? 'dragged-topic' : undefined}>
      <View
        className={joinClassNames(
          'flex-row rounded-control border pl-3',
          isDragging ? 'border-accent-text bg-surface' : 'border-transparent bg-card',
        )}
      >
        <View className="flex-1">
          <ListRow
            title={topic.title}
            subtitle={status}
            accessibilityLabel={`${number}. ${topic.title}. ${status ?? 'Not covered yet'}`}
            onPress={onPress}
            leading={
              topic.coveredOn ? (
                <IconTile icon="checkmark" tone="success" size={36} />
              ) : (
                <View className="min-h-9 min-w-9 items-center justify-center rounded-xl bg-surface">
                  <Text variant="captionStrong" color="muted">
                    {number}
                  </Text>
                </View>
              )
            }
          />
        </View>
        {/* A screen reader cannot drag; it uses the row's Move up and Move down instead. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-handle-${number}`}
          onPressIn={onDragStart}
          className="w-14 items-center justify-center"
        >
          <Icon name="reorder-two" size={24} color={isDragging ? 'accent' : 'muted'} />
        </Pressable>
      </View>
    </View>
  );
}
