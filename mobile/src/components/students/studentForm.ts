import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type {
  ChangeTiming,
  NamedReference,
  StudentDetail,
  StudentFreeze,
  StudentLedgerChanges,
} from '@/api/schema';
import {
  type JoinChoice,
  type LeaveChoice,
  toJoinTerms,
  toMonthPricing,
} from '@/utils/enrollmentChoice';
import {
  type FrozenMonth,
  groupByMonth,
  type GroupPeriod,
  listFrozenMonths,
  selectPeriodsInMonth,
} from '@/utils/enrollments';
import { createRequiredTextSchema, percentSchema } from '@/utils/formSchemas';
import type { Currency } from '@/utils/money';
import { formatPercentInput } from '@/utils/percent';

export interface PendingJoin extends JoinChoice {
  group: NamedReference;
}

export interface PendingLeave extends LeaveChoice {
  enrollmentId: string;
}

export const discountSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(percentSchema);

export const studentSchema = z.object({
  fullName: createRequiredTextSchema("Enter the student's name"),
  phone: z.string(),
  parentName: z.string(),
  parentPhone: z.string(),
  discountBasisPoints: discountSchema,
  discountTiming: z.custom<ChangeTiming>(),
  pendingJoins: z.custom<PendingJoin[]>(),
  pendingLeaves: z.custom<PendingLeave[]>(),
  frozenMonths: z.custom<FrozenMonth[]>(),
});

export type StudentValues = z.input<typeof studentSchema>;
export type ParsedStudent = z.output<typeof studentSchema>;
export type StudentControl = Control<StudentValues, unknown, ParsedStudent>;

export function createStudentValues(student: StudentDetail | undefined): StudentValues {
  return {
    fullName: student?.fullName ?? '',
    phone: student?.phone ?? '',
    parentName: student?.parentName ?? '',
    parentPhone: student?.parentPhone ?? '',
    discountBasisPoints: student?.discountBasisPoints
      ? formatPercentInput(student.discountBasisPoints)
      : '',
    discountTiming: student?.currentMonthCharges.hasPayments ? 'nextMonth' : 'thisMonth',
    pendingJoins: [],
    pendingLeaves: [],
    frozenMonths: listFrozenMonths(student?.enrollments ?? []),
  };
}

/** Returns the student's periods in groups as they would be after saving. */
export function listPlannedPeriods(
  student: StudentDetail | undefined,
  { pendingJoins, pendingLeaves }: Pick<StudentValues, 'pendingJoins' | 'pendingLeaves'>,
): GroupPeriod[] {
  const saved = (student?.enrollments ?? []).map(({ id, group, startDate, endDate }) => ({
    group,
    startDate,
    endDate: pendingLeaves.find(({ enrollmentId }) => enrollmentId === id)?.endDate ?? endDate,
  }));
  return [...saved, ...pendingJoins];
}

/** Drops the frozen months of a group that the student is no longer in during that month. */
export function selectEffectiveFreezes(
  frozenMonths: readonly FrozenMonth[],
  periods: readonly GroupPeriod[],
): FrozenMonth[] {
  return frozenMonths.filter(({ month, group }) =>
    selectPeriodsInMonth(periods, month).some((period) => period.group.id === group.id),
  );
}

function subtractFreezes(from: FrozenMonth[], others: FrozenMonth[]): StudentFreeze[] {
  const difference = from.filter(
    ({ month, group }) =>
      !others.some((other) => other.month === month && other.group.id === group.id),
  );
  return groupByMonth(difference).map(({ month, groups }) => ({
    month,
    groupIds: groups.map(({ id }) => id),
  }));
}

/** Returns what saving `values` changes in the ledger, or undefined while a figure is invalid. */
export function buildLedgerChanges(
  values: StudentValues,
  student: StudentDetail | undefined,
  currency: Currency,
): Required<StudentLedgerChanges> | undefined {
  const discountBasisPoints = discountSchema.safeParse(values.discountBasisPoints).data;
  const joins = values.pendingJoins.flatMap((join) => {
    const terms = toJoinTerms(join, currency);
    return terms ? [{ ...terms, groupId: join.group.id }] : [];
  });
  const leaves = values.pendingLeaves.flatMap(({ enrollmentId, endDate, pricing: choice }) => {
    const pricing = toMonthPricing(choice, currency);
    return pricing ? [{ enrollmentId, endDate, pricing }] : [];
  });
  const hasInvalidAmount =
    joins.length < values.pendingJoins.length || leaves.length < values.pendingLeaves.length;
  if (discountBasisPoints === undefined || hasInvalidAmount) return undefined;

  const periods = listPlannedPeriods(student, values);
  const before = selectEffectiveFreezes(listFrozenMonths(student?.enrollments ?? []), periods);
  const after = selectEffectiveFreezes(values.frozenMonths, periods);
  return {
    discountBasisPoints,
    discountTiming: values.discountTiming,
    joins,
    leaves,
    freezes: subtractFreezes(after, before),
    unfreezes: subtractFreezes(before, after),
  };
}

/** Reports whether `changes` can alter a charge, so that the editor must show them first. */
export function affectsLedger(
  { joins, leaves, freezes, unfreezes, discountBasisPoints }: Required<StudentLedgerChanges>,
  student: StudentDetail | undefined,
): boolean {
  const isDiscountChanged = student && discountBasisPoints !== student.discountBasisPoints;
  return Boolean(isDiscountChanged) || [joins, leaves, freezes, unfreezes].flat().length > 0;
}
