import { z } from 'zod';

import type { SalaryTerms, Teacher, TeacherInput } from '@/api/schema';
import { createAmountSchema, createRequiredTextSchema, percentSchema } from '@/utils/formSchemas';
import { type Currency, formatAmountInput } from '@/utils/money';
import { formatPercentInput } from '@/utils/percent';
import { hasSalary } from '@/utils/salaries';

const fieldsSchema = z.object({
  displayName: createRequiredTextSchema('Enter a name'),
  email: z.string().trim().pipe(z.email('Enter an e-mail address such as name@gmail.com')),
  role: z.enum(['teacher', 'admin']),
  salaryMode: z.enum(['percent', 'perLesson', 'none']),
  rate: z.string(),
  salaryFromMonth: z.string(),
});

export type TeacherFormValues = z.input<typeof fieldsSchema>;

export type TeacherFormResult = Required<TeacherInput> & { salaryFromMonth: string };

const noSalary: SalaryTerms = { mode: 'percent', rateBasisPoints: 0, rateMinor: 0 };

function createRateSchema(
  mode: TeacherFormValues['salaryMode'],
  currency: Currency,
): z.ZodType<SalaryTerms, string> {
  switch (mode) {
    case 'percent':
      return percentSchema.transform((rateBasisPoints) => ({ ...noSalary, rateBasisPoints }));
    case 'perLesson':
      return createAmountSchema(currency).transform((rateMinor) => ({
        ...noSalary,
        mode,
        rateMinor,
      }));
    case 'none':
      return z.string().transform(() => noSalary);
  }
}

export function createTeacherSchema(
  currency: Currency,
): z.ZodType<TeacherFormResult, TeacherFormValues> {
  return fieldsSchema
    .superRefine(({ salaryMode, rate }, context) => {
      const { error } = createRateSchema(salaryMode, currency).safeParse(rate);
      for (const { message } of error?.issues ?? []) {
        context.addIssue({ code: 'custom', path: ['rate'], message });
      }
    })
    .transform(({ salaryMode, rate, ...fields }) => ({
      ...fields,
      salaryTerms: createRateSchema(salaryMode, currency).parse(rate),
    }));
}

export function getInvitationValues(currentMonth: string): TeacherFormValues {
  return {
    displayName: '',
    email: '',
    role: 'teacher',
    salaryMode: 'percent',
    rate: '',
    salaryFromMonth: currentMonth,
  };
}

function formatRateInput(terms: SalaryTerms, currency: Currency): string {
  if (!hasSalary(terms)) return '';
  return terms.mode === 'percent'
    ? formatPercentInput(terms.rateBasisPoints)
    : formatAmountInput(terms.rateMinor, currency);
}

export function getTeacherValues(
  { displayName, email, role, salaryTerms }: Teacher,
  currentMonth: string,
  currency: Currency,
): TeacherFormValues {
  return {
    displayName,
    email,
    role,
    salaryMode: hasSalary(salaryTerms) ? salaryTerms.mode : 'none',
    rate: formatRateInput(salaryTerms, currency),
    salaryFromMonth: currentMonth,
  };
}
