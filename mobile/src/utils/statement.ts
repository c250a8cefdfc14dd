import type {
  ChargeAdjustmentKind,
  ChargeBreakdown,
  ChargeProration,
  LedgerCharge,
  StatementEntry,
} from '@/api/schema';

import { formatMonthName } from './dates';
import { type Currency, formatMoney } from './money';
import { paymentMethodLabels } from './paymentMethods';
import { formatPercent } from './percent';
import { joinDetails } from './text';

const adjustmentVerbs: Record<ChargeAdjustmentKind, string> = {
  manual: 'adjusted',
  writeOff: 'written off',
  freeze: 'frozen',
  unfreeze: 'unfrozen',
  enrollmentChange: 'recalculated',
  feeChange: 'changed',
  discountChange: 'recalculated',
};

/** "3 of 9 lessons". */
export function describeProration({ count, total, unit }: ChargeProration): string {
  return `${count} of ${total} ${unit}`;
}

/** "$100 less 10%, 3 of 9 lessons". */
export function describeBreakdown(breakdown: ChargeBreakdown, currency: Currency): string {
  if (breakdown.isOverridden) return 'Agreed amount';
  const { feeMinor, discountBasisPoints, proration } = breakdown;
  if (discountBasisPoints === 0 && !proration) return 'Full fee';
  const discount = discountBasisPoints > 0 ? ` less ${formatPercent(discountBasisPoints)}` : '';
  const part = proration ? `, ${describeProration(proration)}` : '';
  return formatMoney(feeMinor, currency) + discount + part;
}

/** "January fee" for a monthly charge, and its description for any other. */
export function describeCharge(
  { kind, month, title }: Pick<LedgerCharge, 'kind' | 'month' | 'title'>,
  today: string,
): string {
  return kind === 'monthly' ? `${formatMonthName(month, today)} fee` : title;
}

/** Whom a charge credits and, on a second line, why it has its amount. */
export function describeChargeBasis(charge: LedgerCharge, currency: Currency): string {
  const basis = {
    active: charge.kind === 'monthly' && describeBreakdown(charge.breakdown, currency),
    frozen: 'Frozen',
    cancelled: 'Not in the group that month',
  }[charge.state];
  return [charge.group?.name ?? 'For the course', basis].filter(Boolean).join('\n');
}

export function getEntryTitle(entry: StatementEntry): string {
  // The row's date gives the year.
  const month = entry.month ?? entry.date;
  const chargeName = describeCharge(
    { kind: entry.chargeKind ?? 'oneOff', month, title: entry.title },
    entry.date,
  );
  const method = paymentMethodLabels[entry.method ?? 'cash'];
  switch (entry.kind) {
    case 'charge':
      return chargeName;
    case 'adjustment':
      return `${chargeName} ${adjustmentVerbs[entry.adjustment?.kind ?? 'manual']}`;
    case 'payment':
      return `${method} payment`;
    case 'refund':
      return `${method} refund`;
    case 'openingCredit':
      return 'Opening credit';
    case 'freeze':
      return `${formatMonthName(month)} frozen`;
  }
}

/** Returns why an entry has its amount, or undefined when its title says it all. */
export function explainEntry(entry: StatementEntry, currency: Currency): string | undefined {
  const { adjustment, breakdown, note, receiptNumber } = entry;
  if (entry.kind === 'freeze') return 'No charge';
  if (receiptNumber !== undefined) return joinDetails(`Receipt ${receiptNumber}`, note);
  if (note) return note;
  if (adjustment?.kind === 'enrollmentChange' && !breakdown) return 'Not in the group';
  const isExplained = entry.chargeKind === 'monthly' && !(adjustment && breakdown?.isOverridden);
  return isExplained && breakdown ? describeBreakdown(breakdown, currency) : undefined;
}

export function getEntryGroupName({ kind, chargeKind, title }: StatementEntry): string | undefined {
  return chargeKind === 'monthly' || kind === 'freeze' ? title : undefined;
}

/** Reports whether the rows of a statement need their group's name to be told apart. */
export function hasSeveralGroups(entries: readonly StatementEntry[]): boolean {
  return new Set(entries.map(getEntryGroupName).filter(Boolean)).size > 1;
}
