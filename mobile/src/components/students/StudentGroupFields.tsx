import { Fragment, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { StudentDetail, StudentEnrollment } from '@/api/schema';
import { JoinFields } from '@/components/enrollments/JoinFields';
import { LeaveFields } from '@/components/enrollments/LeaveFields';
import { GroupPicker } from '@/components/groups/GroupPicker';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
  TextButton,
  type Tone,
  useDisclosure,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { createJoinChoice, createLeaveChoice } from '@/utils/enrollmentChoice';
import { describeEnrollmentDates, isOpenEnrollment } from '@/utils/enrollments';

import { discountSchema, type StudentControl } from './studentForm';

interface StudentGroupFieldsProps {
  control: StudentControl;
  student: StudentDetail | undefined;
}

/** The student's groups, with the joins and leaves that the save will make. */
export function StudentGroupFields({ control, student }: StudentGroupFieldsProps): ReactElement {
  const today = useToday();
  const picker = useDisclosure();
  const joins = useController({ control, name: 'pendingJoins' }).field;
  const leaves = useController({ control, name: 'pendingLeaves' }).field;
  const discountText = useWatch({ control, name: 'discountBasisPoints' });
  const discountBasisPoints = discountSchema.safeParse(discountText).data ?? 0;
  const enrollments = student?.enrollments.filter(isOpenEnrollment) ?? [];
  const groupIds = [...enrollments, ...joins.value].map(({ group }) => group.id);

  const renderEnrollment = (enrollment: StudentEnrollment): ReactElement => {
    const { id, group, startDate } = enrollment;
    const leave = leaves.value.find(({ enrollmentId }) => enrollmentId === id);
    const otherLeaves = leaves.value.filter((other) => other !== leave);
    if (!leave) {
      const newLeave = { ...createLeaveChoice(startDate, today), enrollmentId: id };
      return (
        <GroupCard
          key={id}
          name={group.name}
          status={describeEnrollmentDates(enrollment, today)}
          tone="accent"
          actionLabel="Leave"
          onAction={() => leaves.onChange([...otherLeaves, newLeave])}
        />
      );
    }
    return (
      <Fragment key={id}>
        <GroupCard
          name={group.name}
          status="Leaving"
          tone="danger"
          actionLabel="Keep"
          onAction={() => leaves.onChange(otherLeaves)}
        />
        <LeaveFields
          enrollment={enrollment}
          discountBasisPoints={student?.discountBasisPoints ?? 0}
          value={leave}
          onChange={(choice) => leaves.onChange([...otherLeaves, { ...leave, ...choice }])}
        />
      </Fragment>
    );
  };

  return (
    <>
      <SectionHeader title="Groups" action={{ label: 'Add group', onPress: picker.open }} />
      {groupIds.length === 0 && (
        <Text variant="caption">No group yet. Monthly fees start with the first one.</Text>
      )}
      {enrollments.map(renderEnrollment)}
      {joins.value.map((join) => (
        <Fragment key={join.group.id}>
          <GroupCard
            name={join.group.name}
            status="Joining"
            tone="success"
            actionLabel="Remove"
            onAction={() => joins.onChange(joins.value.filter((other) => other !== join))}
          />
          <JoinFields
            groupId={join.group.id}
            discountBasisPoints={discountBasisPoints}
            value={join}
            onChange={(choice) =>
              joins.onChange(
                joins.value.map((other) => (other === join ? { ...join, ...choice } : other)),
              )
            }
          />
        </Fragment>
      ))}
      <GroupPicker
        isOpen={picker.isOpen}
        excludedIds={groupIds}
        onSelect={(group) =>
          group && joins.onChange([...joins.value, { ...createJoinChoice(today), group }])
        }
        onClose={picker.close}
      />
    </>
  );
}

interface GroupCardProps {
  name: string;
  status: string;
  tone: Tone;
  actionLabel: string;
  onAction: () => void;
}

function GroupCard({ name, status, tone, actionLabel, onAction }: GroupCardProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="albums-outline" tone={tone} />}
        title={name}
        subtitle={status}
        trailing={
          <TextButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${name}`}
            onPress={onAction}
          />
        }
      />
    </ListCard>
  );
}
