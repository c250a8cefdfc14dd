import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import {
  AmountField,
  PercentField,
  SectionHeader,
  SegmentedField,
  TextField,
} from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

import type { TeacherFormResult, TeacherFormValues } from './teacherForm';

interface TeacherFieldsProps {
  control: Control<TeacherFormValues, unknown, TeacherFormResult>;
  hasSignedIn?: boolean;
}

const roleOptions = [
  { value: 'teacher', label: 'Teacher' },
  { value: 'admin', label: 'Admin' },
];

const roleDescriptions = {
  teacher: 'Sees their own groups and their own salary.',
  admin: 'Sees and changes everything, including payments and salaries. Can also teach.',
};

const salaryModeOptions = [
  { value: 'percent', label: 'Percentage' },
  { value: 'perLesson', label: 'Per lesson' },
  { value: 'none', label: 'None' },
];

export function TeacherFields({ control, hasSignedIn = false }: TeacherFieldsProps): ReactElement {
  const { currency } = useMoney();
  const [role, salaryMode] = useWatch({ control, name: ['role', 'salary.mode'] });
  return (
    <>
      <TextField control={control} name="displayName" label="Full name" autoCapitalize="words" />
      <TextField
        control={control}
        name="email"
        label="Google e-mail"
        hint={
          hasSignedIn
            ? 'The address is fixed once its owner has signed in.'
            : 'They sign in with this Google account.'
        }
        editable={!hasSignedIn}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SectionHeader title="Role" />
      <SegmentedField
        control={control}
        name="role"
        label="Role"
        options={roleOptions}
        hint={roleDescriptions[role]}
      />
      <SectionHeader title="Salary" />
      <SegmentedField
        control={control}
        name="salary.mode"
        label="Salary"
        options={salaryModeOptions}
      />
      {salaryMode === 'percent' && (
        <PercentField
          control={control}
          name="salary.rateBasisPoints"
          label="Percentage of collected fees"
          hint="Of their share of what students pay."
        />
      )}
      {salaryMode === 'perLesson' && (
        <AmountField
          control={control}
          name="salary.rateMinor"
          label="Amount per lesson"
          hint="Paid for each finished lesson that they taught."
          currency={currency}
        />
      )}
    </>
  );
}
