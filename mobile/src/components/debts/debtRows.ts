import type { CarriedDebt, DebtMonth, Debtor } from '@/api/schema';

/** An open month starts with this many debtors, which keeps the other months and sections in view. */
const COLLAPSED_DEBTOR_COUNT = 5;

export type DebtRow = { key: string } & (
  | { type: 'month'; debtMonth: DebtMonth; isOpen: boolean }
  | { type: 'debtor'; debtor: Debtor }
  | { type: 'more'; hiddenCount: number }
  | { type: 'carried'; debt: CarriedDebt }
);

interface DebtRowSource {
  months: DebtMonth[];
  openMonth: string | undefined;
  /** The loaded debtors of `openMonth`. */
  debtors: Debtor[];
  showsAllDebtors: boolean;
  carriedDebts: CarriedDebt[];
}

/** Flattens the months, the open month's debtors and the carried debts into one virtualized list. */
export function listDebtRows({
  months,
  openMonth,
  debtors,
  showsAllDebtors,
  carriedDebts,
}: DebtRowSource): DebtRow[] {
  const visibleDebtors = showsAllDebtors ? debtors : debtors.slice(0, COLLAPSED_DEBTOR_COUNT);
  const rows: DebtRow[] = [];
  for (const debtMonth of months) {
    const isOpen = debtMonth.month === openMonth;
    rows.push({ type: 'month', key: debtMonth.month, debtMonth, isOpen });
    if (!isOpen) continue;
    for (const debtor of visibleDebtors)
      rows.push({ type: 'debtor', key: debtor.student.id, debtor });
    const hiddenCount = debtMonth.studentCount - visibleDebtors.length;
    if (hiddenCount > 0) rows.push({ type: 'more', key: 'more', hiddenCount });
  }
  for (const debt of carriedDebts) rows.push({ type: 'carried', key: debt.chargeId, debt });
  return rows;
}
