import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** A field whose value is the typed text. `percentSchema` turns it into basis points. */
export function PercentField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField suffix="%" placeholder="0" inputMode="decimal" maxLength={7} {...fieldProps} />;
}
