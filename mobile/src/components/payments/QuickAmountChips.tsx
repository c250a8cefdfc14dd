import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { PaymentPreview } from '@/api/schema';
import { Chip, ChipRow } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';

import {
  listQuickAmounts,
  type PaymentFormOutput,
  type PaymentFormValues,
  type QuickAmount,
} from './paymentFormModel';

interface QuickAmountChipsProps {
  form: UseFormReturn<PaymentFormValues, unknown, PaymentFormOutput>;
  duePreview: PaymentPreview;
}

export function QuickAmountChips({ form, duePreview }: QuickAmountChipsProps): ReactElement | null {
  const { formatMoney, formatAmountInput, parseAmount } = useMoney();
  const quickAmounts = listQuickAmounts(duePreview, useToday());
  const [amountText, chosenChargeId] = useWatch({
    control: form.control,
    name: ['amountMinor', 'firstChargeId'],
  });
  if (quickAmounts.length === 0) return null;

  const firstChargeId = chosenChargeId || duePreview.charges[0]?.charge.id;
  const isSelected = (quickAmount: QuickAmount): boolean =>
    quickAmount.amountMinor === parseAmount(amountText) &&
    (quickAmount.firstChargeId ?? firstChargeId) === firstChargeId;

  const applyQuickAmount = (quickAmount: QuickAmount): void => {
    const amount = formatAmountInput(quickAmount.amountMinor);
    form.setValue('amountMinor', amount, { shouldValidate: true });
    form.setValue('firstChargeId', quickAmount.firstChargeId ?? '');
  };

  return (
    <View className="-mb-1 -mt-3">
      <ChipRow isWrapped>
        {quickAmounts.map((quickAmount) => (
          <Chip
            key={quickAmount.firstChargeId ?? quickAmount.label}
            label={`${quickAmount.label} ${formatMoney(quickAmount.amountMinor)}`}
            isSelected={isSelected(quickAmount)}
            onPress={() => applyQuickAmount(quickAmount)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
