import type { Control } from 'react-hook-form';

import type { ChangeTiming, GroupInput, GroupPreview } from '@/api/schema';
import {
  createJoinChoice,
  type JoinChoice,
  type LeaveChoice,
  proratedChoice,
  toJoinTerms,
  toMonthPricing,
} from '@/utils/enrollmentChoice';
import type { Currency } from '@/utils/money';

import type { MemberChanges } from './groupForm';

/** A save that waits for the admin's choices. `preview` is that of `input`, the default choices. */
export interface GroupReview {
  groupId: string | undefined;
  input: GroupInput;
  preview: GroupPreview;
  memberChanges: MemberChanges;
}

export interface ReviewValues {
  appliesFrom: ChangeTiming;
  joining: JoinChoice;
  leaving: LeaveChoice;
}

export type ReviewControl = Control<ReviewValues>;

export function needsReview({ input, preview }: GroupReview): boolean {
  const hasDoubleBookings = preview.doubleBookings.length > 0;
  return hasDoubleBookings || Boolean(preview.billingChange ?? input.joining ?? input.leaving);
}

export function getReviewValues(preview: GroupPreview, today: string): ReviewValues {
  return {
    appliesFrom: preview.billingChange?.appliesFrom ?? 'thisMonth',
    joining: createJoinChoice(today),
    leaving: { endDate: today, pricing: proratedChoice },
  };
}

/** Returns undefined while a typed amount is invalid. */
export function applyChoices(
  { input, preview }: GroupReview,
  { appliesFrom, joining, leaving }: ReviewValues,
  currency: Currency,
): GroupInput | undefined {
  const joinTerms = toJoinTerms(joining, currency);
  const leavingPricing = toMonthPricing(leaving.pricing, currency);
  if (!joinTerms || !leavingPricing) return undefined;
  return {
    ...input,
    appliesFrom: preview.billingChange && appliesFrom,
    joining: input.joining && { ...input.joining, ...joinTerms },
    leaving: input.leaving && {
      ...input.leaving,
      endDate: leaving.endDate,
      pricing: leavingPricing,
    },
  };
}
