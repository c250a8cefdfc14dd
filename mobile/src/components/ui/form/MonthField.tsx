import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { getMonthOf } from '@/utils/calendar';
import { formatMonth } from '@/utils/dates';

import { Sheet } from '../overlays/Sheet';
import { useDisclosure } from '../overlays/useDisclosure';
import { MonthGrid } from './MonthGrid';
import { PickerBox, type PickerFrameProps } from './PickerBox';
import type { BoundFieldProps, InputBinding } from './types';
import { useFieldBinding } from './useFieldBinding';

interface MonthInputProps extends PickerFrameProps {
  /** "YYYY-MM", or an empty string. */
  value: string;
  onChange: (month: string) => void;
  today: string;
  minMonth?: string;
  maxMonth?: string;
}

export function MonthInput({
  value,
  onChange,
  today,
  minMonth,
  maxMonth,
  ...boxProps
}: MonthInputProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <PickerBox
        {...boxProps}
        icon="calendar-outline"
        value={value && formatMonth(value)}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={boxProps.label}>
        <MonthGrid
          selectedMonth={value || getMonthOf(today)}
          minMonth={minMonth}
          maxMonth={maxMonth}
          onSelect={(month) => {
            sheet.close();
            onChange(month);
          }}
        />
      </Sheet>
    </>
  );
}

export function MonthField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> & Omit<MonthInputProps, InputBinding>): ReactElement {
  return (
    <MonthInput {...inputProps} {...useFieldBinding<string, Values, Output>({ control, name })} />
  );
}
