import type { ReactElement } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import type { SyllabusTopic } from '@/api/schema';
import { Text, triggerHaptic } from '@/components/ui';
import { spacing } from '@/theme/tokens';

import { TopicRow } from './TopicRow';

interface TopicListProps {
  topics: SyllabusTopic[];
  header: ReactElement;
  onMove: (fromIndex: number, toIndex: number) => void;
  onPressTopic: (topic: SyllabusTopic) => void;
}

export function TopicList({ topics, header, onMove, onPressTopic }: TopicListProps): ReactElement {
  return (
    <DraggableFlatList
      data={topics}
      keyExtractor={({ id }) => id}
      renderItem={({ item, drag, isActive }) => (
        <TopicRow
          topic={item}
          number={topics.indexOf(item) + 1}
          isDragging={isActive}
          onDragStart={drag}
          onPress={() => onPressTopic(item)}
        />
      )}
      onDragBegin={() => triggerHaptic('selection')}
      onDragEnd={({ from, to }) => onMove(from, to)}
      // Without it, the list's pan gesture takes the navigator's back swipe.
      activationDistance={8}
      ListHeaderComponent={<View className="pb-3.5">{header}</View>}
      ListFooterComponent={
        <Text variant="caption" align="center" className="px-4 pt-1.5">
          Drag a topic by its handle to reorder. A topic is ticked off when a finished lesson covers
          it.
        </Text>
      }
      containerStyle={{ flex: 1 }}
      style={{ height: '100%' }}
      contentContainerStyle={{
        paddingHorizontal: spacing.screenMargin,
        paddingBottom: spacing.screenMargin,
      }}
      showsVerticalScrollIndicator={false}
    />
  );
}
