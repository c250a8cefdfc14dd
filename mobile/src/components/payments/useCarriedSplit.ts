import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useMoney } from '@/hooks/useMoney';

import type { PaymentFormOutput, PaymentFormValues } from './paymentFormModel';
import { getUnassignedMinor } from './splitDraft';

/**
 * Applies the manual split that `form` opened with only while it adds up to `amountMinor`. A split
 * that the admin has edited since is left alone.
 */
export function useCarriedSplit(
  { getValues, setValue }: UseFormReturn<PaymentFormValues, unknown, PaymentFormOutput>,
  amountMinor: number,
): void {
  const { currency } = useMoney();
  const [carriedSplit] = useState(() => getValues('splits'));
  const isAmountUnchanged =
    carriedSplit !== null && getUnassignedMinor(carriedSplit, amountMinor, currency) === 0;

  useEffect(() => {
    if (carriedSplit === null) return;
    const draft = getValues('splits');
    const isEdited = draft !== null && JSON.stringify(draft) !== JSON.stringify(carriedSplit);
    if (!isEdited) setValue('splits', isAmountUnchanged ? carriedSplit : null);
  }, [carriedSplit, isAmountUnchanged, getValues, setValue]);
}
