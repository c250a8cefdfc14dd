import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { Option } from '../types';

/** The props of every field that is bound to react-hook-form. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** The props that a bound field passes to its input. */
export type InputBinding = 'value' | 'onChange' | 'error';

/** The props of a bound field that shows all of its options at once. */
export interface OptionFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Partial<Omit<FieldFrameProps, 'error'>> {
  options: readonly Option<string | number>[];
}
