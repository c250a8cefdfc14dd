import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { ChangeTiming, GroupInput, GroupPreview, MonthPricing } from '@/api/schema';
import { createAmountSchema } from '@/utils/formSchemas';
import type { Currency } from '@/utils/money';

import type { MemberChanges } from './groupForm';

/** A save that waits for the admin's choices. `preview` is that of `input`, the default choices. */
export interface GroupReview {
  groupId: string | undefined;
  input: GroupInput;
  preview: GroupPreview;
  memberChanges: MemberChanges;
}

interface MemberTerms<Amount> {
  date: string;
  mode: MonthPricing['mode'];
  amountMinor: Amount;
}

interface ReviewFields<Amount> {
  appliesFrom: ChangeTiming;
  joining: MemberTerms<Amount>;
  leaving: MemberTerms<Amount>;
}

export type ReviewValues = ReviewFields<string>;
export type ReviewResult = ReviewFields<number | undefined>;
export type ReviewControl = Control<ReviewValues, unknown, ReviewResult>;

export function needsReview({ input, preview }: GroupReview): boolean {
  const hasDoubleBookings = preview.doubleBookings.length > 0;
  return hasDoubleBookings || Boolean(preview.billingChange ?? input.joining ?? input.leaving);
}

export function createReviewSchema(currency: Currency): z.ZodType<ReviewResult, ReviewValues> {
  const date = z.string();
  const termsSchema = z.discriminatedUnion('mode', [
    z.object({
      date,
      mode: z.literal('custom'),
      amountMinor: createAmountSchema(currency, { allowZero: true }),
    }),
    z.object({
      date,
      mode: z.enum(['prorated', 'full']),
      amountMinor: z.string().transform(() => undefined),
    }),
  ]);
  return z.object({
    appliesFrom: z.enum(['thisMonth', 'nextMonth']),
    joining: termsSchema,
    leaving: termsSchema,
  });
}

export function getReviewValues(preview: GroupPreview, today: string): ReviewValues {
  return {
    appliesFrom: preview.billingChange?.appliesFrom ?? 'thisMonth',
    joining: { date: today, mode: 'prorated', amountMinor: '' },
    leaving: { date: today, mode: 'prorated', amountMinor: '' },
  };
}

export function applyChoices({ input, preview }: GroupReview, choices: ReviewResult): GroupInput {
  const { date: startDate, ...joiningPricing } = choices.joining;
  const { date: endDate, ...leavingPricing } = choices.leaving;
  return {
    ...input,
    appliesFrom: preview.billingChange && choices.appliesFrom,
    joining: input.joining && { ...input.joining, startDate, pricing: joiningPricing },
    leaving: input.leaving && { ...input.leaving, endDate, pricing: leavingPricing },
  };
}
