import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LessonDetail, LessonTopic } from '@/api/schema';
import {
  type Action,
  IconTile,
  ListCard,
  ListRow,
  type Option,
  OptionSheet,
  Text,
  useDisclosure,
} from '@/components/ui';
import { useIsAdmin, useMembership } from '@/hooks/useCourse';
import type { LessonChanges } from '@/hooks/useLessonChanges';
import { suggestNextTopic } from '@/utils/lessons';
import { joinDetails } from '@/utils/text';

import { NotesSheet } from './NotesSheet';

const NO_TOPIC = 'none';

interface TopicAndNotesCardProps {
  lesson: LessonDetail;
  topics: LessonTopic[];
  isEditable: boolean;
  changes: LessonChanges;
}

export function TopicAndNotesCard({
  lesson,
  topics,
  isEditable,
  changes,
}: TopicAndNotesCardProps): ReactElement {
  const topicSheet = useDisclosure();
  const notesSheet = useDisclosure();
  const topic = topics.find(({ id }) => id === lesson.topicId);
  const suggestedTopic = suggestNextTopic(topics);
  const { membershipId } = useMembership();
  // A substitute has access to the lesson, but not to the group's syllabus.
  const canEditSyllabus =
    useIsAdmin() || lesson.groupTeachers.some(({ id }) => id === membershipId);

  const getTopicAction = (): Action | undefined => {
    if (!isEditable) return undefined;
    if (topics.length > 0) return { label: topic ? 'Change' : 'Choose', onPress: topicSheet.open };
    if (!canEditSyllabus) return undefined;
    const syllabusPath = `/staff/groups/${lesson.summary.group.id}/syllabus`;
    return { label: 'Add topics', onPress: () => router.push(syllabusPath) };
  };
  const topicAction = getTopicAction();

  const describeTopic = (): string => {
    if (topic) return `Topic ${topics.indexOf(topic) + 1} of ${topics.length}`;
    if (topics.length === 0) return 'No syllabus yet';
    return isEditable && suggestedTopic ? `Next up: ${suggestedTopic.title}` : '';
  };
  const createOption = (option: LessonTopic): Option<string> => ({
    value: option.id,
    label: option.title,
    description: joinDetails(
      `Topic ${topics.indexOf(option) + 1}`,
      option.isCovered && 'Covered',
      option === suggestedTopic && 'Next up',
    ),
  });
  // Covered topics go last, so that the likely choice needs no scrolling late in a course.
  const options = [
    { value: NO_TOPIC, label: 'No topic' },
    ...topics.filter(({ isCovered }) => !isCovered).map(createOption),
    ...topics.filter(({ isCovered }) => isCovered).map(createOption),
  ];

  return (
    <>
      <ListCard>
        <ListRow
          title={topic?.title ?? 'No topic'}
          subtitle={describeTopic()}
          leading={<IconTile icon="book-outline" tone="accent" />}
          onPress={topicAction?.onPress}
          trailing={
            topicAction && (
              <Text variant="captionStrong" color="accent">
                {topicAction.label}
              </Text>
            )
          }
        />
        <ListRow
          title="Notes"
          subtitle={lesson.notes || (isEditable ? 'Add a note for this lesson' : 'No notes')}
          leading={<IconTile icon="create-outline" tone="info" />}
          onPress={isEditable || lesson.notes ? notesSheet.open : undefined}
          hasChevron={isEditable || lesson.notes !== ''}
        />
      </ListCard>
      <OptionSheet
        isOpen={topicSheet.isOpen}
        onClose={topicSheet.close}
        title="Topic covered"
        options={options}
        value={topic?.id ?? NO_TOPIC}
        onSelect={(value) => changes.setTopic(value === NO_TOPIC ? undefined : value)}
      />
      <NotesSheet
        isOpen={notesSheet.isOpen}
        onClose={notesSheet.close}
        notes={lesson.notes}
        onSave={isEditable ? changes.setNotes : undefined}
      />
    </>
  );
}
