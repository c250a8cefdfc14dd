import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { EnrollmentQuoteInput, MonthPricingMode } from '@/api/schema';
import { Banner, ChoiceRow, ListCard, SkeletonList, Text, TextBox } from '@/components/ui';
import { useEnrollmentQuote } from '@/hooks/useCharges';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';
import { type PricingChoice, toMonthPricing } from '@/utils/enrollmentChoice';
import { describeBreakdown } from '@/utils/statement';
import { formatCount } from '@/utils/text';

interface PricingFieldsProps {
  quoteInput: EnrollmentQuoteInput;
  value: PricingChoice;
  onChange: (value: PricingChoice) => void;
}

/** The choice of what a first or last month costs: its part, the full fee or a typed amount. */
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
  const monthName = formatMonthName(quote.month, today);
  const selectedMode = value.mode === 'prorated' && !proration ? 'full' : value.mode;
  const selectMode = (mode: MonthPricingMode): void =>
    onChange({ mode, amountText: value.amountText || formatAmountInput(quote.proratedMinor) });
  const partTitle = quoteInput.endDate
    ? `Only the ${proration?.unit} until then`
    : `Only the remaining ${proration?.unit}`;

  return (
    <>
      <Text variant="caption" className="-mb-2 px-1">
        Charge for {monthName}
      </Text>
      <ListCard>
        {proration && (
          <ChoiceRow
            title={partTitle}
            subtitle={describeBreakdown(quote.breakdown, currency)}
            value={formatMoney(quote.proratedMinor)}
            isSelected={selectedMode === 'prorated'}
            onPress={() => selectMode('prorated')}
          />
        )}
        <ChoiceRow
          title="The full month"
          value={formatMoney(quote.fullMinor)}
          isSelected={selectedMode === 'full'}
          onPress={() => selectMode(proration ? 'full' : 'prorated')}
        />
        <ChoiceRow
          title="Another amount"
          isSelected={selectedMode === 'custom'}
          onPress={() => selectMode('custom')}
        />
      </ListCard>
      {value.mode === 'custom' && (
        <TextBox
          label={`Amount for ${monthName}`}
          prefix={currency.symbol}
          inputMode="decimal"
          selectTextOnFocus
          value={value.amountText}
          onChangeText={(amountText) => onChange({ ...value, amountText })}
          error={
            toMonthPricing(value, currency) ? undefined : 'Enter an amount, or 0 for no charge'
          }
        />
      )}
      {!quoteInput.endDate && quote.laterMonthCount > 0 && (
        <Banner
          message={`Also charged in full: ${formatCount(quote.laterMonthCount, 'later month')}.`}
        />
      )}
    </>
  );
}
