import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { EnrollmentQuoteInput } from '@/api/schema';
import { Banner, SkeletonList } from '@/components/ui';
import { useEnrollmentQuote } from '@/hooks/useCharges';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';
import type { PricingChoice } from '@/utils/enrollmentChoice';
import { describeBreakdown } from '@/utils/statement';
import { formatCount } from '@/utils/text';

import { PricingOptions } from './PricingOptions';

interface PricingFieldsProps {
  quoteInput: EnrollmentQuoteInput;
  value: PricingChoice;
  onChange: (value: PricingChoice) => void;
}

/** One student's pricing options, with the amount of each as the server quotes it. */
export function PricingFields({ quoteInput, value, onChange }: PricingFieldsProps): ReactElement {
  const { currency, formatMoney, formatAmountInput } = useMoney();
  const today = useToday();
  const { data: quote, error, refetch } = useEnrollmentQuote(quoteInput);
  if (error) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (!quote) return <SkeletonList rowCount={3} />;

  const { proration } = quote.breakdown;
  const partTitle = quoteInput.endDate
    ? `Only the ${proration?.unit} until then`
    : `Only the remaining ${proration?.unit}`;

  return (
    <>
      <PricingOptions
        monthName={formatMonthName(quote.month, today)}
        proratedOption={
          proration && {
            title: partTitle,
            subtitle: describeBreakdown(quote.breakdown, currency),
            value: formatMoney(quote.proratedMinor),
          }
        }
        fullAmount={formatMoney(quote.fullMinor)}
        initialAmountText={formatAmountInput(quote.proratedMinor)}
        value={value}
        onChange={onChange}
      />
      {!quoteInput.endDate && quote.laterMonthCount > 0 && (
        <Banner
          message={`Also charged in full: ${formatCount(quote.laterMonthCount, 'later month')}.`}
        />
      )}
    </>
  );
}
