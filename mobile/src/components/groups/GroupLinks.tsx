import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { GroupSyllabusProgress } from '@/api/schema';
import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useIsAdmin } from '@/hooks/useCourse';
import { formatCount } from '@/utils/text';

interface GroupLinksProps {
  groupId: string;
  syllabus: GroupSyllabusProgress;
}

export function SyllabusRow({ groupId, syllabus }: GroupLinksProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon="list-outline" tone="warning" />}
      title="Syllabus"
      subtitle={
        syllabus.topicCount === 0
          ? 'No topics yet'
          : `${syllabus.coveredCount} of ${formatCount(syllabus.topicCount, 'topic')} covered`
      }
      hasChevron
      onPress={() => router.push(`/staff/groups/${groupId}/syllabus`)}
    />
  );
}

/** The other screens of a group that the user's role can open. */
export function GroupLinks({ groupId, syllabus }: GroupLinksProps): ReactElement {
  const isAdmin = useIsAdmin();
  return (
    <ListCard>
      {isAdmin && (
        <ListRow
          leading={<IconTile icon="calendar-outline" tone="success" />}
          title="Schedule"
          subtitle="Move, cancel or add a lesson"
          hasChevron
          onPress={() => router.push(`/admin/schedule?groupId=${groupId}`)}
        />
      )}
      <ListRow
        leading={<IconTile icon="checkmark-done-outline" tone="info" />}
        title="Past lessons"
        subtitle="Attendance, grades and notes"
        hasChevron
        onPress={() => router.push(`/staff/groups/${groupId}/lessons`)}
      />
      <SyllabusRow groupId={groupId} syllabus={syllabus} />
      <ListRow
        leading={<IconTile icon="ribbon-outline" tone="accent" />}
        title="Exams"
        subtitle="Scores and averages"
        hasChevron
        onPress={() => router.push(`/staff/groups/${groupId}/exams`)}
      />
      {isAdmin && (
        <ListRow
          leading={<IconTile icon="key-outline" tone="success" />}
          title="Access codes"
          subtitle="For the whole group at once"
          hasChevron
          onPress={() => router.push(`/admin/groups/${groupId}/codes`)}
        />
      )}
      <ListRow
        leading={<IconTile icon="document-text-outline" tone="info" />}
        title="Reports"
        subtitle="As PDF or Excel"
        hasChevron
        onPress={() => router.push(`/staff/reports?groupId=${groupId}`)}
      />
    </ListCard>
  );
}
