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

const adjustmentCauses: Partial<Record<ChargeAdjustmentKind, string>> = {
  enrollmentChange: 'Dates changed',
  discountChange: 'Discount changed',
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

/** "IELTS Morning · $100 less 10%": whom a charge credits, and why it has its amount. */
export function describeChargeBasis(charge: LedgerCharge, currency: Currency): string {
  const basis = {
    active: charge.kind === 'monthly' && describeBreakdown(charge.breakdown, currency),
    frozen: 'Frozen',
    cancelled: 'Not in the group that month',
  }[charge.state];
  return joinDetails(charge.group?.name ?? 'For the course', basis);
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

/** The facts that explain an entry's amount, in the order in which they are read. */
export function listEntryDetails(entry: StatementEntry, currency: Currency): string[] {
  const { adjustment, breakdown } = entry;
  const isMonthly = entry.chargeKind === 'monthly';
  const details = [
    (isMonthly || entry.kind === 'freeze') && entry.title,
    adjustment && adjustmentCauses[adjustment.kind],
    adjustment &&
      `${formatMoney(adjustment.amountBeforeMinor, currency)} to ${formatMoney(adjustment.amountAfterMinor, currency)}`,
    isMonthly &&
      breakdown &&
      !(adjustment && breakdown.isOverridden) &&
      describeBreakdown(breakdown, currency),
    entry.receiptNumber !== undefined && `Receipt ${entry.receiptNumber}`,
    entry.note && `“${entry.note}”`,
  ];
  return details.filter((detail): detail is string => Boolean(detail));
}
