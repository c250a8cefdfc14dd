import type { ReactElement } from 'react';

import type { MonthPricingMode } from '@/api/schema';
import { ChoiceRow, ListCard, Text, TextBox } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { type PricingChoice, toMonthPricing } from '@/utils/enrollmentChoice';

interface PricingOptionsProps {
  monthName: string;
  /** Undefined when the whole month is attended. */
  proratedOption: { title: string; subtitle?: string; value?: string } | undefined;
  /** Undefined when it differs between students. */
  fullAmount?: string;
  amountLabel?: string;
  /** Fills in "Another amount". */
  initialAmountText?: string;
  value: PricingChoice;
  onChange: (value: PricingChoice) => void;
}

/** The choice of what a first or last month costs: its part, the full fee or a typed amount. */
export function PricingOptions({
  monthName,
  proratedOption,
  fullAmount,
  amountLabel = `Amount for ${monthName}`,
  initialAmountText = '',
  value,
  onChange,
}: PricingOptionsProps): ReactElement {
  const { currency } = useMoney();
  const selectedMode = value.mode === 'prorated' && !proratedOption ? 'full' : value.mode;
  const selectMode = (mode: MonthPricingMode): void =>
    onChange({ mode, amountText: value.amountText || initialAmountText });

  return (
    <>
      <Text variant="caption" className="-mb-2 px-1">
        Charge for {monthName}
      </Text>
      <ListCard>
        {proratedOption && (
          <ChoiceRow
            {...proratedOption}
            isSelected={selectedMode === 'prorated'}
            onPress={() => selectMode('prorated')}
          />
        )}
        <ChoiceRow
          title="The full month"
          value={fullAmount}
          isSelected={selectedMode === 'full'}
          onPress={() => selectMode(proratedOption ? 'full' : 'prorated')}
        />
        <ChoiceRow
          title="Another amount"
          isSelected={selectedMode === 'custom'}
          onPress={() => selectMode('custom')}
        />
      </ListCard>
      {value.mode === 'custom' && (
        <TextBox
          label={amountLabel}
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
    </>
  );
}
