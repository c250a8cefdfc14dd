import { z } from 'zod';

import type { PaymentMethod } from '@/api/schema';
import type { RefundBody } from '@/hooks/useRefunds';
import { createAmountSchema, optionalTextSchema } from '@/utils/formSchemas';
import { type Currency, parseAmount } from '@/utils/money';

/** The value of `adjustment.chargeId` for a refund that adjusts no charge. */
export const CREDIT_SOURCE = 'credit';

export interface RefundFormValues {
  studentId: string;
  amountMinor: string;
  method: PaymentMethod;
  refundedOn: string;
  note: string;
  adjustment: { chargeId: string; amountMinor: string; reason: string };
}

export function createRefundSchema(currency: Currency): z.ZodType<RefundBody, RefundFormValues> {
  const adjustmentSchema = z
    .object({
      chargeId: z.string(),
      amountMinor: createAmountSchema(currency, { allowZero: true }),
      reason: optionalTextSchema,
    })
    .refine(({ chargeId, reason }) => chargeId === CREDIT_SOURCE || reason !== undefined, {
      path: ['reason'],
      message: 'Enter a reason',
    })
    .transform((adjustment) => (adjustment.chargeId === CREDIT_SOURCE ? undefined : adjustment));
  return z.object({
    studentId: z.string(),
    amountMinor: createAmountSchema(currency),
    method: z.custom<PaymentMethod>(),
    refundedOn: z.string(),
    note: optionalTextSchema,
    adjustment: adjustmentSchema,
  });
}

/**
 * Returns the request of a preview, or undefined while an amount is unreadable. Until
 * `isAmountTyped`, it asks for all that can be refunded.
 */
export function toPreviewBody(
  { studentId, method, refundedOn, adjustment, ...values }: RefundFormValues,
  isAmountTyped: boolean,
  currency: Currency,
): RefundBody | undefined {
  const amountMinor = isAmountTyped ? parseAmount(values.amountMinor, currency) : undefined;
  if (isAmountTyped && !amountMinor) return undefined;
  const body = { studentId, method, refundedOn, amountMinor };
  if (adjustment.chargeId === CREDIT_SOURCE) return body;

  const chargeAmountMinor = parseAmount(adjustment.amountMinor, currency);
  if (chargeAmountMinor === undefined) return undefined;
  return { ...body, adjustment: { chargeId: adjustment.chargeId, amountMinor: chargeAmountMinor } };
}
