import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { flattenPages } from '@/api/paging';
import type { SalaryEntry, SalaryLesson } from '@/api/schema';
import {
  Button,
  EmptyState,
  ListScreen,
  MonthNavigator,
  SectionHeader,
  SegmentedControl,
  SkeletonList,
} from '@/components/ui';
import { useCurrentMonth } from '@/hooks/useClock';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSalaryBreakdown, useSalaryEntries } from '@/hooks/useSalaries';

import { PayoutList } from './PayoutList';
import { PayslipButton } from './PayslipButton';
import { SalaryEntryRow, SalaryLessonRow } from './SalaryBasisRows';
import { SalaryGroupTotals } from './SalaryGroupTotals';
import { SalaryOpenMonths } from './SalaryOpenMonths';
import { SalarySkeleton } from './SalarySkeleton';
import { SalarySummaryCard } from './SalarySummaryCard';
import { TeacherLink } from './TeacherLink';

interface SalaryBreakdownScreenProps {
  membershipId: string;
  initialMonth?: string;
}

type Basis = 'payments' | 'lessons';

const basisOptions = [
  { value: 'payments', label: 'Payments' },
  { value: 'lessons', label: 'Lessons' },
] as const;

const emptyStates = {
  payments: (
    <EmptyState
      icon="cash"
      title="No payments in this month"
      message="Each payment that credits this teacher is listed here."
    />
  ),
  lessons: (
    <EmptyState
      icon="school"
      title="No lessons in this month"
      message="A lesson counts once it is finished."
    />
  ),
};

export function SalaryBreakdownScreen({
  membershipId,
  initialMonth,
}: SalaryBreakdownScreenProps): ReactElement {
  const currentMonth = useCurrentMonth();
  const isOnline = useIsOnline();
  const [month, setMonth] = useState(initialMonth ?? currentMonth);
  const [chosenBasis, setChosenBasis] = useState<Basis>();
  const breakdownQuery = useSalaryBreakdown(membershipId, month);
  const entriesQuery = useSalaryEntries(membershipId, month);

  const breakdown = breakdownQuery.data;
  const salary = breakdown?.salary;
  const basis = chosenBasis ?? (salary?.terms.mode === 'perLesson' ? 'lessons' : 'payments');
  const showsEntries = breakdown !== undefined && basis === 'payments';

  return (
    <ListScreen<SalaryEntry | SalaryLesson>
      title="Salary"
      actions={<PayslipButton membershipId={membershipId} month={month} />}
      offlineMessage={CONNECTION_REQUIRED_MESSAGE}
      query={showsEntries ? entriesQuery : breakdownQuery}
      onRefresh={() => Promise.all([breakdownQuery.refetch(), entriesQuery.refetch()])}
      items={showsEntries ? flattenPages(entriesQuery.data) : breakdown?.lessons}
      keyExtractor={(item) => item.id}
      renderItem={(item) =>
        salary &&
        ('paymentId' in item ? (
          <SalaryEntryRow entry={item} teacherName={salary.teacher.name} />
        ) : (
          <SalaryLessonRow lesson={item} terms={salary.terms} />
        ))
      }
      skeleton={breakdown ? <SkeletonList /> : <SalarySkeleton />}
      empty={emptyStates[basis]}
      header={
        <>
          <TeacherLink membershipId={membershipId} />
          <MonthNavigator month={month} onChange={setMonth} maxMonth={currentMonth} />
          {breakdown && (
            <>
              <SalarySummaryCard salary={breakdown.salary} />
              <PayoutList payouts={breakdown.payouts} />
              <SalaryOpenMonths {...breakdown} onSelectMonth={setMonth} />
              <SalaryGroupTotals {...breakdown} />
              <SectionHeader title="Every entry" />
              <SegmentedControl options={basisOptions} value={basis} onChange={setChosenBasis} />
            </>
          )}
        </>
      }
      footer={
        <Button
          label="Record payout"
          variant={salary && salary.remainingMinor <= 0 ? 'secondary' : 'primary'}
          disabled={!isOnline || !breakdown}
          onPress={() => router.push(`/admin/salaries/${membershipId}/payout?month=${month}`)}
        />
      }
    />
  );
}
