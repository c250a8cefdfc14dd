import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { CourseMembership, GroupDetail, GroupSlot, NamedReference } from '@/api/schema';
import { createAmountSchema, createRequiredTextSchema, percentSchema } from '@/utils/formSchemas';
import { type Currency, formatAmountInput } from '@/utils/money';
import { formatPercentInput, FULL_BASIS_POINTS, parsePercent } from '@/utils/percent';

interface TeacherShare<Share> {
  membershipId: string;
  displayName: string;
  shareBasisPoints: Share;
}

/** `Figure` is the text of a field while it is edited, and a number once it is parsed. */
interface GroupFields<Figure> {
  name: string;
  subject: string;
  monthlyFeeMinor: Figure;
  teachers: TeacherShare<Figure>[];
  slots: GroupSlot[];
  students: NamedReference[];
}

export type GroupFormValues = GroupFields<string>;
export type GroupFormResult = GroupFields<number>;
export type GroupForm = UseFormReturn<GroupFormValues, unknown, GroupFormResult>;
export type TeacherShareValues = TeacherShare<string>;

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the message for shares that do not total 100%, and otherwise undefined. */
export function validateShareTotal(sharesBasisPoints: number[]): string | undefined {
  const total = sum(sharesBasisPoints);
  if (total === FULL_BASIS_POINTS) return undefined;
  return `Shares must total 100. Now ${formatPercentInput(total)}.`;
}

export function createGroupSchema(currency: Currency): z.ZodType<GroupFormResult, GroupFormValues> {
  return z.object({
    name: createRequiredTextSchema('Enter a name'),
    subject: z.string().trim(),
    monthlyFeeMinor: createAmountSchema(currency, { allowZero: true }),
    teachers: z
      .array(
        z.object({
          membershipId: z.string(),
          displayName: z.string(),
          shareBasisPoints: percentSchema,
        }),
      )
      .superRefine((teachers, context) => {
        const message = validateShareTotal(teachers.map((teacher) => teacher.shareBasisPoints));
        if (message) context.addIssue(message);
      }),
    slots: z.custom<GroupSlot[]>(),
    students: z.custom<NamedReference[]>(),
  });
}

export function getNewGroupValues({
  membershipId,
  displayName,
}: CourseMembership): GroupFormValues {
  return {
    name: '',
    subject: '',
    monthlyFeeMinor: '',
    teachers: [{ membershipId, displayName, shareBasisPoints: '100' }],
    slots: [],
    students: [],
  };
}

export function getGroupValues(group: GroupDetail, currency: Currency): GroupFormValues {
  return {
    name: group.name,
    subject: group.subject,
    monthlyFeeMinor: formatAmountInput(group.monthlyFeeMinor, currency),
    teachers: group.teachers.map((teacher) => ({
      ...teacher,
      shareBasisPoints: formatPercentInput(teacher.shareBasisPoints),
    })),
    slots: group.slots,
    students: group.members.map((member) => member.student),
  };
}

/** A share that is blank or not a percentage counts as 0. */
export function parseShares(teachers: readonly TeacherShareValues[]): number[] {
  return teachers.map((teacher) => parsePercent(teacher.shareBasisPoints) ?? 0);
}

/** Gives the new teacher what is left of 100%. With nothing left, everybody gets an equal share. */
export function addTeacher(
  teachers: readonly TeacherShareValues[],
  { id, name }: NamedReference,
): TeacherShareValues[] {
  const remainingBasisPoints = FULL_BASIS_POINTS - sum(parseShares(teachers));
  const shareBasisPoints = formatPercentInput(Math.max(0, remainingBasisPoints));
  const extended = [...teachers, { membershipId: id, displayName: name, shareBasisPoints }];
  return remainingBasisPoints > 0 ? extended : divideEqually(extended);
}

/** A teacher who remains alone gets 100%. Several keep their shares, for the admin to correct. */
export function removeTeacher(
  teachers: readonly TeacherShareValues[],
  membershipId: string,
): TeacherShareValues[] {
  const remaining = teachers.filter((teacher) => teacher.membershipId !== membershipId);
  return remaining.length === 1 ? divideEqually(remaining) : remaining;
}

export function replaceTeacher(
  teachers: readonly TeacherShareValues[],
  membershipId: string,
  { id, name }: NamedReference,
): TeacherShareValues[] {
  return teachers.map((teacher) =>
    teacher.membershipId === membershipId
      ? { ...teacher, membershipId: id, displayName: name }
      : teacher,
  );
}

/** Divides into whole percentages. The first teachers get the remainder. */
function divideEqually(teachers: readonly TeacherShareValues[]): TeacherShareValues[] {
  const percent = Math.floor(100 / teachers.length);
  const remainder = 100 % teachers.length;
  return teachers.map((teacher, index) => ({
    ...teacher,
    shareBasisPoints: String(index < remainder ? percent + 1 : percent),
  }));
}

export interface MemberChanges {
  joining: NamedReference[];
  leaving: NamedReference[];
}

export function getMemberChanges(
  group: GroupDetail | undefined,
  students: readonly NamedReference[],
): MemberChanges {
  const members = group?.members.map((member) => member.student) ?? [];
  const memberIds = new Set(members.map(({ id }) => id));
  const studentIds = new Set(students.map(({ id }) => id));
  return {
    joining: students.filter(({ id }) => !memberIds.has(id)),
    leaving: members.filter(({ id }) => !studentIds.has(id)),
  };
}
