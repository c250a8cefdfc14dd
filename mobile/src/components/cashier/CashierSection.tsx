import type { ReactElement } from 'react';

import { flattenPages } from '@/api/paging';
import {
  CardList,
  DatePickerDialog,
  EmptyState,
  hasBlockingError,
  PeriodNavigator,
  SkeletonList,
  useDisclosure,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useCashEntries } from '@/hooks/usePayments';
import { getMonthOf } from '@/utils/calendar';
import { formatMonth, formatRelativeDate } from '@/utils/dates';

import { CashEntryRow } from './CashEntryRow';
import { type CashPeriod, getPeriodRange, shiftPeriod } from './cashPeriod';
import { CashReceiverTotals, CashTotalsCard } from './CashTotalsCard';

interface CashierSectionProps {
  period: CashPeriod;
  onPeriodChange: (period: CashPeriod) => void;
}

export function CashierSection({ period, onPeriodChange }: CashierSectionProps): ReactElement {
  const today = useToday();
  const datePicker = useDisclosure();
  const { from, to } = getPeriodRange(period);
  const query = useCashEntries(from, to);
  const totals = query.data?.pages[0]?.totals;
  const isDay = period.unit === 'day';

  return (
    <>
      <CardList
        query={query}
        unreachableTitle={CONNECTION_REQUIRED_MESSAGE}
        items={flattenPages(query.data)}
        keyExtractor={(entry) => entry.id}
        renderItem={(entry) => <CashEntryRow entry={entry} />}
        getSectionTitle={(entry) => (isDay ? 'Payments' : formatRelativeDate(entry.date, today))}
        header={
          <>
            <PeriodNavigator
              unit={period.unit}
              label={isDay ? formatRelativeDate(from, today) : formatMonth(getMonthOf(from))}
              onPrevious={() => onPeriodChange(shiftPeriod(period, -1, today))}
              onNext={to < today ? () => onPeriodChange(shiftPeriod(period, 1, today)) : undefined}
              onPressLabel={datePicker.open}
            />
            {!hasBlockingError(query) && (
              <CashTotalsCard
                totals={totals}
                unit={period.unit}
                onUnitChange={(unit) => onPeriodChange({ ...period, unit })}
              />
            )}
            {totals && <CashReceiverTotals receivers={totals.receivers} />}
          </>
        }
        skeleton={<SkeletonList />}
        empty={
          <EmptyState
            icon="cash"
            title={isDay ? 'No payments on this day' : 'No payments in this month'}
            message="Each payment you take is listed here, with its receipt."
          />
        }
      />
      <DatePickerDialog
        isOpen={datePicker.isOpen}
        onClose={datePicker.close}
        value={period.date}
        maxDate={today}
        onChange={(date) => onPeriodChange({ unit: 'day', date })}
      />
    </>
  );
}
