import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { PaymentMethod, PaymentPreview, PaymentPreviewCharge } from '@/api/schema';
import { formatMonthList, formatMonthName } from '@/utils/dates';
import { createAmountSchema, optionalTextSchema } from '@/utils/formSchemas';
import { type Currency, formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import type { SplitDraftLine } from './splitDraft';

export interface PaymentFormValues {
  amountMinor: string;
  method: PaymentMethod;
  paidOn: string;
  note: string;
  firstChargeId: string;
  /** Null while the proposed split applies. */
  splits: SplitDraftLine[] | null;
}

export interface PaymentFormOutput extends Pick<PaymentFormValues, 'method' | 'paidOn' | 'splits'> {
  amountMinor: number;
  note: string | undefined;
  firstChargeId: string | undefined;
}

export type PaymentFormControl = Control<PaymentFormValues, unknown, PaymentFormOutput>;

export function createPaymentSchema(
  currency: Currency,
): z.ZodType<PaymentFormOutput, PaymentFormValues> {
  return z.object({
    amountMinor: createAmountSchema(currency),
    method: z.custom<PaymentMethod>(),
    paidOn: z.string(),
    note: optionalTextSchema,
    firstChargeId: optionalTextSchema,
    splits: z.custom<SplitDraftLine[] | null>(),
  });
}

export interface QuickAmount {
  label: string;
  amountMinor: number;
  firstChargeId?: string;
}

/** Offers each charge of the oldest unpaid month, that month, and all that is due. */
export function listQuickAmounts(preview: PaymentPreview, today: string): QuickAmount[] {
  const charges = preview.charges.map((item) => item.charge);
  const oldestMonth = charges[0]?.month;
  if (oldestMonth === undefined) return [];
  const oldestCharges = charges.filter((charge) => charge.month === oldestMonth);

  const quickAmounts: QuickAmount[] = [];
  if (oldestCharges.length > 1) {
    quickAmounts.push(
      ...oldestCharges.map(({ id, title, unpaidMinor }) => ({
        label: title,
        amountMinor: unpaidMinor,
        firstChargeId: id,
      })),
    );
  }
  if (oldestCharges.length < charges.length) {
    quickAmounts.push({
      label: formatMonthName(oldestMonth, today),
      amountMinor: oldestCharges.reduce((total, charge) => total + charge.unpaidMinor, 0),
    });
  }
  return [...quickAmounts, { label: 'All due', amountMinor: preview.amountDueMinor }];
}

/** Returns the charges of the month in which the payment runs out, where their order matters. */
export function listCompetingCharges({ charges }: PaymentPreview): PaymentPreviewCharge[] {
  const month = charges.find((item) => item.settledMinor < item.charge.unpaidMinor)?.charge.month;
  const monthCharges = charges.filter((item) => item.canBeFirst && item.charge.month === month);
  return monthCharges.some((item) => item.settledMinor > 0) ? monthCharges : [];
}

/** "Settles December · $90 still due after". */
export function describeSettlement(
  { charges, creditMinor, balanceAfterMinor }: PaymentPreview,
  currency: Currency,
  today: string,
): string {
  const paidMonths = charges
    .filter((item) => item.settledMinor > 0)
    .map((item) => item.charge.month);
  const leavesMonthOpen = charges.some(
    ({ charge, settledMinor }) =>
      paidMonths.includes(charge.month) && settledMinor < charge.unpaidMinor,
  );
  const months = formatMonthList([...new Set(paidMonths)], today);
  return joinDetails(
    months && `${leavesMonthOpen ? 'Goes towards' : 'Settles'} ${months}`,
    balanceAfterMinor > 0 && `${formatMoney(balanceAfterMinor, currency)} still due after`,
    creditMinor > 0 && `${formatMoney(creditMinor, currency)} kept as credit`,
  );
}
