import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LessonDetail } from '@/api/schema';
import { Avatar, IconTile, ListCard, ListRow, TextButton, useDisclosure } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useIsAdmin } from '@/hooks/useCourse';
import { formatLongDate, formatShortDate, formatTimeRange } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { LessonTeacherSheet } from './LessonTeacherSheet';
import { useLessonAdminActions } from './useLessonAdminActions';

/** When the lesson is and who teaches it, with an admin's ways to change that. */
export function LessonDetailsCard({ lesson }: { lesson: LessonDetail }): ReactElement {
  const { summary } = lesson;
  const { movedFrom } = summary;
  const today = useToday();
  const isAdmin = useIsAdmin();
  const teacherSheet = useDisclosure();
  const { assignTeacher, cancelLesson, isSaving } = useLessonAdminActions(summary);
  const canReschedule = isAdmin && summary.state === 'scheduled';
  const canAssignTeacher = isAdmin && summary.state !== 'cancelled';

  return (
    <>
      <ListCard>
        <ListRow
          title={formatLongDate(summary.date)}
          subtitle={joinDetails(
            formatTimeRange(summary.startTime, summary.durationMinutes),
            summary.isExtra && 'Extra lesson',
            movedFrom &&
              `Moved from ${formatShortDate(movedFrom.date, today)}, ${movedFrom.startTime}`,
          )}
          leading={<IconTile icon="calendar-outline" tone="info" />}
          trailing={
            canReschedule && (
              <TextButton
                label="Move"
                onPress={() => router.push(`/admin/lessons/${summary.id}/move`)}
              />
            )
          }
        />
        <ListRow
          title={summary.teacher.name}
          subtitle={summary.hasSubstitute ? 'Substitute teacher' : 'Teacher'}
          leading={<Avatar name={summary.teacher.name} />}
          trailing={
            canAssignTeacher && (
              <TextButton
                label={canReschedule ? 'Substitute' : 'Change'}
                accessibilityLabel={canReschedule ? 'Substitute' : 'Change teacher'}
                disabled={isSaving}
                onPress={teacherSheet.open}
              />
            )
          }
        />
        {canReschedule && (
          <ListRow
            title="Cancel lesson"
            titleColor="danger"
            leading={<IconTile icon="close" tone="danger" />}
            onPress={cancelLesson}
          />
        )}
      </ListCard>
      {canAssignTeacher && (
        <LessonTeacherSheet
          isOpen={teacherSheet.isOpen}
          onClose={teacherSheet.close}
          title={canReschedule ? 'Who teaches this lesson?' : 'Who taught this lesson?'}
          lesson={lesson}
          onSelect={assignTeacher}
        />
      )}
    </>
  );
}
