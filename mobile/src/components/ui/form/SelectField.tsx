import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { OptionSheet } from '../overlays/OptionSheet';
import { useDisclosure } from '../overlays/useDisclosure';
import type { Option } from '../types';
import { PickerBox, type PickerFrameProps } from './PickerBox';
import type { BoundFieldProps, InputBinding } from './types';
import { useFieldBinding } from './useFieldBinding';

interface SelectInputProps<Value> extends PickerFrameProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
}

export function SelectInput<Value extends string | number>({
  options,
  value,
  onChange,
  isSearchable,
  ...boxProps
}: SelectInputProps<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <PickerBox
        {...boxProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={boxProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        isSearchable={isSearchable}
      />
    </>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> &
  Omit<SelectInputProps<string | number>, InputBinding>): ReactElement {
  const binding = useFieldBinding<string | number, Values, Output>({ control, name });
  return <SelectInput {...inputProps} {...binding} />;
}
