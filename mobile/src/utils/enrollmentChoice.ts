import type { MonthPricing, MonthPricingMode } from '@/api/schema';

import { getMonthOf, shiftDate } from './calendar';
import { type Currency, formatAmountInput, parseAmount } from './money';

/** How a first or last month is charged, as entered. */
export interface PricingChoice {
  mode: MonthPricingMode;
  amountText: string;
}

export interface JoinChoice {
  startDate: string;
  /** Empty for the default: the month of the start, or the current one when that is later. */
  firstBillingMonth: string;
  pricing: PricingChoice;
}

export interface LeaveChoice {
  endDate: string;
  pricing: PricingChoice;
}

export interface JoinTerms {
  startDate: string;
  firstBillingMonth?: string;
  pricing: MonthPricing;
}

export const proratedChoice: PricingChoice = { mode: 'prorated', amountText: '' };

export function createJoinChoice(today: string): JoinChoice {
  return { startDate: today, firstBillingMonth: '', pricing: proratedChoice };
}

/** A student who has not started yet leaves by withdrawing, which ends the day before the start. */
export function createLeaveChoice(startDate: string, today: string): LeaveChoice {
  return { endDate: startDate > today ? shiftDate(startDate, -1) : today, pricing: proratedChoice };
}

/**
 * Moves the start. Billing follows it to a later month, and to an earlier one only as far as the
 * current month.
 */
export function changeStartDate(choice: JoinChoice, startDate: string, today: string): JoinChoice {
  let billedFrom = choice.firstBillingMonth;
  if (billedFrom === '') return { ...choice, startDate };
  const currentMonth = getMonthOf(today);
  if (billedFrom === getMonthOf(choice.startDate) && billedFrom > currentMonth) {
    billedFrom = currentMonth;
  }
  const startMonth = getMonthOf(startDate);
  return {
    ...choice,
    startDate,
    firstBillingMonth: startMonth > billedFrom ? startMonth : billedFrom,
  };
}

export function toPricingChoice(
  { mode, amountMinor }: MonthPricing,
  currency: Currency,
): PricingChoice {
  return {
    mode,
    amountText: amountMinor === undefined ? '' : formatAmountInput(amountMinor, currency),
  };
}

/** Returns undefined while a typed amount is invalid. */
export function toMonthPricing(
  { mode, amountText }: PricingChoice,
  currency: Currency,
): MonthPricing | undefined {
  if (mode !== 'custom') return { mode };
  const amountMinor = parseAmount(amountText, currency);
  return amountMinor === undefined ? undefined : { mode, amountMinor };
}

/** Returns undefined while a typed amount is invalid. */
export function toJoinTerms(choice: JoinChoice, currency: Currency): JoinTerms | undefined {
  const { startDate, firstBillingMonth } = choice;
  const pricing = toMonthPricing(choice.pricing, currency);
  return pricing && { startDate, firstBillingMonth: firstBillingMonth || undefined, pricing };
}
