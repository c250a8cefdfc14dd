import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { LedgerCharge } from '@/api/schema';
import { AmountField, FieldRow, SelectInput, TextField } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import type { RefundBody } from '@/hooks/useRefunds';
import { formatMonthName } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CREDIT_SOURCE, type RefundFormValues } from './refundFormModel';

interface RefundSourceFieldsProps {
  form: UseFormReturn<RefundFormValues, unknown, RefundBody>;
  paidCharges: LedgerCharge[];
}

/** Chooses between refunding credit and reducing a paid charge first. */
export function RefundSourceFields({ form, paidCharges }: RefundSourceFieldsProps): ReactElement {
  const { currency, formatMoney } = useMoney();
  const today = useToday();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'adjustment.chargeId' });
  const selectedCharge = paidCharges.find((charge) => charge.id === field.value);

  const selectSource = (source: string): void => {
    field.onChange(source);
    form.setValue('adjustment.amountMinor', '0');
  };

  return (
    <>
      <SelectInput
        label="Refund from"
        value={field.value}
        onChange={selectSource}
        error={fieldState.error?.message}
        options={[
          { value: CREDIT_SOURCE, label: 'Credit', description: 'Money paid in advance' },
          ...paidCharges.map((charge) => ({
            value: charge.id,
            label: joinDetails(formatMonthName(charge.month, today), charge.title),
            description: `${formatMoney(charge.paidMinor)} paid`,
          })),
        ]}
      />
      {field.value !== CREDIT_SOURCE && (
        <FieldRow>
          <AmountField
            control={control}
            name="adjustment.amountMinor"
            label="Reduce to"
            currency={currency}
            hint={selectedCharge && `Charged ${formatMoney(selectedCharge.amountMinor)}`}
          />
          <TextField
            control={control}
            name="adjustment.reason"
            label="Reason"
            placeholder="Required"
          />
        </FieldRow>
      )}
    </>
  );
}
