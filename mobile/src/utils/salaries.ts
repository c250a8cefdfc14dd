import type { Salary, SalaryEntry, SalaryEntryCounterpart, SalaryTerms } from '@/api/schema';

import { formatShortDate } from './dates';
import { type Currency, formatMoney } from './money';
import { formatPercent } from './percent';
import { formatCount, formatList, joinDetails } from './text';

export function hasSalary(terms: SalaryTerms): boolean {
  return terms.rateBasisPoints > 0 || terms.rateMinor > 0;
}

/** "40% of collected fees", "$25 per lesson" or "No salary". */
export function describeSalaryTerms(terms: SalaryTerms, currency: Currency): string {
  if (!hasSalary(terms)) return 'No salary';
  return terms.mode === 'percent'
    ? `${formatPercent(terms.rateBasisPoints)} of collected fees`
    : `${formatMoney(terms.rateMinor, currency)} per lesson`;
}

/** "40% of $3,150 · 14 lessons" or "12 lessons × $25 · $900 collected". */
export function describeSalaryBasis(
  terms: SalaryTerms,
  { collectedMinor = 0, lessonCount }: Pick<Salary, 'collectedMinor' | 'lessonCount'>,
  currency: Currency,
): string {
  const lessons = formatCount(lessonCount, 'lesson');
  const collected = formatMoney(collectedMinor, currency);
  const collectedDetail = collectedMinor !== 0 && `${collected} collected`;
  if (!hasSalary(terms)) return joinDetails('No salary', lessons, collectedDetail);
  return terms.mode === 'percent'
    ? joinDetails(`${formatPercent(terms.rateBasisPoints)} of ${collected}`, lessons)
    : joinDetails(`${lessons} × ${formatMoney(terms.rateMinor, currency)}`, collectedDetail);
}

/** "Paid $500 · $760 left", "Paid $300" or "Nothing paid yet". */
export function describePayoutProgress(salary: Salary, currency: Currency): string {
  if (salary.paidMinor === 0) {
    return salary.earnedMinor > 0 ? 'Nothing paid yet' : 'Nothing to pay for this month';
  }
  return joinDetails(
    `Paid ${formatMoney(salary.paidMinor, currency)}`,
    salary.remainingMinor > 0 && `${formatMoney(salary.remainingMinor, currency)} left`,
  );
}

export function getPaidFraction({ earnedMinor, paidMinor }: Salary): number {
  if (paidMinor === 0) return 0;
  return paidMinor >= earnedMinor ? 1 : paidMinor / earnedMinor;
}

/** Explains a suggested payout below what is left of the month. Otherwise returns undefined. */
export function describeLoweredPayout(salary: Salary, currency: Currency): string | undefined {
  if (salary.suggestedPayoutMinor >= salary.remainingMinor) return undefined;
  const suggested = formatMoney(salary.suggestedPayoutMinor, currency);
  return `An overpayment in another month lowers the suggested payout to ${suggested}.`;
}

function describeCounterpart(counterpart: SalaryEntryCounterpart, ownName: string): string {
  const { teacherName = 'the course', groupName } = counterpart;
  if (teacherName === ownName) return groupName ?? 'Other';
  return groupName ? `${teacherName} (${groupName})` : teacherName;
}

/** Says why a split entry is part of the month of the teacher named `teacherName`. */
export function explainSalaryEntry(
  entry: SalaryEntry,
  context: { teacherName: string; currency: Currency; today: string },
): string {
  const paymentAmount = formatMoney(entry.paymentAmountMinor, context.currency);
  const payment = `${paymentAmount} paid on ${formatShortDate(entry.paymentDate, context.today)}`;
  switch (entry.kind) {
    case 'payment':
      if (entry.isManual) return `Split by hand from ${paymentAmount}`;
      return entry.amountMinor === entry.paymentAmountMinor
        ? 'Whole payment'
        : `Share of ${paymentAmount}`;
    case 'refund':
      return `Refund from ${payment}`;
    case 'reallocation': {
      const names = entry.counterparts.map((other) =>
        describeCounterpart(other, context.teacherName),
      );
      const direction = entry.amountMinor > 0 ? 'from' : 'to';
      const movement = names.length > 0 ? `Moved ${direction} ${formatList(names)}` : 'Moved';
      return `${movement}. Part of ${payment}`;
    }
  }
}
