import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Currency } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';

/** A field whose value is the typed text. `createAmountSchema` turns it into minor units. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: TextFieldProps<Values, Output> & { currency: Currency }): ReactElement {
  return (
    <TextField
      prefix={currency.symbol}
      placeholder="0"
      inputMode={currency.minorUnitDigits === 0 ? 'numeric' : 'decimal'}
      maxLength={20}
      {...fieldProps}
    />
  );
}
