import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { StudentDetail, StudentEnrollment } from '@/api/schema';
import {
  ActionSheet,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  type SheetAction,
  Text,
  useDisclosure,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonth } from '@/utils/dates';
import {
  describeEnrollmentDates,
  groupByMonth,
  isOpenEnrollment,
  listFrozenMonths,
} from '@/utils/enrollments';
import { joinDetails } from '@/utils/text';

function listActions(enrollment: StudentEnrollment, studentId: string): SheetAction[] {
  const open = (screen: string) => (): void =>
    router.push(`/admin/enrollments/${enrollment.id}/${screen}?studentId=${studentId}`);
  const actions: SheetAction[] = [
    {
      label: 'Open group',
      icon: 'albums-outline',
      onPress: () => router.push(`/admin/groups/${enrollment.group.id}`),
    },
    { label: 'Correct dates', icon: 'calendar-outline', onPress: open('dates') },
  ];
  if (!isOpenEnrollment(enrollment)) return actions;
  return [
    ...actions,
    { label: 'Transfer to another group', icon: 'swap-horizontal', onPress: open('transfer') },
    { label: 'Leave group', icon: 'exit-outline', isDestructive: true, onPress: open('leave') },
  ];
}

/** A student's current and past groups, and their frozen months. */
export function StudentGroupsSection({ student }: { student: StudentDetail }): ReactElement {
  const { formatMoney } = useMoney();
  const today = useToday();
  const sheet = useDisclosure();
  const [selected, setSelected] = useState<StudentEnrollment>();
  const openEnrollments = student.enrollments.filter(isOpenEnrollment);
  const pastEnrollments = student.enrollments.filter((enrollment) => !isOpenEnrollment(enrollment));
  const joinAction = student.isActive
    ? {
        label: 'Add to a group',
        onPress: () => router.push(`/admin/enrollments/new?studentId=${student.id}`),
      }
    : undefined;

  const renderEnrollment = (enrollment: StudentEnrollment): ReactElement => {
    const isOpen = isOpenEnrollment(enrollment);
    return (
      <ListRow
        key={enrollment.id}
        leading={<IconTile icon="albums-outline" tone={isOpen ? 'accent' : 'neutral'} />}
        title={enrollment.group.name}
        subtitle={describeEnrollmentDates(enrollment, today)}
        value={isOpen ? formatMoney(enrollment.monthlyChargeMinor) : undefined}
        valueCaption={isOpen ? 'a month' : undefined}
        hasChevron
        onPress={() => {
          setSelected(enrollment);
          sheet.open();
        }}
      />
    );
  };

  return (
    <>
      {openEnrollments.length > 0 ? (
        <>
          <SectionHeader title="Groups" action={joinAction} />
          <ListCard>{openEnrollments.map(renderEnrollment)}</ListCard>
        </>
      ) : (
        <EmptyState
          icon="albums"
          title="Not in a group"
          message="A group gives the student lessons and a monthly fee."
          secondaryAction={joinAction}
        />
      )}
      {student.enrollments.length > 0 && <FrozenMonthList student={student} />}
      {pastEnrollments.length > 0 && (
        <>
          <SectionHeader title="Past groups" />
          <ListCard>{pastEnrollments.map(renderEnrollment)}</ListCard>
        </>
      )}
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={selected?.group.name ?? ''}
        subtitle={selected && describeEnrollmentDates(selected, today)}
        actions={selected ? listActions(selected, student.id) : []}
      />
    </>
  );
}

function FrozenMonthList({ student }: { student: StudentDetail }): ReactElement {
  const frozenMonths = groupByMonth(listFrozenMonths(student.enrollments));
  const path = `/admin/students/${student.id}`;
  return (
    <>
      <SectionHeader
        title="Frozen months"
        action={{ label: 'Freeze a month', onPress: () => router.push(`${path}/freeze`) }}
      />
      {frozenMonths.length === 0 ? (
        <Text variant="caption">None. A frozen month has no fee and no lessons.</Text>
      ) : (
        <ListCard>
          {frozenMonths.map(({ month, groups }) => (
            <ListRow
              key={month}
              leading={<IconTile icon="snow" tone="info" />}
              title={formatMonth(month)}
              subtitle={joinDetails(...groups.map(({ name }) => name))}
              value="Unfreeze"
              valueColor="accent"
              onPress={() => router.push(`${path}/unfreeze?month=${month}`)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
