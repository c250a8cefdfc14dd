import { z } from 'zod';

import type { Role, SalaryMode, Teacher, TeacherInput } from '@/api/schema';
import { createAmountSchema, createRequiredTextSchema, percentSchema } from '@/utils/formSchemas';
import { type Currency, formatAmountInput } from '@/utils/money';
import { formatPercentInput } from '@/utils/percent';
import { hasSalary } from '@/utils/salaries';

export interface TeacherFormValues {
  displayName: string;
  email: string;
  role: Role;
  salary: { mode: SalaryMode | 'none'; rateBasisPoints: string; rateMinor: string };
  salaryFromMonth: string;
}

export type TeacherFormResult = Required<TeacherInput> & { salaryFromMonth: string };

export function createTeacherSchema(
  currency: Currency,
): z.ZodType<TeacherFormResult, TeacherFormValues> {
  // The form keeps the text of both rates, and only the chosen mode's counts.
  const unusedRate = z.string().transform(() => 0);
  const salarySchema = z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('percent'), rateBasisPoints: percentSchema, rateMinor: unusedRate }),
    z.object({
      mode: z.literal('perLesson'),
      rateBasisPoints: unusedRate,
      rateMinor: createAmountSchema(currency),
    }),
    z.object({ mode: z.literal('none'), rateBasisPoints: unusedRate, rateMinor: unusedRate }),
  ]);
  return z
    .object({
      displayName: createRequiredTextSchema('Enter a name'),
      email: z.string().trim().pipe(z.email('Enter an address such as name@gmail.com')),
      role: z.enum(['teacher', 'admin']),
      salary: salarySchema,
      salaryFromMonth: z.string(),
    })
    .transform(({ salary: { mode, ...rates }, ...fields }) => ({
      ...fields,
      salaryTerms: { ...rates, mode: mode === 'none' ? 'percent' : mode },
    }));
}

export function getInvitationValues(currentMonth: string): TeacherFormValues {
  return {
    displayName: '',
    email: '',
    role: 'teacher',
    salary: { mode: 'percent', rateBasisPoints: '', rateMinor: '' },
    salaryFromMonth: currentMonth,
  };
}

export function getTeacherValues(
  { displayName, email, role, salaryTerms }: Teacher,
  currentMonth: string,
  currency: Currency,
): TeacherFormValues {
  const { mode, rateBasisPoints, rateMinor } = salaryTerms;
  return {
    displayName,
    email,
    role,
    salary: {
      mode: hasSalary(salaryTerms) ? mode : 'none',
      rateBasisPoints: rateBasisPoints > 0 ? formatPercentInput(rateBasisPoints) : '',
      rateMinor: rateMinor > 0 ? formatAmountInput(rateMinor, currency) : '',
    },
    salaryFromMonth: currentMonth,
  };
}
