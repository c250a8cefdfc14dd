import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { SyllabusTopic } from '@/api/schema';
import {
  ActionSheet,
  Button,
  EmptyState,
  hasBlockingError,
  QueryView,
  Screen,
  SkeletonCard,
  SkeletonList,
  useConfirm,
  useToast,
  type SheetAction,
} from '@/components/ui';
import { useSyllabus } from '@/hooks/useSyllabus';
import { moveItem } from '@/utils/syllabus';

import { AddTopicsSheet } from './AddTopicsSheet';
import { RenameTopicSheet } from './RenameTopicSheet';
import { SyllabusProgressCard } from './SyllabusProgressCard';
import { TopicList } from './TopicList';

export function SyllabusScreen({ groupId }: { groupId: string }): ReactElement {
  const { query, topics, addTopics, renameTopic, deleteTopic, reorderTopics } =
    useSyllabus(groupId);
  const confirm = useConfirm();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState<'add' | 'actions' | 'rename'>();
  const [selectedTopic, setSelectedTopic] = useState<SyllabusTopic>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const showError = (error: unknown): void => toast.showError(getErrorMessage(error));
  const hasTopics = topics.length > 0 && !hasBlockingError(query);
  const addAction = {
    label: 'Add topics',
    icon: 'add',
    onPress: () => setOpenSheet('add'),
  } as const;

  const moveTopic = (fromIndex: number, toIndex: number): void => {
    if (fromIndex !== toIndex) reorderTopics(moveItem(topics, fromIndex, toIndex)).catch(showError);
  };

  const confirmDeletion = async (topic: SyllabusTopic): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Delete “${topic.title}”?`,
      message: topic.coveredOn
        ? 'The lessons that covered it will have no topic. Their attendance and grades stay.'
        : 'It is removed from this syllabus.',
      confirmLabel: 'Delete topic',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTopic(topic.id);
    toast.showSuccess('Topic deleted');
  };

  const buildActions = (topic: SyllabusTopic): SheetAction[] => {
    const index = topics.findIndex(({ id }) => id === topic.id);
    const actions: (SheetAction | false)[] = [
      { label: 'Rename', icon: 'create-outline', onPress: () => setOpenSheet('rename') },
      index > 0 && {
        label: 'Move up',
        icon: 'arrow-up',
        onPress: () => moveTopic(index, index - 1),
      },
      index >= 0 &&
        index < topics.length - 1 && {
          label: 'Move down',
          icon: 'arrow-down',
          onPress: () => moveTopic(index, index + 1),
        },
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void confirmDeletion(topic).catch(showError),
      },
    ];
    return actions.filter((action) => action !== false);
  };

  return (
    <>
      <Screen
        title="Syllabus"
        eyebrow={query.data?.group.name}
        isScrollable={!hasTopics}
        onRefresh={query.refetch}
        offlineMessage="You are offline. Connect to change the syllabus."
        footer={hasTopics && <Button {...addAction} />}
      >
        {hasTopics ? (
          <TopicList
            topics={topics}
            header={<SyllabusProgressCard topics={topics} />}
            onMove={moveTopic}
            onPressTopic={(topic) => {
              setSelectedTopic(topic);
              setOpenSheet('actions');
            }}
          />
        ) : (
          <QueryView
            query={query}
            skeleton={
              <View className="gap-3.5">
                <SkeletonCard height={112} />
                <SkeletonList rowCount={6} />
              </View>
            }
          >
            {() => (
              <EmptyState
                icon="list"
                title="Plan the first topics"
                message="Type them or paste a list. Each is ticked off when a lesson covers it."
                action={addAction}
              />
            )}
          </QueryView>
        )}
      </Screen>
      <AddTopicsSheet isOpen={openSheet === 'add'} onClose={closeSheet} onAdd={addTopics} />
      {selectedTopic && (
        <>
          <ActionSheet
            isOpen={openSheet === 'actions'}
            onClose={closeSheet}
            title={selectedTopic.title}
            actions={buildActions(selectedTopic)}
          />
          <RenameTopicSheet
            key={selectedTopic.id}
            isOpen={openSheet === 'rename'}
            onClose={closeSheet}
            title={selectedTopic.title}
            onRename={(title) => renameTopic(selectedTopic.id, title)}
          />
        </>
      )}
    </>
  );
}
