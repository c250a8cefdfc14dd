import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { TeachingGroupDetail, TeachingGroupStudent } from '@/api/schema';
import {
  Avatar,
  Card,
  EmptyState,
  ListRow,
  ListScreen,
  SegmentedControl,
  StatRow,
} from '@/components/ui';
import { useTeachingGroup } from '@/hooks/useGroups';
import { formatRoundedPercent } from '@/utils/percent';
import { summarizeSlots } from '@/utils/slots';
import { joinDetails } from '@/utils/text';

import { GroupDetailSkeleton, GroupHeading } from './GroupHeading';
import { GroupLinks } from './GroupLinks';

const sectionOptions = [
  { value: 'roster', label: 'Roster' },
  { value: 'teaching', label: 'Teaching' },
] as const;

export function TeachingGroupScreen({ groupId }: { groupId: string }): ReactElement {
  const query = useTeachingGroup(groupId);
  const [section, setSection] = useState<(typeof sectionOptions)[number]['value']>('roster');
  const detail = query.data;
  return (
    <ListScreen
      query={query}
      header={
        detail && (
          <>
            <GroupOverview detail={detail} />
            <SegmentedControl options={sectionOptions} value={section} onChange={setSection} />
            {section === 'teaching' && <GroupLinks groupId={groupId} syllabus={detail.syllabus} />}
          </>
        )
      }
      items={section === 'roster' ? detail?.roster : []}
      keyExtractor={({ student }) => student.id}
      renderItem={(member) => <RosterRow groupId={groupId} member={member} />}
      skeleton={<GroupDetailSkeleton />}
      empty={
        section === 'roster' && (
          <EmptyState
            icon="people"
            title="No students yet"
            message="Your course's admin adds students to the group."
          />
        )
      }
    />
  );
}

function GroupOverview({ detail }: { detail: TeachingGroupDetail }): ReactElement {
  const { group, results } = detail;
  const attendance = results.attendanceBasisPoints;
  return (
    <>
      <GroupHeading
        name={group.name}
        details={joinDetails(group.subject, summarizeSlots(group.slots) || 'No schedule')}
      />
      <Card variant="outlined">
        <StatRow
          items={[
            { label: 'Students', value: group.studentCount },
            {
              label: 'Attendance',
              value: attendance === undefined ? '–' : formatRoundedPercent(attendance),
              color: 'success',
            },
            { label: 'Average', value: results.gradeAverage ?? '–', color: 'accent' },
          ]}
        />
      </Card>
    </>
  );
}

interface RosterRowProps {
  groupId: string;
  member: TeachingGroupStudent;
}

function RosterRow({ groupId, member }: RosterRowProps): ReactElement {
  const { student, isFrozen, results } = member;
  const { attendanceBasisPoints, gradeAverage } = results;
  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={joinDetails(
        isFrozen && 'Frozen this month',
        attendanceBasisPoints === undefined
          ? 'No lessons yet'
          : `${formatRoundedPercent(attendanceBasisPoints)} attended`,
      )}
      {...(gradeAverage !== undefined && { value: String(gradeAverage), valueCaption: 'average' })}
      hasChevron
      onPress={() => router.push(`/staff/students/${student.id}/progress?groupId=${groupId}`)}
    />
  );
}
