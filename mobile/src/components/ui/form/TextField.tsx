import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FigureBox } from './FigureBox';
import { TextBox, type TextBoxProps } from './TextBox';
import type { BoundFieldProps } from './types';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Omit<TextBoxProps, 'value' | 'ref'> {
  variant?: 'field' | 'hero' | 'compact';
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  variant = 'field',
  onChangeText,
  ...boxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const boundProps: TextBoxProps = {
    error: fieldState.error?.message,
    ...boxProps,
    ref: field.ref,
    value: field.value ?? '',
    onBlur: field.onBlur,
    onChangeText: (text) => {
      field.onChange(text);
      onChangeText?.(text);
    },
  };
  return variant === 'field' ? (
    <TextBox {...boundProps} />
  ) : (
    <FigureBox {...boundProps} variant={variant} />
  );
}
