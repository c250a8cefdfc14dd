import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { GroupDetail } from '@/api/schema';
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  ListScreen,
  SectionHeader,
  SegmentedControl,
} from '@/components/ui';
import { useGroup } from '@/hooks/useGroups';
import { useMoney } from '@/hooks/useMoney';
import { formatPercent } from '@/utils/percent';
import { groupSlotsByTime } from '@/utils/slots';
import { formatCount, joinDetails } from '@/utils/text';

import { EmptyGroup } from './EmptyGroup';
import { GroupDetailSkeleton, GroupHeading } from './GroupHeading';
import { GroupLinks } from './GroupLinks';
import { GroupMemberRow } from './GroupMemberRow';
import { GroupTotalsCard } from './GroupTotalsCard';
import { SlotPatternRow } from './SlotPatternRow';
import { useGroupArchive } from './useGroupArchive';

const sectionOptions = [
  { value: 'students', label: 'Students' },
  { value: 'teaching', label: 'Teaching' },
  { value: 'details', label: 'Details' },
] as const;

function hasFigures({ members, totals }: GroupDetail): boolean {
  const amounts = [totals.chargedMinor, totals.collectedMinor, totals.unpaidMinor];
  return members.length > 0 || amounts.some((amountMinor) => amountMinor !== 0);
}

export function GroupDetailScreen({ groupId }: { groupId: string }): ReactElement {
  const { formatMoney } = useMoney();
  const query = useGroup(groupId);
  const archive = useGroupArchive(groupId);
  const [section, setSection] = useState<(typeof sectionOptions)[number]['value']>('students');
  const group = query.data;

  const openEditor = (): void => router.push(`/admin/groups/${groupId}/edit`);
  const addStudents = (): void => router.push(`/admin/groups/${groupId}/edit?open=students`);
  const createStudent = (): void => router.push(`/admin/students/new?groupId=${groupId}`);

  const header = group && (
    <>
      <GroupHeading
        name={group.name}
        details={joinDetails(group.subject, `${formatMoney(group.monthlyFeeMinor)} a month`)}
      />
      {!group.isActive && <Banner tone="warning" icon="archive" message="This group is archived" />}
      {group.isActive && group.slots.length === 0 && (
        <Banner tone="warning" message="No schedule yet. Add weekly times." onPress={openEditor} />
      )}
      {hasFigures(group) && <GroupTotalsCard totals={group.totals} />}
      <SegmentedControl options={sectionOptions} value={section} onChange={setSection} />
      {section === 'students' && group.members.length > 0 && (
        <SectionHeader
          title={formatCount(group.members.length, 'student')}
          action={group.isActive ? { label: 'Add or remove', onPress: addStudents } : undefined}
        />
      )}
      {section === 'teaching' && <GroupLinks groupId={groupId} syllabus={group.syllabus} />}
      {section === 'details' && <GroupSetup group={group} />}
      {section === 'details' && group.isActive && (
        <Button
          label="Archive group"
          variant="danger"
          isLoading={archive.isSaving}
          onPress={() => void archive.archiveGroup(group)}
        />
      )}
    </>
  );

  const noStudents = group?.isActive ? (
    <EmptyGroup onChooseStudents={addStudents} onCreateStudent={createStudent} />
  ) : (
    <EmptyState icon="people" title="No students" message="Restoring the group brings them back." />
  );

  return (
    <ListScreen
      actions={
        group && <IconButton icon="create-outline" label="Edit group" onPress={openEditor} />
      }
      query={query}
      header={header}
      items={section === 'students' ? group?.members : []}
      keyExtractor={(member) => member.student.id}
      renderItem={(member) => <GroupMemberRow member={member} />}
      skeleton={<GroupDetailSkeleton />}
      empty={section === 'students' && noStudents}
      listFooter={
        section === 'students' &&
        group?.isActive &&
        group.members.length > 0 && (
          <Button label="New student" icon="add" variant="secondary" onPress={createStudent} />
        )
      }
      footer={
        group?.isActive === false && (
          <Button
            label="Restore group"
            isLoading={archive.isSaving}
            onPress={archive.restoreGroup}
          />
        )
      }
    />
  );
}

function GroupSetup({ group }: { group: GroupDetail }): ReactElement {
  return (
    <>
      <SectionHeader title="Teachers and shares" />
      <ListCard>
        {group.teachers.map(({ membershipId, displayName, shareBasisPoints }) => (
          <ListRow
            key={membershipId}
            leading={<Avatar name={displayName} />}
            title={displayName}
            value={formatPercent(shareBasisPoints)}
            hasChevron
            onPress={() => router.push(`/admin/teachers/${membershipId}`)}
          />
        ))}
      </ListCard>
      {group.slots.length > 0 && (
        <>
          <SectionHeader title="Weekly schedule" />
          <ListCard>
            {groupSlotsByTime(group.slots).map((pattern, index) => (
              <SlotPatternRow key={index} pattern={pattern} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
