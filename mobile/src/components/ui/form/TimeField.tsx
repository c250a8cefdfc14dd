import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TimePickerModal } from 'react-native-paper-dates';

import { parseTime, toLocalTime } from '@/utils/calendar';

import { useDisclosure } from '../overlays/useDisclosure';
import { pickerLocale } from './DatePickerDialog';
import { PickerBox, type PickerFrameProps } from './PickerBox';
import type { BoundFieldProps, InputBinding } from './types';
import { useFieldBinding } from './useFieldBinding';

interface TimeInputProps extends PickerFrameProps {
  /** "HH:mm", or an empty string. */
  value: string;
  onChange: (time: string) => void;
}

function TimeInput({ value, onChange, ...boxProps }: TimeInputProps): ReactElement {
  const picker = useDisclosure();
  return (
    <>
      <PickerBox {...boxProps} icon="time-outline" value={value} onPress={picker.open} />
      {picker.isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={pickerLocale}
          label={boxProps.label}
          confirmLabel="Done"
          animationType="fade"
          {...parseTime(value || '09:00')}
          onDismiss={picker.close}
          onConfirm={({ hours, minutes }) => {
            picker.close();
            onChange(toLocalTime(hours % 24, minutes));
          }}
        />
      )}
    </>
  );
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> & Omit<TimeInputProps, InputBinding>): ReactElement {
  return (
    <TimeInput {...inputProps} {...useFieldBinding<string, Values, Output>({ control, name })} />
  );
}
