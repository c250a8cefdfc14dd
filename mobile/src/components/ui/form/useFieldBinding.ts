import { useController, type FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from './types';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Returns the props that connect a controlled input to the form field `name`. */
export function useFieldBinding<Value, Values extends FieldValues, Output>({
  control,
  name,
}: BoundFieldProps<Values, Output>): FieldBinding<Value> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
