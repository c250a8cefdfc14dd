import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { flattenPages } from '@/api/paging';
import {
  CardList,
  EmptyState,
  type QueryState,
  requestNextPage,
  SectionHeader,
  SkeletonCard,
  SkeletonList,
} from '@/components/ui';
import { useCarriedDebts, useDebts } from '@/hooks/useDebts';
import { useMoney } from '@/hooks/useMoney';

import { CarriedDebtRow, DebtMonthRow, MonthDebtorRow, ShowMoreRow } from './DebtListRows';
import { DebtReminderSheet } from './DebtReminderSheet';
import { type DebtRow, listDebtRows } from './debtRows';
import { DebtTotalCard } from './DebtTotalCard';

interface MonthSelection {
  /** Undefined selects the newest month with debt. */
  month?: string;
  disclosure: 'closed' | 'firstRows' | 'allRows';
}

export function DebtsSection(): ReactElement {
  const { formatMoney } = useMoney();
  const [selection, setSelection] = useState<MonthSelection>({ disclosure: 'firstRows' });
  const [remindedStudentId, setRemindedStudentId] = useState<string>();
  const debtsQuery = useDebts(selection.month);
  const carriedQuery = useCarriedDebts();
  const summary = debtsQuery.data?.pages[0];
  const selectedMonth = selection.month ?? summary?.month;
  const carriedDebts = flattenPages(carriedQuery.data);

  const rows =
    summary &&
    carriedDebts &&
    listDebtRows({
      months: summary.months,
      openMonth: selection.disclosure === 'closed' ? undefined : selectedMonth,
      debtors: summary.month === selectedMonth ? (flattenPages(debtsQuery.data) ?? []) : [],
      showsAllDebtors: selection.disclosure === 'allRows',
      carriedDebts,
    });

  // Scrolling to the end pages the carried debts, which come last. A month has its own button.
  const listQuery: QueryState = {
    data: rows,
    error: debtsQuery.error ?? carriedQuery.error,
    refetch: () => Promise.all([debtsQuery.refetch(), carriedQuery.refetch()]),
    isFetching: carriedQuery.isFetching,
    hasNextPage: carriedQuery.hasNextPage,
    isFetchingNextPage: carriedQuery.isFetchingNextPage,
    fetchNextPage: carriedQuery.fetchNextPage,
  };

  const toggleMonth = (month: string, isOpen: boolean): void => {
    setSelection({
      month: month === selectedMonth ? selection.month : month,
      disclosure: isOpen ? 'closed' : 'firstRows',
    });
  };
  const showMoreDebtors = (): void => {
    if (selection.disclosure === 'allRows') requestNextPage(debtsQuery);
    else setSelection({ ...selection, disclosure: 'allRows' });
  };

  const renderRow = (row: DebtRow): ReactElement => {
    switch (row.type) {
      case 'month':
        return (
          <DebtMonthRow
            debtMonth={row.debtMonth}
            isOpen={row.isOpen}
            onPress={() => toggleMonth(row.debtMonth.month, row.isOpen)}
          />
        );
      case 'debtor':
        return <MonthDebtorRow debtor={row.debtor} onRemind={setRemindedStudentId} />;
      case 'more':
        return (
          <ShowMoreRow
            hiddenCount={row.hiddenCount}
            isLoading={debtsQuery.isPlaceholderData || debtsQuery.isFetchingNextPage}
            onPress={showMoreDebtors}
          />
        );
      case 'carried':
        return <CarriedDebtRow debt={row.debt} onRemind={setRemindedStudentId} />;
    }
  };

  return (
    <>
      <CardList
        query={listQuery}
        items={rows}
        keyExtractor={(row) => row.key}
        renderItem={renderRow}
        getSectionTitle={(row) => (row.type === 'carried' ? 'Carried from frozen months' : '')}
        renderSectionHeader={(title) => (
          <SectionHeader
            title={title}
            icon="snow-outline"
            iconColor="info"
            value={formatMoney(summary?.carriedMinor ?? 0)}
          />
        )}
        header={rows && rows.length > 0 && <DebtTotalCard summary={summary} />}
        skeleton={
          <>
            <SkeletonCard height={134} />
            <SkeletonList />
          </>
        }
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="Nobody owes anything"
            message="Unpaid charges are listed here by month."
            secondaryAction={{
              label: 'See students',
              onPress: () => router.navigate('/admin/students'),
            }}
          />
        }
      />
      <DebtReminderSheet
        studentId={remindedStudentId}
        onClose={() => setRemindedStudentId(undefined)}
      />
    </>
  );
}
