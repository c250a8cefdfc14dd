import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { PaymentPreview } from '@/api/schema';
import { SelectInput } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';

import { listCompetingCharges, type PaymentFormControl } from './paymentFormModel';

interface FirstChargeFieldProps {
  control: PaymentFormControl;
  preview: PaymentPreview;
}

/** Asks which charge is settled first, where the amount does not cover all of a month's. */
export function FirstChargeField({ control, preview }: FirstChargeFieldProps): ReactElement | null {
  const { formatMoney } = useMoney();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'firstChargeId' });
  const charges = listCompetingCharges(preview).map((item) => item.charge);
  const [firstCharge] = charges;
  if (!firstCharge) return null;
  return (
    <SelectInput
      label={`Pay first in ${formatMonthName(firstCharge.month, today)}`}
      options={charges.map((charge) => ({
        value: charge.id,
        label: charge.title,
        description: `${formatMoney(charge.unpaidMinor)} due`,
      }))}
      value={charges.some((charge) => charge.id === field.value) ? field.value : firstCharge.id}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
