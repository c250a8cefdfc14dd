import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Teacher, TeacherDetail, TeacherSalaryPeriod } from '@/api/schema';
import { roleLabels } from '@/components/accounts/roleLabels';
import { RunningTotalNote } from '@/components/salaries/RunningTotalNote';
import { SalarySummaryCard } from '@/components/salaries/SalarySummaryCard';
import {
  Avatar,
  Banner,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useCurrentMonth } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { useSalaryBreakdown } from '@/hooks/useSalaries';
import { useTeacher } from '@/hooks/useTeachers';
import { formatMonth } from '@/utils/dates';
import { formatPercent } from '@/utils/percent';
import { describeSalaryTerms } from '@/utils/salaries';
import { joinDetails } from '@/utils/text';

import { useTeacherAccess } from './useTeacherAccess';

export function TeacherDetailScreen({ membershipId }: { membershipId: string }): ReactElement {
  const query = useTeacher(membershipId);
  const salaryQuery = useSalaryBreakdown(membershipId, useCurrentMonth());
  const salaryCard = (
    <QueryView query={salaryQuery} skeleton={<SkeletonCard height={190} />}>
      {({ salary }) => (
        <SalarySummaryCard salary={salary}>
          <RunningTotalNote salary={salary} />
          <Button
            label="Salary breakdown"
            variant="secondary"
            size="small"
            onPress={() => router.push(`/admin/salaries/${membershipId}?month=${salary.month}`)}
          />
        </SalarySummaryCard>
      )}
    </QueryView>
  );
  return (
    <Screen
      actions={
        query.data && (
          <IconButton
            icon="create-outline"
            label="Edit teacher"
            onPress={() => router.push(`/admin/teachers/${membershipId}/edit`)}
          />
        )
      }
      onRefresh={() => Promise.all([query.refetch(), salaryQuery.refetch()])}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={250} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(detail) => <TeacherSections detail={detail} salaryCard={salaryCard} />}
      </QueryView>
    </Screen>
  );
}

interface TeacherSectionsProps {
  detail: TeacherDetail;
  salaryCard: ReactElement;
}

function TeacherSections({ detail, salaryCard }: TeacherSectionsProps): ReactElement {
  const { teacher, salaryPeriods } = detail;
  const access = useTeacherAccess(teacher);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={teacher.displayName} size={60} />
        <View className="flex-1">
          <Text variant="heading" accessibilityRole="header">
            {teacher.displayName}
          </Text>
          <Text variant="caption">{joinDetails(roleLabels[teacher.role], teacher.email)}</Text>
        </View>
      </View>
      {!teacher.isActive && (
        <Banner
          tone="warning"
          title="Deactivated"
          message="No access to the course. Old debts still credit them."
        />
      )}
      {teacher.isActive && !teacher.hasSignedIn && (
        <Banner
          icon="mail"
          message="Has not signed in yet"
          action={{ label: 'Invite again', onPress: access.resendInvitation }}
        />
      )}
      {salaryCard}
      <TeacherGroups teacher={teacher} />
      <SalaryPeriods periods={salaryPeriods} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar-outline" tone="success" />}
          title="Schedule"
          subtitle="Their lessons by day and week"
          hasChevron
          onPress={() => router.push(`/admin/schedule?teacherId=${teacher.id}`)}
        />
        <ListRow
          leading={<IconTile icon="time-outline" tone="accent" />}
          title="Activity"
          subtitle="Changes by them or about them"
          hasChevron
          onPress={() => router.push(`/admin/activity?membershipId=${teacher.id}`)}
        />
      </ListCard>
      <Button
        label={teacher.isActive ? 'Deactivate' : 'Reactivate'}
        variant={teacher.isActive ? 'danger' : 'primary'}
        isLoading={access.isSaving}
        onPress={teacher.isActive ? access.deactivateTeacher : access.reactivateTeacher}
      />
    </>
  );
}

function TeacherGroups({ teacher }: { teacher: Teacher }): ReactElement {
  return (
    <>
      <SectionHeader title="Groups" />
      <ListCard>
        {teacher.groups.length === 0 && (
          <ListRow
            leading={<IconTile icon="albums-outline" tone="neutral" />}
            title="No groups"
            subtitle="Teachers are assigned in a group's editor"
          />
        )}
        {teacher.groups.map((group) => (
          <ListRow
            key={group.id}
            leading={<Avatar name={group.name} shape="tile" />}
            title={group.name}
            subtitle={`${formatPercent(group.shareBasisPoints)} share`}
            hasChevron
            onPress={() => router.push(`/admin/groups/${group.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function describePeriod({ fromMonth, toMonth }: TeacherSalaryPeriod): string {
  if (!fromMonth) return toMonth ? `Until ${formatMonth(toMonth)}` : 'From the start';
  if (!toMonth) return `From ${formatMonth(fromMonth)}`;
  if (fromMonth === toMonth) return formatMonth(fromMonth);
  return `${formatMonth(fromMonth)} to ${formatMonth(toMonth)}`;
}

function SalaryPeriods({ periods }: { periods: TeacherSalaryPeriod[] }): ReactElement | null {
  const { currency } = useMoney();
  if (periods.length === 0) return null;
  return (
    <>
      <SectionHeader title="Salary terms" />
      <ListCard>
        {periods.map((period) => (
          <ListRow
            key={period.fromMonth ?? 'initial'}
            leading={<IconTile icon="wallet-outline" tone="warning" />}
            title={describeSalaryTerms(period.terms, currency)}
            subtitle={describePeriod(period)}
          />
        ))}
      </ListCard>
    </>
  );
}
