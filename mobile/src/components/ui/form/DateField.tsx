import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatShortDate, getRelativeDayName } from '@/utils/dates';

import { useDisclosure } from '../overlays/useDisclosure';
import { DatePickerDialog } from './DatePickerDialog';
import { PickerBox, type PickerFrameProps } from './PickerBox';
import type { BoundFieldProps, InputBinding } from './types';
import { useFieldBinding } from './useFieldBinding';

interface DateInputProps extends PickerFrameProps {
  /** "YYYY-MM-DD", or an empty string. */
  value: string;
  onChange: (date: string) => void;
  today: string;
  minDate?: string;
  maxDate?: string;
  isClearable?: boolean;
}

function formatValue(date: string, today: string): string {
  return [getRelativeDayName(date, today), formatShortDate(date, today)].filter(Boolean).join(', ');
}

export function DateInput({
  value,
  onChange,
  today,
  minDate,
  maxDate,
  isClearable = false,
  ...boxProps
}: DateInputProps): ReactElement {
  const picker = useDisclosure();
  return (
    <>
      <PickerBox
        {...boxProps}
        icon="calendar-outline"
        value={value && formatValue(value, today)}
        onPress={picker.open}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      <DatePickerDialog
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={boxProps.label}
        value={value || today}
        onChange={onChange}
        minDate={minDate}
        maxDate={maxDate}
      />
    </>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> & Omit<DateInputProps, InputBinding>): ReactElement {
  return (
    <DateInput {...inputProps} {...useFieldBinding<string, Values, Output>({ control, name })} />
  );
}
